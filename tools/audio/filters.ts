import { type ClipLevels, measureLoudestDb, type TimeRange } from './levels';
import { PAUSE, SCHWA, VOWEL_PATTERN } from './speech-plan';
import { sequencePhones, type TimedPhone } from './timings';

const LEAD_MS = 80;
const TAIL_MS = 120;
const EDGE_FADE_MS = 10;
const ISOLATION_MS = 1200;
const ISOLATION_FADE_IN_MS = 40;
const ISOLATION_FADE_OUT_MS = 120;
const EMPHASIS_CROSSOVER_HZ = 1500;
const RAMP_MS = 20;
/** Relative to the loudest full vowel of the clip. */
const MAX_SCHWA_LEVEL_DB = 2;
/** Leaves headroom for the overshoot of the MP3 encoder. */
const MAX_PEAK_DB = -2;

/** The voice's fricatives are weak. Levels are relative to the loudest 30 ms of the clip. */
const EMPHASES: Record<string, { levelDb: number; maxGainDb: number }> = {
  s: { levelDb: -12, maxGainDb: 12 },
  th: { levelDb: -26, maxGainDb: 22 },
};

/** An ffmpeg filter graph and the phone timings of its output. */
export interface Edit {
  filter: string;
  phones: TimedPhone[];
}

interface LoudSchwa {
  phone: TimedPhone;
  excessDb: number;
}

function resizePhones(
  phones: TimedPhone[],
  getDurationMs: (durationMs: number, index: number) => number,
): TimedPhone[] {
  return sequencePhones(
    phones.map(({ name, startMs, endMs }, index) => ({
      name,
      durationMs: getDurationMs(endMs - startMs, index),
    })),
  );
}

function formatCut({ startMs, endMs }: TimeRange, fadeInMs: number, fadeOutMs: number): string {
  return [
    `atrim=start=${startMs}ms:end=${endMs}ms`,
    'asetpts=PTS-STARTPTS',
    `afade=t=in:d=${fadeInMs}ms`,
    `afade=t=out:st=${endMs - startMs - fadeOutMs}ms:d=${fadeOutMs}ms`,
  ].join(',');
}

/** Applies `gainDb` to `range`, with ramps inside it. */
function formatRangeGain({ startMs, endMs }: TimeRange, gainDb: number): string {
  const envelope = `clip(min(1000*t-${startMs},${endMs}-1000*t)/${RAMP_MS},0,1)`;
  return `aeval='val(0)*pow(10,${(gainDb / 20).toFixed(4)}*${envelope})':c=same`;
}

/** The voice overshoots on some schwas, which makes "a" or "the" the loudest word of a phrase. */
export function findLoudSchwas(samples: Float32Array, phones: TimedPhone[]): LoudSchwa[] {
  const fullVowels = phones.filter(({ name }) => name !== SCHWA && VOWEL_PATTERN.test(name));
  if (fullVowels.length === 0) return [];
  const vowelDb = Math.max(...fullVowels.map((phone) => measureLoudestDb(samples, phone)));
  return phones
    .filter((phone) => phone.name === SCHWA)
    .map((phone) => ({
      phone,
      excessDb: measureLoudestDb(samples, phone) - vowelDb - MAX_SCHWA_LEVEL_DB,
    }))
    .filter(({ excessDb }) => excessDb > 0);
}

export function formatAttenuation({ phone, excessDb }: LoudSchwa): string {
  const range = { startMs: phone.startMs - RAMP_MS, endMs: phone.endMs + RAMP_MS };
  return formatRangeGain(range, -excessDb);
}

export function getEmphasisGainDb(phoneName: string, levelDb: number): number {
  const emphasis = EMPHASES[phoneName];
  if (!emphasis) return 0;
  return Math.min(emphasis.maxGainDb, Math.max(0, emphasis.levelDb - levelDb));
}

/** Raises the high band over `phone`. The ramps lie inside it, leaving its neighbours intact. */
export function formatEmphasis(phone: TimeRange, gainDb: number): string {
  return [
    `acrossover=split=${EMPHASIS_CROSSOVER_HZ}[low][high]`,
    `[high]${formatRangeGain(phone, gainDb)}[raised]`,
    '[low][raised]amix=normalize=0',
  ].join(';');
}

/** Shortens the first and last of `phones`, which are pauses. */
export function trimPauses(phones: TimedPhone[]): Edit {
  const startMs = (phones[0]?.endMs ?? 0) - LEAD_MS;
  const endMs = (phones.at(-1)?.startMs ?? 0) + TAIL_MS;
  return {
    filter: formatCut({ startMs, endMs }, EDGE_FADE_MS, EDGE_FADE_MS),
    phones: resizePhones(phones, (durationMs, index) => {
      if (index === 0) return LEAD_MS;
      return index === phones.length - 1 ? TAIL_MS : durationMs;
    }),
  };
}

/** Cuts the isolated sound from the centre of `state`, a stretch with a constant spectrum. */
export function cutIsolatedSound(phoneName: string, state: TimeRange): Edit {
  const stateMs = state.endMs - state.startMs;
  if (stateMs < ISOLATION_MS) {
    throw new Error(
      `State of "${phoneName}" lasts ${stateMs} ms, expected ${ISOLATION_MS} or more`,
    );
  }
  const startMs = state.startMs + Math.floor((stateMs - ISOLATION_MS) / 2);
  const range = { startMs, endMs: startMs + ISOLATION_MS };
  const cut = formatCut(range, ISOLATION_FADE_IN_MS, ISOLATION_FADE_OUT_MS);
  return {
    filter: `${cut},adelay=${LEAD_MS},apad=pad_dur=${TAIL_MS}ms`,
    phones: sequencePhones([
      { name: PAUSE, durationMs: LEAD_MS },
      { name: phoneName, durationMs: ISOLATION_MS },
      { name: PAUSE, durationMs: TAIL_MS },
    ]),
  };
}

/** Appends the isolation clip at `soundPath` to a prompt; its last pause grows to cover it. */
export function appendIsolatedSound(phones: TimedPhone[], soundPath: string): Edit {
  const soundMs = LEAD_MS + ISOLATION_MS + TAIL_MS;
  return {
    filter: `anull[speech];amovie=${soundPath}[sound];[speech][sound]concat=v=0:a=1`,
    phones: resizePhones(phones, (durationMs, index) =>
      index === phones.length - 1 ? durationMs + soundMs : durationMs,
    ),
  };
}

export function getNormalizationGainDb(levels: ClipLevels, targetRmsDb: number): number {
  return Math.min(targetRmsDb - levels.activeRmsDb, MAX_PEAK_DB - levels.peakDb);
}
