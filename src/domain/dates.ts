import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Covers a school year, within which a month and day are unambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 300;

export interface SessionStart {
  startedAt: number;
  utcOffsetMinutes: number;
}

/** The date and time on the clock where the session took place, in any present time zone. */
export function getLocalDateTime({ startedAt, utcOffsetMinutes }: SessionStart) {
  const isoText = new Date(startedAt + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return { isoDate: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Midnight, in the device's time zone, of the session's own calendar date. */
export function getSessionDay(session: SessionStart): Date {
  return parseISO(getLocalDateTime(session).isoDate);
}

export function formatShortDate(session: SessionStart, nowMs: number): string {
  const isRecent = Math.abs(countDaysSince(session, nowMs)) <= MAX_DAYS_WITHOUT_YEAR;
  return format(getSessionDay(session), isRecent ? 'MMM d' : 'MMM d, yyyy');
}

export function formatLongDate(session: SessionStart): string {
  return format(getSessionDay(session), 'MMMM d, yyyy');
}

export function formatStartTime(session: SessionStart): string {
  return format(parseISO(`2000-01-15T${getLocalDateTime(session).time}`), 'h:mm a');
}

export function countDaysSince(session: SessionStart, nowMs: number): number {
  return differenceInCalendarDays(nowMs, getSessionDay(session));
}

export function formatRelativeDate(session: SessionStart, nowMs: number): string {
  return ['Today', 'Yesterday'][countDaysSince(session, nowMs)] ?? formatShortDate(session, nowMs);
}

/** Formats as m:ss. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Total active time, rounded to whole minutes, and at least 1 when there is a session. */
export function sumActiveMinutes(sessions: { activeMs: number }[]): number {
  if (sessions.length === 0) return 0;
  const totalMs = sessions.reduce((sum, session) => sum + session.activeMs, 0);
  return Math.max(1, Math.round(totalMs / MS_PER_MINUTE));
}
