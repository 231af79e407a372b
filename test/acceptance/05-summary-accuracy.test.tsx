import { screen } from '@testing-library/react-native';

import { endSession, launchDrill, scoreTrials } from '../support/drill-actions';

test('10 correct, 8 incorrect and 2 approximations show 50% on the summary', async () => {
  await launchDrill();

  await scoreTrials(10, 8, 2);
  await endSession();

  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('10 of 20 correct')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Approximations: 2' })).toBeOnTheScreen();
});
