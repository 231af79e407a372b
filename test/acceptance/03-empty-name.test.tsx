import { screen } from '@testing-library/react-native';

import { countRows, launchApp } from '../support/app-driver';
import { createDevice } from '../support/device-setup';
import { enterText, press } from '../support/user-actions';

test.each(['', '   '])('the name "%s" shows an inline error and saves nothing', async (name) => {
  await launchApp(await createDevice());
  await press('Add your first student');

  await enterText('Name', name);
  await press('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(await countRows('Student')).toBe(0);
});
