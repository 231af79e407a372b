import { screen } from '@testing-library/react-native';

import { launchDrill } from '../support/drill-actions';
import { getHeading, press } from '../support/user-actions';

test('"i" on Discrimination opens the Discrimination page', async () => {
  await launchDrill({ stepId: 'discrim' });

  await press('Information');

  expect(screen.getByText('How it works')).toBeOnTheScreen();
  expect(getHeading('Discrimination')).toBeOnTheScreen();
});
