import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FLOAT_PCM_OPTIONS, readFloatPcm, runFfmpegJobs } from './ffmpeg';
import {
  type ClipLevels,
  getSteadyRange,
  measureClipLevels,
  measureClosureDb,
  measurePhoneLevelDb,
  type TimeRange,
} from './levels';
import { parsePraatRow, type PraatMeasurements } from './praat-output';
import { runProgram, withTemporaryDirectory } from './run-program';

const PRAAT_SCRIPT_PATH = path.join(__dirname, 'measure-clips.praat');

export interface SoundMeasurements extends PraatMeasurements {
  /** Relative to the loudest 30 ms of the clip. */
  phoneLevelDb: number;
  /** The quietest 10 ms of the phone, relative to the clip's active RMS. */
  closureDb: number;
}

export type Measurements = ClipLevels & Partial<SoundMeasurements>;

export interface MeasureJob {
  filePath: string;
  /** Undefined to measure levels only. */
  target: TimeRange | undefined;
}

async function runPraat(jobs: MeasureJob[], directory: string): Promise<string[]> {
  const rows = jobs.flatMap(({ target }, index) => {
    if (!target) return [];
    const { startMs, endMs } = getSteadyRange(target);
    return `${index}.wav\t${startMs / 1000}\t${endMs / 1000}\n`;
  });
  if (rows.length === 0) return [];
  await writeFile(path.join(directory, 'jobs.tsv'), `wavPath\tstart\tend\n${rows.join('')}`);
  const args = ['--no-pref-files', '--run', PRAAT_SCRIPT_PATH, directory];
  return (await runProgram('praat', args, directory)).split('\n');
}

/** Decodes and measures each job's file. */
export function measureFiles<Job extends MeasureJob>(
  jobs: Job[],
): Promise<{ job: Job; measurements: Measurements }[]> {
  return withTemporaryDirectory(async (directory) => {
    await runFfmpegJobs(
      jobs.map(({ filePath }, index) => ({
        input: ['-i', path.resolve(filePath)],
        outputs: [[...FLOAT_PCM_OPTIONS, `${index}.f32`], [`${index}.wav`]],
      })),
      directory,
    );
    const praatRows = await runPraat(jobs, directory);
    const results = [];
    for (const [index, job] of jobs.entries()) {
      const samples = await readFloatPcm(path.join(directory, `${index}.f32`));
      const levels = measureClipLevels(samples);
      const sound = job.target && {
        ...parsePraatRow(praatRows.shift() ?? ''),
        phoneLevelDb: measurePhoneLevelDb(samples, job.target),
        closureDb: measureClosureDb(samples, job.target) - levels.activeRmsDb,
      };
      results.push({ job, measurements: { ...levels, ...sound } });
    }
    return results;
  });
}
