import { screen } from '@testing-library/react-native';

import { publishTestPack } from '../fixtures/services-fixture';
import { launchApp } from '../support/app-driver';
import { createEmptyDevice } from '../support/device-setup';
import { getButton, press, queryButton } from '../support/user-actions';

test('an offline first launch shows a download error, and Home opens only once a pack is ready', async () => {
  const device = await createEmptyDevice();
  publishTestPack(device);
  device.packSource.mode = 'offline';
  await launchApp(device);
  expect(screen.getAllByText('Download failed, retry')).toHaveLength(3);

  await press('Download failed, retry the R sound');
  expect(getButton('Download failed, retry the R sound')).toBeOnTheScreen();
  expect(queryButton(/^(Home|Continue with|Use the)/)).toBeNull();

  device.packSource.mode = 'good';
  await press('Download failed, retry the R sound', 'Continue with R');
  expect(getButton('Home')).toBeSelected();
  expect(getButton('Add your first student')).toBeOnTheScreen();
});
