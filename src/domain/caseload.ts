import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { getSessionDay, type SessionStart } from './dates';
import { toSearchName } from './student';

const DAYS_PER_WEEK = 7;

export function filterByName<Entry extends { searchName: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const searchText = toSearchName(query);
  return entries.filter((entry) => entry.searchName.includes(searchText));
}

/** Students without a session come first. */
export function sortByLongestWait<Entry extends { lastSession: SessionStart | null }>(
  entries: Entry[],
): Entry[] {
  const getLastStart = (entry: Entry) => entry.lastSession?.startedAt ?? 0;
  return [...entries].sort((first, second) => getLastStart(first) - getLastStart(second));
}

/** The sessions of each day, Monday to Sunday, of the week that contains `nowMs`. */
export function groupByWeekday<Session extends SessionStart>(sessions: Session[], nowMs: number) {
  const weekStart = startOfISOWeek(nowMs);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const day = addDays(weekStart, dayIndex);
    return { day, sessions: sessions.filter((session) => isSameDay(getSessionDay(session), day)) };
  });
}
