import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app-driver';
import { createDevice } from '../support/device-setup';
import { enterText, getHeading, openTab, press } from '../support/user-actions';

test('the first student appears in the list with Bombardment active', async () => {
  await launchApp(await createDevice());
  await openTab('Students');

  await press('Add your first student');
  await enterText('Name', 'Ava T.');
  await press('Save');

  await press('Ava T., R · Bombardment, No sessions yet');
  expect(screen.getByText('Recommended level')).toBeOnTheScreen();
  expect(getHeading('Bombardment')).toBeOnTheScreen();
});
