import { addStudent } from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { clearErrorLog, listErrorLogEntries, logError } from './error-log';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function logAndReadMessage(message: string): Promise<string | undefined> {
  await logError(services, 'crash', new Error(message));
  return (await listErrorLogEntries(services))[0]?.message;
}

it('holds the latest 500 entries, newest first, whatever the clock does', async () => {
  for (let index = 1; index <= 503; index += 1) {
    services.clock.setEpochMs(1000 - index);
    await logError(services, 'audio', `Error ${index}`);
  }
  const messages = (await listErrorLogEntries(services)).map((entry) => entry.message);
  expect([messages.length, messages[0], messages.at(-1)]).toEqual([500, 'Error 503', 'Error 4']);
});

it('omits the name in the path of an export', async () => {
  const message = 'Cannot write file:///cache/exports/fivefinch-ava-t-sessions.csv';
  expect(await logAndReadMessage(message)).toBe('Cannot write file:///cache/exports/…');
});

it.each([
  ['Ava Torres', 'Invalid params {"name":"Ava Torres"}', 'Invalid params {"name":"… …"}'],
  ['Zoë, "Z"', 'Cannot render “Zoë”', 'Cannot render “…”'],
  ['王小明', 'Duplicate key 王小明', 'Duplicate key …'],
  ['Ava R.', 'Available space for pack R is 0', 'Available space for pack R is 0'],
])('omits the name %s and nothing else from: %s', async (name, message, expectedMessage) => {
  await addStudent(services, name);
  expect(await logAndReadMessage(message)).toBe(expectedMessage);
});

it('resolves when the database fails', async () => {
  services.sqlEngine.closeDatabase();
  await expect(logError(services, 'storage', 'disk is full')).resolves.toBeUndefined();
});

it('is empty after it is cleared', async () => {
  await logError(services, 'audio', 'Playback failed');
  await clearErrorLog(services);
  expect(await listErrorLogEntries(services)).toEqual([]);
});
