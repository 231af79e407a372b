import {
  formatDuration,
  formatLongDate,
  formatRelativeDate,
  formatStartTime,
  sumActiveMinutes,
} from './dates';

function createEveningSession(utcOffsetMinutes: number) {
  return { startedAt: Date.UTC(2026, 2, 10, 20, 30 - utcOffsetMinutes), utcOffsetMinutes };
}

it.each([-660, -420, 0, 345, 840])('keeps the date and time of UTC offset %i', (offsetMinutes) => {
  const session = createEveningSession(offsetMinutes);
  expect(formatLongDate(session)).toBe('March 10, 2026');
  expect(formatStartTime(session)).toBe('8:30 PM');
});

it.each([
  ['2026-03-10T23:59', 'Today'],
  ['2026-03-11T00:01', 'Yesterday'],
  ['2026-03-12T00:01', 'Mar 10'],
  ['2026-03-09T12:00', 'Mar 10'],
  ['2027-01-04T12:00', 'Mar 10'],
  ['2027-01-05T12:00', 'Mar 10, 2026'],
])('labels a session of March 10 at local time %s as %s', (localTime, expectedText) => {
  expect(formatRelativeDate(createEveningSession(-420), Date.parse(localTime))).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [605_000, '10:05'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [[], 0],
  [[5000], 1],
  [[80_000, 80_000, 80_000], 4],
])('sums the durations %j to %i minutes', (durationsMs, expectedMinutes) => {
  expect(sumActiveMinutes(durationsMs.map((activeMs) => ({ activeMs })))).toBe(expectedMinutes);
});
