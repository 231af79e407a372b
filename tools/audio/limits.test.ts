import {
  checkErrorSound,
  checkFinalPitch,
  checkLevelAndDuration,
  checkTargetSound,
} from './limits';

const LEVELS = { durationMs: 900, leadMs: 90, activeRmsDb: -20, peakDb: -6 };
const SOUNDS = {
  R: { f2Hz: 1150, f3Hz: 1800, f3MinimumHz: 1700 },
  L: { f2Hz: 1150, f3Hz: 3450, f3MinimumHz: 3300 },
  W: { f2Hz: 800, f3Hz: 2800, f3MinimumHz: 2700 },
  Y: { f2Hz: 2600, f3Hz: 3400, f3MinimumHz: 3200 },
  S: { centroidHz: 7600, highEnergyPercent: 32, phoneLevelDb: -12, closureDb: -8 },
  SH: { centroidHz: 4500, highEnergyPercent: 3, phoneLevelDb: -10, closureDb: -8 },
  TH: { centroidHz: 9000, highEnergyPercent: 60, phoneLevelDb: -26, closureDb: -22 },
  T: { centroidHz: 6000, highEnergyPercent: 20, phoneLevelDb: -22, closureDb: -40 },
};

test('accepts a word at the target level', () => {
  expect(checkLevelAndDuration('word', LEVELS)).toEqual([]);
});

test.each([
  ['silent', { activeRmsDb: -120 }, 'activeRmsDb is -120.0, expected -23 to -18'],
  ['clipped', { peakDb: 0 }, 'peakDb is 0.0, expected -Infinity to -1'],
  ['late', { leadMs: 400 }, 'leadMs is 400.0, expected 40 to 300'],
  ['long', { durationMs: 1600 }, 'durationMs is 1600.0, expected 400 to 1500'],
])('rejects a %s word', (_, overrides, cause) => {
  expect(checkLevelAndDuration('word', { ...LEVELS, ...overrides })).toEqual([cause]);
});

test.each(['R', 'S', 'L'])('accepts a correct %s', (moduleId) => {
  expect(checkTargetSound(moduleId, SOUNDS[moduleId])).toEqual([]);
});

describe.each([
  ['W', 'R'],
  ['L', 'R'],
  ['TH', 'S'],
  ['T', 'S'],
  ['SH', 'S'],
  ['W', 'L'],
  ['Y', 'L'],
  ['R', 'L'],
])('%s for %s', (substitute, moduleId) => {
  test('fails as a model', () => {
    expect(checkTargetSound(moduleId, SOUNDS[substitute])).not.toEqual([]);
  });

  test('passes as an error', () => {
    expect(checkErrorSound(moduleId, substitute, SOUNDS[substitute])).toEqual([]);
  });

  test('fails as an error if it measures like the target', () => {
    expect(checkErrorSound(moduleId, substitute, SOUNDS[moduleId])).toContain(
      `${substitute} is within the limits of a correct ${moduleId}`,
    );
  });
});

test('holds ER for L to the limit of R', () => {
  expect(checkErrorSound('L', 'ER0', SOUNDS.W)).toEqual([expect.stringContaining('f3MinimumHz')]);
});

test('rejects a substitute without limits', () => {
  expect(checkErrorSound('S', 'F', SOUNDS.TH)).toEqual([
    'substitute is F, expected one of TH, T, SH',
  ]);
});

test('rejects a measurement that Praat could not determine', () => {
  expect(checkTargetSound('R', { f3MinimumHz: NaN })).toHaveLength(1);
});

test('requires a fall in a statement and a rise in a yes-no question', () => {
  const falling = { pitchFallSemitones: 5, pitchRiseSemitones: 0 };
  expect(checkFinalPitch('L-L%', falling)).toEqual([]);
  expect(checkFinalPitch('H-H%', falling)).toHaveLength(1);
});
