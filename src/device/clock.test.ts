import { clock } from './clock';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [300, -300],
  [0, 0],
])('converts a time zone offset of %i to %i minutes east of UTC', (offset, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  expect(clock.getUtcOffsetMinutes()).toBe(expected);
});

it('keeps monotonic time when the system clock changes', () => {
  jest.useFakeTimers();
  const startMs = clock.getMonotonicMs();
  jest.setSystemTime(0);
  expect(clock.getEpochMs()).toBe(0);
  expect(clock.getMonotonicMs()).toBe(startMs);
});
