import { parse } from 'papaparse';

import { addTestHistory } from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { composeProgressNote, writeSessionsCsv, type ExportedStudent } from './export';
import { setStudentArchived } from './students';

let services: TestServices;
let avaId: string;
let zoeId: string;

beforeEach(async () => {
  services = await createTestServices();
  ({ avaId, zoeId } = await addTestHistory(services));
});

async function exportCsv(student: ExportedStudent | null): Promise<string> {
  return services.files.readTextFile(await writeSessionsCsv(services, student));
}

function listNames(csv: string): string[] {
  return parse<{ Student: string }>(csv, { header: true }).data.map((row) => row.Student);
}

it('exports one row per saved session of all students, archived ones included', async () => {
  await setStudentArchived(services, avaId, true);
  expect(listNames(await exportCsv(null))).toEqual(['Ava T.', 'Ava T.', 'Zoë, "Z"']);
});

it('exports the sessions of one student', async () => {
  expect(listNames(await exportCsv({ id: zoeId, name: 'Zoë, "Z"' }))).toEqual(['Zoë, "Z"']);
});

it('writes a file that starts with the UTF-8 byte order mark', async () => {
  const bytes = services.files.readFile(await writeSessionsCsv(services, null));
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('leaves notes out', async () => {
  expect(await exportCsv(null)).not.toContain('bunched');
});

it.each([
  ['Zoë, "Z"', 'fivefinch-zoe-z-sessions'],
  ['Ava / Room 4', 'fivefinch-ava-room-4-sessions'],
  ['王小明', 'fivefinch-sessions'],
])('names the file for %s with portable characters', async (name, expectedPrefix) => {
  const path = await writeSessionsCsv(services, { id: zoeId, name });
  expect(path.replace(/-\d{4}-\d\d-\d\d\.csv$/, '')).toBe(`cache/exports/${expectedPrefix}`);
});

it('composes the progress note from one student’s history', async () => {
  expect(await composeProgressNote(services, { id: avaId, name: 'Ava T.' }, 'R')).toMatch(
    /Ava T\. practiced the R sound in 2 sessions .* current level is Word Medial\.$/,
  );
});
