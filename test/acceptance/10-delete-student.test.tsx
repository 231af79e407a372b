import { screen } from '@testing-library/react-native';

import { countRows } from '../support/app-driver';
import { listRecordingPaths } from '../support/device-setup';
import { launchWithStudent, STUDENT_ROW } from '../support/drill-actions';
import { getButton, getHeading, openTab, press } from '../support/user-actions';

test('deleting a student removes their progress and their recordings', async () => {
  const device = await launchWithStudent({
    settings: { keepRecordings: true },
    correctCounts: [12, 15],
  });
  await openTab('Progress');
  expect(getButton('Mar 10, Word Initial, 75% (15 of 20)')).toBeOnTheScreen();
  expect(listRecordingPaths(device)).toHaveLength(2);

  await openTab('Students');
  await press(STUDENT_ROW, 'Edit', 'Delete');
  expect(screen.getByText(/deletes 2 sessions and 2 recordings/)).toBeOnTheScreen();
  await press('Delete for good');

  expect(getButton('Add your first student')).toBeOnTheScreen();
  await openTab('Progress');
  expect(getHeading('No progress to show yet')).toBeOnTheScreen();
  expect(listRecordingPaths(device)).toEqual([]);
  expect(await countRows('TrialResponse')).toBe(0);
});
