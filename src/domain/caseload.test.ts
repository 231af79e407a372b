import { filterByName, groupByWeekday, sortByLongestWait } from './caseload';
import { toSearchName } from './student';

function createEntry(name: string) {
  return { name, searchName: toSearchName(name) };
}

it.each([
  ['zoe', 'Zoë'],
  ['ZOË', 'Zoe'],
  ['zoe\u0308', 'Zoë'],
  [' nguyen ', 'Ánh Nguyễn'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['ibrahim', 'İbrahim'],
  ["o'n", 'O’Neil'],
  ["ka'i", 'Kaʻiulani'],
  ['ΚΩΣ', 'Κώστας'],
  ['小明', '王小明'],
  ['1+1', '=1+1'],
])('finds by the query %j only the student %s', (query, name) => {
  expect(filterByName([name, 'Max'].map(createEntry), query)).toMatchObject([{ name }]);
});

it('sorts the longest time since a session first, after students with none', () => {
  const entries = [2000, null, 1000].map((startedAt) => ({
    startedAt,
    lastSession: startedAt === null ? null : { startedAt, utcOffsetMinutes: 0 },
  }));
  expect(sortByLongestWait(entries).map((entry) => entry.startedAt)).toEqual([null, 1000, 2000]);
});

it('groups the sessions of this week by their own local date, from Monday', () => {
  const sessions = ['03-08', '03-09', '03-15'].map((date) => ({
    startedAt: Date.parse(`2026-${date}T20:30-07:00`),
    utcOffsetMinutes: -420,
  }));
  const days = groupByWeekday(sessions, new Date(2026, 2, 15, 23).getTime());
  expect(days.map((day) => day.sessions.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});
