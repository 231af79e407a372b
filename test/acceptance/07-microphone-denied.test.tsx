import { getRunningCount, launchSetupSheet, scoreTrials } from '../support/drill-actions';
import { getButton, press, pressControl } from '../support/user-actions';

test('with the microphone denied, Record is disabled, a tip links to settings and scoring works', async () => {
  const device = await launchSetupSheet();
  device.recorder.permission = 'denied';
  await press('Start');
  expect(getButton('Record')).toBeDisabled();

  await pressControl('link', /Open settings/);
  expect(device.system.settingsOpenCount).toBe(1);

  await scoreTrials(2, 1);
  expect(getRunningCount()).toHaveAccessibleName('2 correct, 0 almost, 1 incorrect');
});
