import { restoreBackup } from '@/services/backup/restore-backup';
import { eraseAllData } from '@/services/erase';
import { writeSessionsCsv } from '@/services/export';
import { removePack } from '@/services/packs/pack-installer';

import { createBackupBytes, inspectBytes } from '../fixtures/backup-fixture';
import { addTestHistory, readRecords } from '../fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../fixtures/services-fixture';

let services: TestServices;
let expectedHistory: Awaited<ReturnType<typeof readHistory>>;

async function readHistory() {
  services = await relaunchServices(services);
  const csv = services.files.readTextFile(await writeSessionsCsv(services, null));
  return { ...(await readRecords(services)), csv };
}

beforeEach(async () => {
  services = await createTestServices();
  await installTestPack(services);
  await addTestHistory(services);
  expectedHistory = await readHistory();
});

it('keeps history after an update that replaces every stimulus', async () => {
  await installTestPack(services, 'R', {
    manifest: { version: 2 },
    editStimuli: (stimuli) => stimuli.map((item) => ({ ...item, id: `new-${item.id}` })),
  });
  expect(await readHistory()).toEqual(expectedHistory);
});

it('keeps history after a failed update', async () => {
  const update = installTestPack(services, 'R', { editAudioEntries: () => ({}) });
  await expect(update).rejects.toThrow('is missing');
  expect(await readHistory()).toEqual(expectedHistory);
});

it("keeps history and recordings after the module's removal", async () => {
  const recordingPaths = services.files.listAllPaths('documents/recordings/');
  await removePack(services, 'R');
  expect(await readHistory()).toEqual(expectedHistory);
  expect(services.files.listAllPaths('documents/')).toEqual(recordingPaths);
});

it('gives the same students, levels and CSV after back up, erase, download and restore', async () => {
  const bytes = await createBackupBytes(services);
  await eraseAllData(services);
  await installTestPack(services);
  await inspectBytes(services, bytes);
  await restoreBackup(services);
  expect(await readHistory()).toEqual(expectedHistory);
});
