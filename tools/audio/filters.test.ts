import {
  cutIsolatedSound,
  findLoudSchwas,
  getEmphasisGainDb,
  getNormalizationGainDb,
  trimPauses,
} from './filters';
import { sequencePhones } from './timings';

test.each([
  ['s', -18, 6],
  ['s', -30, 12],
  ['s', -8, 0],
  ['th', -40, 14],
  ['r', -40, 0],
])('raises "%s" at %d dB by %d dB', (phoneName, levelDb, gainDb) => {
  expect(getEmphasisGainDb(phoneName, levelDb)).toBe(gainDb);
});

test.each([
  [1, [expect.closeTo(18)]],
  [0.1, []],
])('finds the excess of a schwa of amplitude %d beside a vowel of 0.1', (amplitude, excessesDb) => {
  const phones = sequencePhones(['ax', 'ey'].map((name) => ({ name, durationMs: 100 })));
  const samples = new Float32Array(6400).fill(0.1).fill(amplitude, 0, 3200);
  expect(findLoudSchwas(samples, phones).map((schwa) => schwa.excessDb)).toEqual(excessesDb);
});

test('shifts the phone timings by the trimmed lead', () => {
  const { filter, phones } = trimPauses(
    sequencePhones([
      { name: 'pau', durationMs: 300 },
      { name: 'er', durationMs: 400 },
      { name: 'pau', durationMs: 300 },
    ]),
  );
  expect(filter).toContain('atrim=start=220ms:end=820ms');
  expect(phones.map((phone) => phone.endMs)).toEqual([80, 480, 600]);
});

test('rejects a state shorter than the isolated sound', () => {
  expect(() => cutIsolatedSound('r', { startMs: 0, endMs: 900 })).toThrow('lasts 900 ms');
});

test('normalises to the target RMS', () => {
  expect(getNormalizationGainDb({ activeRmsDb: -26, peakDb: -15 }, -20)).toBe(6);
});

test('limits the gain to keep the peak below full scale', () => {
  expect(getNormalizationGainDb({ activeRmsDb: -26, peakDb: -6 }, -20)).toBe(4);
});
