import { screen } from '@testing-library/react-native';

import { endSession, launchWithStudent, scoreTrials, STUDENT_ROW } from '../support/drill-actions';
import { getHeading, press } from '../support/user-actions';

// 85% of 25 is not a whole count, so 21 and 22 of 25 stand on either side of it.
test.each([
  { correctCounts: [21, 22], attemptedCount: 25 },
  { correctCounts: [17, 17], attemptedCount: 20 },
])(
  'Word Initial sessions with $correctCounts correct of $attemptedCount recommend Word Medial',
  async ({ correctCounts, attemptedCount }) => {
    await launchWithStudent();
    await press(STUDENT_ROW);

    for (const correctCount of correctCounts) {
      expect(getHeading('Bombardment')).toBeOnTheScreen();
      await press('Start session', 'Word Initial, not yet', 'Go ahead', 'Start');
      await scoreTrials(correctCount, attemptedCount - correctCount);
      await endSession();
      await press('Save');
    }

    expect(screen.getByText('Recommended level')).toBeOnTheScreen();
    expect(getHeading('Word Medial')).toBeOnTheScreen();
  },
);
