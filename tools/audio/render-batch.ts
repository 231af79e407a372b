import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { type Clip, ISOLATION_CLIP_PATH } from '../content/clips';

import {
  type FfmpegJob,
  FLOAT_PCM_OPTIONS,
  INTEGER_PCM_OPTIONS,
  MP3_OPTIONS,
  readFloatPcm,
  readIntegerPcm,
  runFfmpegJobs,
} from './ffmpeg';
import {
  appendIsolatedSound,
  cutIsolatedSound,
  type Edit,
  findLoudSchwas,
  formatAttenuation,
  formatEmphasis,
  getEmphasisGainDb,
  getNormalizationGainDb,
  trimPauses,
} from './filters';
import { findMiddleState } from './labels';
import { measureClipLevels, measurePhoneLevelDb } from './levels';
import { reshapePitch } from './reshape-pitch';
import { withTemporaryDirectory } from './run-program';
import { type Synthesis, synthesizeClips } from './synthesize';
import { hashClipSource, type TimedPhone, type Timings } from './timings';

/** Resynthesis leaves a DC offset in the pauses, which would click at the clip's edges. */
const DC_FILTER = 'aformat=flt,highpass=f=50';
const TARGET_RMS_DB = -20;
/** A sustained S sounds much louder than speech of the same RMS. */
const ISOLATED_S_RMS_DB = -22.5;

async function planEdit({ plan, pcmPath, labels, trace }: Synthesis): Promise<Edit> {
  const targetIndex = plan.phones.findIndex((phone) => phone.isTarget);
  const target = labels[targetIndex];
  if (target && plan.kind === 'isolation') {
    return cutIsolatedSound(target.name, findMiddleState(trace, targetIndex));
  }

  const samples = await readIntegerPcm(pcmPath);
  const loudSchwas = findLoudSchwas(samples, labels);
  const filters = loudSchwas.map(formatAttenuation);
  if (target) {
    // The target's level is relative to the loudest part of the clip, which attenuation lowers.
    const attenuationDb = Math.max(0, ...loudSchwas.map((schwa) => schwa.excessDb));
    const levelDb = measurePhoneLevelDb(samples, target) + attenuationDb;
    const gainDb = getEmphasisGainDb(target.name, levelDb);
    if (gainDb > 0) filters.push(formatEmphasis(target, gainDb));
  }
  const { filter, phones } = trimPauses(labels);
  return { filter: [...filters, filter].join(','), phones };
}

async function planNormalization(
  { plan, pcmPath }: Synthesis,
  phones: TimedPhone[],
): Promise<Edit> {
  const isIsolatedS = plan.kind === 'isolation' && phones[1]?.name === 's';
  const levels = measureClipLevels(await readFloatPcm(`${pcmPath}.f32`));
  const gainDb = getNormalizationGainDb(levels, isIsolatedS ? ISOLATED_S_RMS_DB : TARGET_RMS_DB);
  const filter = `volume=${gainDb.toFixed(2)}dB`;
  if (!plan.endsWithSound) return { filter, phones };
  const splice = appendIsolatedSound(phones, ISOLATION_CLIP_PATH);
  return { ...splice, filter: `${filter},${splice.filter}` };
}

/**
 * Renders `clips` into `audioDirectory` and returns their timings. A prompt that ends with the
 * isolated sound requires that clip to be there already.
 */
export function renderBatch(clips: Clip[], audioDirectory: string): Promise<Timings> {
  return withTemporaryDirectory(async (directory) => {
    const syntheses = await synthesizeClips(clips, directory);
    await reshapePitch(syntheses, directory);
    const edits = await Promise.all(
      syntheses.map(async (synthesis) => ({ synthesis, ...(await planEdit(synthesis)) })),
    );
    await runFfmpegJobs(
      edits.map(({ synthesis: { pcmPath }, filter }) => ({
        input: [...INTEGER_PCM_OPTIONS, '-i', pcmPath],
        outputs: [['-af', `${DC_FILTER},${filter}`, ...FLOAT_PCM_OPTIONS, `${pcmPath}.f32`]],
      })),
      directory,
    );

    if (syntheses.some(({ plan }) => plan.endsWithSound)) {
      // A bare file name needs no escaping inside a filter graph.
      const soundPath = path.join(audioDirectory, ISOLATION_CLIP_PATH);
      await copyFile(soundPath, path.join(directory, ISOLATION_CLIP_PATH));
    }
    const timings: Timings = new Map();
    const encodeJobs: FfmpegJob[] = [];
    for (const { synthesis, phones: editedPhones } of edits) {
      const { clip, pcmPath } = synthesis;
      const { filter, phones } = await planNormalization(synthesis, editedPhones);
      const outputPath = path.resolve(audioDirectory, clip.relativePath);
      await mkdir(path.dirname(outputPath), { recursive: true });
      encodeJobs.push({
        input: [...FLOAT_PCM_OPTIONS, '-i', `${pcmPath}.f32`],
        outputs: [['-af', filter, ...MP3_OPTIONS, outputPath]],
      });
      timings.set(clip.relativePath, { sourceHash: hashClipSource(clip), phones });
    }
    await runFfmpegJobs(encodeJobs, directory);
    return timings;
  });
}
