import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clip } from '../content/clips';

import type { TimeRange } from './levels';
import { planSpeech } from './speech-plan';

/** Increment after changing synthesis or signal processing, to make every clip stale. */
const RECIPE_VERSION = 1;
const TIMINGS_FILE_NAME = 'timings.tsv';
const LINE_PATTERN = /^(\S+)\t([0-9a-f]+)\t([a-z]+:\d+(?: [a-z]+:\d+)*)$/;

export interface TimedPhone extends TimeRange {
  name: string;
}

export interface ClipTiming {
  sourceHash: string;
  phones: TimedPhone[];
}

/** Keyed by `Clip.relativePath`. */
export type Timings = Map<string, ClipTiming>;

export function hashClipSource(clip: Clip): string {
  const source = JSON.stringify([RECIPE_VERSION, planSpeech(clip)]);
  return createHash('sha256').update(source).digest('hex').slice(0, 12);
}

/** True if `clip` was rendered from its current words and phonemes by the current recipe. */
export function isClipCurrent(clip: Clip, timings: Timings): boolean {
  return timings.get(clip.relativePath)?.sourceHash === hashClipSource(clip);
}

/** Lays `phones` end to end, starting at 0 ms. */
export function sequencePhones(phones: { name: string; durationMs: number }[]): TimedPhone[] {
  let endMs = 0;
  return phones.map(({ name, durationMs }) => {
    endMs += durationMs;
    return { name, startMs: endMs - durationMs, endMs };
  });
}

export function parseTimings(text: string, filePath: string): Timings {
  const timings: Timings = new Map();
  for (const [index, line] of text.split(/\r?\n/).entries()) {
    if (line === '') continue;
    const [, relativePath, sourceHash, phoneList] = LINE_PATTERN.exec(line) ?? [];
    if (!relativePath || !sourceHash || !phoneList) {
      throw new Error(
        `${filePath}:${index + 1}: expected a path, a hash and phone:milliseconds pairs; delete the line and run npm run render:audio`,
      );
    }
    const phones = phoneList.split(' ').map((pair) => {
      const [name = '', durationMs] = pair.split(':');
      return { name, durationMs: Number(durationMs) };
    });
    timings.set(relativePath, { sourceHash, phones: sequencePhones(phones) });
  }
  return timings;
}

export function formatTimings(timings: Timings): string {
  const lines = [...timings].map(([relativePath, { sourceHash, phones }]) => {
    const pairs = phones.map(({ name, startMs, endMs }) => `${name}:${endMs - startMs}`);
    return `${relativePath}\t${sourceHash}\t${pairs.join(' ')}\n`;
  });
  return lines.sort().join('');
}

/** Empty for an `audioDirectory` that has not been rendered yet. */
export function readTimings(audioDirectory: string): Timings {
  const filePath = path.join(audioDirectory, TIMINGS_FILE_NAME);
  return existsSync(filePath) ? parseTimings(readFileSync(filePath, 'utf8'), filePath) : new Map();
}

export function writeTimings(audioDirectory: string, timings: Timings): void {
  writeFileSync(path.join(audioDirectory, TIMINGS_FILE_NAME), formatTimings(timings));
}
