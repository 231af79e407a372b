import { parse } from 'papaparse';

import { launchApp } from '../support/app-driver';
import { createDevice, seedSessions, seedStudent } from '../support/device-setup';
import { openTab, press } from '../support/user-actions';

test('the CSV has one row per session with date, level, position, counts and accuracy', async () => {
  const device = await createDevice();
  const studentId = await seedStudent(device, { correctCounts: [17] });
  await seedSessions(device, studentId, 'wordFinal', [9]);
  await launchApp(device);
  await openTab('Progress');

  await press('Export CSV');

  const [file] = device.sharing.sharedFiles;
  const commonCells = { Date: '2026-03-10', Level: 'Word', Approximations: '0', Attempted: '20' };
  expect(file.mimeType).toBe('text/csv');
  expect(parse(file.text, { header: true }).data).toMatchObject([
    { ...commonCells, Position: 'initial', Correct: '17', Incorrect: '3', Accuracy: '85%' },
    { ...commonCells, Position: 'final', Correct: '9', Incorrect: '11', Accuracy: '45%' },
  ]);
});
