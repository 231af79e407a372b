import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { SAMPLE_RATE_HZ } from './levels';
import { type PitchContour, planPitchContours } from './pitch-contour';
import { runProgram } from './run-program';
import type { Synthesis } from './synthesize';

const PROCEDURES_PATH = path.join(__dirname, 'reshape-pitch.praat');

function formatReplaceCall({ startMs, endMs, points }: PitchContour): string {
  const times = points.map((point) => point.timeMs / 1000).join(', ');
  const pitches = points.map((point) => point.pitchHz).join(', ');
  return `@replacePitch: ${startMs / 1000}, ${endMs / 1000}, { ${times} }, { ${pitches} }`;
}

/** Overwrites the PCM file of each of `syntheses`, which must be in `directory`. */
export async function reshapePitch(syntheses: Synthesis[], directory: string): Promise<void> {
  const calls = syntheses.flatMap(({ plan, labels, pcmPath }) => {
    const contours = planPitchContours(plan, labels);
    if (contours.length === 0) return [];
    const fileName = path.basename(pcmPath);
    return [
      `@openClip: "${fileName}", ${SAMPLE_RATE_HZ}`,
      ...contours.map(formatReplaceCall),
      `@saveClip: "${fileName}"`,
    ];
  });
  const scriptPath = path.join(directory, 'batch.praat');
  await writeFile(scriptPath, [await readFile(PROCEDURES_PATH, 'utf8'), ...calls].join('\n'));
  await runProgram('praat', ['--no-pref-files', '--run', scriptPath], directory);
}
