/** Counts of voiced 10 ms frames at the end of a clip. */
const ENDING_FRAME_COUNT = 100;
const FINAL_FRAME_COUNT = 7;

/** A value that Praat cannot determine is NaN, which fails every limit. */
export interface PraatMeasurements {
  f2Hz: number;
  f3Hz: number;
  f3MinimumHz: number;
  centroidHz: number;
  /** Energy above 8 kHz, as a share of the energy above 1 kHz. */
  highEnergyPercent: number;
  pitchFallSemitones: number;
  pitchRiseSemitones: number;
}

export function computeQuantile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.round((values.length - 1) * fraction)] ?? NaN;
}

/** The final pitch against the top and bottom of the ending. Quantiles ignore stray frames. */
function computePitchMovement(pitchesHz: number[]) {
  const endingHz = pitchesHz.slice(-ENDING_FRAME_COUNT);
  const finalPitchHz = computeQuantile(pitchesHz.slice(-FINAL_FRAME_COUNT), 0.5);
  return {
    pitchFallSemitones: 12 * Math.log2(computeQuantile(endingHz, 0.9) / finalPitchHz),
    pitchRiseSemitones: 12 * Math.log2(finalPitchHz / computeQuantile(endingHz, 0.1)),
  };
}

/** Parses one output row of measure-clips.praat. */
export function parsePraatRow(row: string): PraatMeasurements {
  const fields = row.split('\t');
  const parseField = (index: number) => parseFloat(fields[index] ?? '');
  return {
    f2Hz: parseField(0),
    f3Hz: parseField(1),
    f3MinimumHz: parseField(2),
    centroidHz: parseField(3),
    highEnergyPercent: parseField(4),
    ...computePitchMovement(fields[5]?.match(/\S+/g)?.map(Number) ?? []),
  };
}
