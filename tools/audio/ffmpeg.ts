import { readFile } from 'node:fs/promises';

import { SAMPLE_RATE_HZ } from './levels';
import { runProgram } from './run-program';

export const FLOAT_PCM_OPTIONS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
export const INTEGER_PCM_OPTIONS = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
/** Variable bit rate, since a constant 32 kbit/s removes the band that S needs. */
export const MP3_OPTIONS = [
  ...['-c:a', 'libmp3lame', '-q:a', '6', '-map_metadata', '-1', '-id3v2_version', '0'],
  ...['-fflags', '+bitexact', '-flags:a', '+bitexact'],
];

export interface FfmpegJob {
  input: string[];
  outputs: string[][];
}

/** Runs all `jobs` in one process, because start-up costs more than filtering a clip. */
export async function runFfmpegJobs(jobs: FfmpegJob[], cwd: string): Promise<void> {
  if (jobs.length === 0) return;
  const inputs = jobs.flatMap((job) => job.input);
  const outputs = jobs.flatMap((job, index) =>
    job.outputs.flatMap((output) => ['-map', `${index}:a`, ...output]),
  );
  await runProgram(
    'ffmpeg',
    ['-nostdin', '-v', 'error', '-y', '-filter_threads', '1', ...inputs, ...outputs],
    cwd,
  );
}

export async function readFloatPcm(path: string): Promise<Float32Array> {
  return new Float32Array(Uint8Array.from(await readFile(path)).buffer);
}

export async function readIntegerPcm(path: string): Promise<Float32Array> {
  const samples = new Int16Array(Uint8Array.from(await readFile(path)).buffer);
  return new Float32Array(samples).map((sample) => sample / 32_768);
}
