import assert from 'node:assert/strict';
import { copyFile, cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, describe, test } from 'node:test';

import type { ModuleId } from '@/domain/steps';

import type { Clip } from '../content/clips';

import { checkClips } from './check-module';
import { MP3_OPTIONS, runFfmpegJobs } from './ffmpeg';
import { removeOrphanedClips, renderChangedClips } from './render-module';
import { createClip, createSpokenClip } from './test-clips';
import { readTimings, writeTimings } from './timings';

const RABBIT = createClip('word', 'rabbit');
const SUN = createClip('word', 'sun');
const LION = createClip('word', 'lion');
const WABBIT = createSpokenClip('error', 'rabbit', 'W AE1 B AH0 T');
const THUN = createSpokenClip('error', 'sun', 'TH AH1 N');
const YION = createSpokenClip('error', 'lion', 'Y AY1 AH0 N');
const ISOLATION = { ...createSpokenClip('isolation', 'rrr', 'R'), relativePath: 'isolation.mp3' };
const PROMPT = createClip('prompt', 'Say this. {sound}');
const QUESTION = createClip('sentence', 'Is that a rabbit?', { targetWordIndex: 3 });
const CLIPS = [RABBIT, SUN, LION, WABBIT, THUN, YION, PROMPT, ISOLATION, QUESTION];

void describe('rendering and checking', () => {
  let directory: string;
  const getPath = (...segments: string[]) => path.join(directory, ...segments);
  const getAudioPath = (clip?: Clip) => getPath('module', 'audio', clip?.relativePath ?? '');
  const getOriginalPath = (clip: Clip) => getPath('original', clip.relativePath);

  async function checkClip(clip: Clip, moduleId: ModuleId = 'R'): Promise<string> {
    const reports = await checkClips([clip], moduleId, getPath('module'), 1);
    assert.equal(reports.length, 1);
    return reports.flatMap((report) => report.causes).join('; ');
  }

  async function writeFilteredClip(source: Clip, filter: string, outputPath: string) {
    await mkdir(path.dirname(outputPath), { recursive: true });
    const outputs = [['-af', filter, ...MP3_OPTIONS, outputPath]];
    await runFfmpegJobs([{ input: ['-i', getOriginalPath(source)], outputs }], directory);
  }

  before(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'fivefinch-audio-test-'));
    await renderChangedClips(CLIPS, getPath('original'), 1);
  });

  beforeEach(async () => {
    await rm(getPath('module'), { recursive: true, force: true });
    await cp(getPath('original'), getAudioPath(), { recursive: true });
  });

  after(() => rm(directory, { recursive: true }));

  for (const [moduleId, model, error, expectedCause] of [
    ['R', RABBIT, WABBIT, /f3MinimumHz/],
    ['S', SUN, THUN, /phoneLevelDb/],
    ['L', LION, YION, /f2Hz/],
  ] as const) {
    void test(`accepts a rendered ${moduleId} and its error`, async () => {
      assert.equal(await checkClip(model, moduleId), '');
      assert.equal(await checkClip(error, moduleId), '');
    });

    void test(`rejects a wrong sound in a model of ${moduleId}`, async () => {
      await copyFile(getOriginalPath(error), getAudioPath(model));
      assert.match(await checkClip(model, moduleId), expectedCause);
    });

    void test(`rejects a correct ${moduleId} in an error clip`, async () => {
      await copyFile(getOriginalPath(model), getAudioPath(error));
      assert.match(await checkClip(error, moduleId), /within the limits of a correct/);
    });
  }

  for (const clip of [ISOLATION, PROMPT, QUESTION]) {
    void test(`accepts a rendered ${clip.kind}`, async () => {
      assert.equal(await checkClip(clip), '');
    });
  }

  for (const [defect, filter, expectedCause] of [
    ['silent', 'volume=0', /activeRmsDb is -120/],
    ['clipped', 'volume=20dB,aformat=s16', /peakDb/],
    ['truncated', 'atrim=end=0.05', /durationMs/],
  ] as const) {
    void test(`rejects a ${defect} clip`, async () => {
      await writeFilteredClip(RABBIT, filter, getAudioPath(RABBIT));
      assert.match(await checkClip(RABBIT), expectedCause);
    });
  }

  void test('rejects a word with level pitch', async () => {
    await copyFile(getOriginalPath(ISOLATION), getAudioPath(RABBIT));
    assert.match(await checkClip(RABBIT), /^pitchFallSemitones/);
  });

  void test('names a file that is not audio', async () => {
    await writeFile(getAudioPath(RABBIT), 'not audio');
    await assert.rejects(checkClip(RABBIT), /rabbit\.mp3/);
  });

  void test('rejects a missing clip', async () => {
    await rm(getAudioPath(RABBIT));
    assert.match(await checkClip(RABBIT), /missing or stale/);
  });

  void test('rejects rendered phones that differ from the expected ones', async () => {
    const timings = readTimings(getAudioPath());
    timings.get(RABBIT.relativePath)?.phones.splice(2, 1);
    writeTimings(getAudioPath(), timings);
    assert.match(await checkClip(RABBIT), /expected "pau r ae b ax t pau"/);
  });

  void test('does not measure the sound of a human recording', async () => {
    await writeFilteredClip(WABBIT, 'anull', getPath('module', 'recordings', RABBIT.relativePath));
    assert.equal(await checkClip(RABBIT), '');
  });

  void test('rejects a quiet human recording', async () => {
    const recordingPath = getPath('module', 'recordings', RABBIT.relativePath);
    await writeFilteredClip(RABBIT, 'volume=-12dB', recordingPath);
    assert.match(await checkClip(RABBIT), /activeRmsDb/);
  });

  void test('renders only the clip whose phonemes changed', async () => {
    const changedClip = createSpokenClip('word', 'rabbit', 'R AE1 B IH0 T');
    assert.match(await checkClip(changedClip), /missing or stale/);
    assert.equal(await renderChangedClips([changedClip, SUN], getAudioPath(), 1), 1);
    assert.equal(await checkClip(changedClip), '');
  });

  void test('renders the same bytes in any batch', async () => {
    await rm(getAudioPath(SUN));
    await renderChangedClips([SUN], getAudioPath(), 1);
    assert.deepEqual(await readFile(getAudioPath(SUN)), await readFile(getOriginalPath(SUN)));
  });

  void test('removes the files and timings of deleted rows', async () => {
    assert.equal(await removeOrphanedClips([SUN], getAudioPath()), CLIPS.length - 1);
    assert.deepEqual([...readTimings(getAudioPath()).keys()], [SUN.relativePath]);
  });
});
