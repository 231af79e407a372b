import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ModuleId } from '@/domain/steps';

import type { Clip } from '../content/clips';

import { mapBatches } from './batches';
import {
  checkErrorSound,
  checkFinalPitch,
  checkLevelAndDuration,
  checkTargetSound,
} from './limits';
import { type MeasureJob, measureFiles, type Measurements } from './measure';
import { PAUSE, planSpeech } from './speech-plan';
import { isClipCurrent, readTimings, type TimedPhone, type Timings } from './timings';

export interface ClipReport {
  clip: Clip;
  filePath: string;
  /** Empty if the clip passes. */
  causes: string[];
  /** Undefined for a human recording and for a clip that could not be measured. */
  rendering?: { phones: TimedPhone[]; measurements: Measurements };
}

interface CheckJob extends MeasureJob {
  clip: Clip;
  /** Undefined for a human recording. */
  phones: TimedPhone[] | undefined;
}

function formatPhoneNames(phones: { name: string }[]): string {
  return phones.map((phone) => phone.name).join(' ');
}

function planCheck(clip: Clip, moduleDirectory: string, timings: Timings): CheckJob | ClipReport {
  const recordingPath = path.join(moduleDirectory, 'recordings', clip.relativePath);
  if (existsSync(recordingPath)) {
    return { clip, filePath: recordingPath, target: undefined, phones: undefined };
  }

  const filePath = path.join(moduleDirectory, 'audio', clip.relativePath);
  const phones = timings.get(clip.relativePath)?.phones;
  if (!phones || !existsSync(filePath) || !isClipCurrent(clip, timings)) {
    return { clip, filePath, causes: ['clip is missing or stale; run npm run render:audio'] };
  }
  // The isolated sound is cut from its syllable, which leaves no carrier vowel.
  const expectedPhones = planSpeech(clip).phones.filter(
    (phone) => clip.kind !== 'isolation' || phone.isTarget || phone.name === PAUSE,
  );
  const renderedNames = formatPhoneNames(phones);
  const expectedNames = formatPhoneNames(expectedPhones);
  if (renderedNames !== expectedNames) {
    const cause = `phones are "${renderedNames}", expected "${expectedNames}"`;
    return { clip, filePath, causes: [cause] };
  }
  const target = phones[expectedPhones.findIndex((phone) => phone.isTarget)];
  return { clip, filePath, target, phones };
}

function checkSound(clip: Clip, moduleId: ModuleId, measurements: Measurements): string[] {
  if (clip.targetPhonemeIndex === null) return [];
  if (clip.kind !== 'error') return checkTargetSound(moduleId, measurements);
  const substitute = clip.words[0]?.phonemes[clip.targetPhonemeIndex] ?? '';
  return checkErrorSound(moduleId, substitute, measurements);
}

function checkIntonation(clip: Clip, measurements: Measurements): string[] {
  const lastPhrase = planSpeech(clip).phrases.at(-1);
  if (!lastPhrase || clip.kind === 'isolation' || clip.kind === 'prompt') return [];
  return checkFinalPitch(lastPhrase.endTone, measurements);
}

function reportClip(job: CheckJob, moduleId: ModuleId, measurements: Measurements): ClipReport {
  const { clip, filePath, phones } = job;
  const causes = checkLevelAndDuration(clip.kind, measurements);
  if (!phones) return { clip, filePath, causes };
  causes.push(...checkSound(clip, moduleId, measurements), ...checkIntonation(clip, measurements));
  return { clip, filePath, causes, rendering: { phones, measurements } };
}

/** Measures the file that the pack ships for each of `clips`. */
export async function checkClips(
  clips: Clip[],
  moduleId: ModuleId,
  moduleDirectory: string,
  concurrency: number,
): Promise<ClipReport[]> {
  const timings = readTimings(path.join(moduleDirectory, 'audio'));
  const checks = clips.map((clip) => planCheck(clip, moduleDirectory, timings));
  const jobs = checks.filter((check) => 'target' in check);
  const results = await mapBatches(jobs, measureFiles, { title: 'Measuring', concurrency });
  return [
    ...checks.filter((check) => 'causes' in check),
    ...results.flat().map(({ job, measurements }) => reportClip(job, moduleId, measurements)),
  ];
}
