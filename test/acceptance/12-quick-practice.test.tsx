import { screen } from '@testing-library/react-native';

import { countRows } from '../support/app-driver';
import { endSession, launchWithStudent, scoreTrials } from '../support/drill-actions';
import { getButton, press, queryButton } from '../support/user-actions';

test('Quick practice returns Home and adds no session to any student', async () => {
  await launchWithStudent();

  await press('Quick practice', 'Word Initial', 'Start');
  await scoreTrials(3, 1);
  await endSession();
  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(queryButton('Save')).toBeNull();
  await press('Done');

  expect(getButton('Home')).toBeSelected();
  expect(getButton('Ava T., R · Bombardment, No sessions yet')).toBeOnTheScreen();
  expect(await countRows('Session')).toBe(0);
});
