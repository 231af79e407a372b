import { countDaysSince, type SessionStart } from './dates';
import { formatCount, formatTries } from './text';

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

export function formatGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < NOON_HOUR) return 'Good morning';
  return hour < EVENING_HOUR ? 'Good afternoon' : 'Good evening';
}

export function describeLastPractice(lastSession: SessionStart | null, nowMs: number): string {
  if (lastSession === null) return 'Ready for your first five minutes?';
  const dayCount = Math.max(0, countDaysSince(lastSession, nowMs));
  return (
    ['You practiced today.', 'You last practiced yesterday.'][dayCount] ??
    `You last practiced ${dayCount} days ago.`
  );
}

export function describeToday(totals: { sessionCount: number; attemptedCount: number }): string {
  if (totals.sessionCount === 0) return 'No sessions yet today';
  const sessions = formatCount(totals.sessionCount, 'session');
  return totals.attemptedCount === 0
    ? `${sessions} today`
    : `${sessions} and ${formatTries(totals.attemptedCount)} today`;
}
