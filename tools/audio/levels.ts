export const SAMPLE_RATE_HZ = 32_000;

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const FRAME_MS = 10;
const LOUDEST_WINDOW_MS = 30;
/** A frame is active if its level is within this range of the loudest frame. */
const ACTIVE_RANGE_DB = 35;
const SILENCE_DB = -120;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface ClipLevels {
  durationMs: number;
  /** Start of the first active frame. */
  leadMs: number;
  activeRmsDb: number;
  peakDb: number;
}

function convertPowerToDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

function computePower(samples: Float32Array): number {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  return sum / Math.max(1, samples.length);
}

function computeWindowPowers(samples: Float32Array, windowMs: number, hopMs: number): number[] {
  const windowLength = windowMs * SAMPLES_PER_MS;
  const powers = [];
  for (let start = 0; start + windowLength <= samples.length; start += hopMs * SAMPLES_PER_MS) {
    powers.push(computePower(samples.subarray(start, start + windowLength)));
  }
  return powers;
}

function sliceSamples(samples: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  return samples.subarray(Math.round(startMs * SAMPLES_PER_MS), Math.round(endMs * SAMPLES_PER_MS));
}

/** The middle 60% of a phone, which excludes the transitions to its neighbours. */
export function getSteadyRange({ startMs, endMs }: TimeRange): TimeRange {
  const marginMs = (endMs - startMs) * 0.2;
  return { startMs: startMs + marginMs, endMs: endMs - marginMs };
}

export function measureClipLevels(samples: Float32Array): ClipLevels {
  const powers = computeWindowPowers(samples, FRAME_MS, FRAME_MS);
  const activeThreshold = Math.max(0, ...powers) * 10 ** (-ACTIVE_RANGE_DB / 10);
  const isActive = (power: number) => power >= activeThreshold;
  const activePowers = powers.filter(isActive);
  const activeSum = activePowers.reduce((sum, power) => sum + power, 0);
  return {
    durationMs: samples.length / SAMPLES_PER_MS,
    leadMs: Math.max(0, powers.findIndex(isActive)) * FRAME_MS,
    activeRmsDb: convertPowerToDb(activeSum / Math.max(1, activePowers.length)),
    peakDb: convertPowerToDb(samples.reduce((peak, sample) => Math.max(peak, sample * sample), 0)),
  };
}

/** RMS of the steady part of `phone`, in dB relative to the loudest 30 ms of the clip. */
export function measurePhoneLevelDb(samples: Float32Array, phone: TimeRange): number {
  const loudestPower = Math.max(0, ...computeWindowPowers(samples, LOUDEST_WINDOW_MS, FRAME_MS));
  const phonePower = computePower(sliceSamples(samples, getSteadyRange(phone)));
  return convertPowerToDb(phonePower) - convertPowerToDb(loudestPower);
}

/** RMS of the loudest 20 ms of `phone`, in dBFS. */
export function measureLoudestDb(samples: Float32Array, phone: TimeRange): number {
  return convertPowerToDb(Math.max(0, ...computeWindowPowers(sliceSamples(samples, phone), 20, 5)));
}

/** RMS of the quietest 10 ms of `phone`, in dBFS. */
export function measureClosureDb(samples: Float32Array, phone: TimeRange): number {
  return convertPowerToDb(
    Math.min(...computeWindowPowers(sliceSamples(samples, phone), FRAME_MS, 1)),
  );
}
