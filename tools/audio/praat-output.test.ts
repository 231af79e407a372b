import { parsePraatRow } from './praat-output';

const SPECTRAL_FIELDS = '1100\t1900\t1700\t7600\t31.5';

test('parses the spectral fields', () => {
  expect(parsePraatRow(`${SPECTRAL_FIELDS}\t`)).toMatchObject({
    f2Hz: 1100,
    f3Hz: 1900,
    f3MinimumHz: 1700,
    centroidHz: 7600,
    highEnergyPercent: 31.5,
  });
});

test('parses an undefined value as NaN', () => {
  expect(parsePraatRow('--undefined--\t1900').f2Hz).toBeNaN();
});

test('measures a fall of one octave despite a stray last frame', () => {
  const row = `${SPECTRAL_FIELDS}\t${'300 '.repeat(20)}${'150 '.repeat(10)}390 `;
  expect(parsePraatRow(row)).toMatchObject({ pitchFallSemitones: 12, pitchRiseSemitones: 0 });
});

test('has no pitch movement without voiced frames', () => {
  expect(parsePraatRow(`${SPECTRAL_FIELDS}\t`).pitchFallSemitones).toBeNaN();
});
