import { measureClipLevels, measureClosureDb, measurePhoneLevelDb, SAMPLE_RATE_HZ } from './levels';

/** Each segment is [durationMs, amplitude] of a square wave, whose RMS equals its amplitude. */
function createSamples(...segments) {
  return Float32Array.from(
    segments.flatMap(([durationMs, amplitude]) =>
      Array.from({ length: (durationMs * SAMPLE_RATE_HZ) / 1000 }, (_, index) =>
        index % 2 === 0 ? amplitude : -amplitude,
      ),
    ),
  );
}

test('excludes silence from the active RMS', () => {
  expect(measureClipLevels(createSamples([80, 0], [300, 0.1], [120, 0]))).toEqual({
    durationMs: 500,
    leadMs: 80,
    activeRmsDb: expect.closeTo(-20),
    peakDb: expect.closeTo(-20),
  });
});

test.each([0, 500])('reports %d ms of silence at the floor', (durationMs) => {
  expect(measureClipLevels(createSamples([durationMs, 0])).activeRmsDb).toBe(-120);
});

test('measures the middle of a phone against the loudest window', () => {
  const samples = createSamples([20, 0.5], [60, 0.05], [120, 0.5]);
  expect(measurePhoneLevelDb(samples, { startMs: 0, endMs: 100 })).toBeCloseTo(-20);
});

test('finds a 10 ms closure inside a phone', () => {
  const samples = createSamples([33, 0.5], [10, 0.001], [57, 0.5]);
  expect(measureClosureDb(samples, { startMs: 0, endMs: 100 })).toBeCloseTo(-60);
});
