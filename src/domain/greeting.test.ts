import { describeLastPractice, describeToday, formatGreeting } from './greeting';

it.each([
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets at %s with %s', (time, expectedText) => {
  expect(formatGreeting(Date.parse(`2026-03-10T${time}`))).toBe(expectedText);
});

it.each([
  ['09', 'You practiced today.'],
  ['10', 'You practiced today.'],
  ['11', 'You last practiced yesterday.'],
  ['14', 'You last practiced 4 days ago.'],
])('describes a session of March 10 on March %s', (day, expectedText) => {
  const session = { startedAt: Date.UTC(2026, 2, 10, 15), utcOffsetMinutes: 0 };
  expect(describeLastPractice(session, Date.parse(`2026-03-${day}T08:00`))).toBe(expectedText);
});

it.each([
  [0, 0, 'No sessions yet today'],
  [1, 0, '1 session today'],
  [12, 1200, '12 sessions and 1,200 tries today'],
])('describes %i sessions with %i attempts', (sessionCount, attemptedCount, expectedText) => {
  expect(describeToday({ sessionCount, attemptedCount })).toBe(expectedText);
});
