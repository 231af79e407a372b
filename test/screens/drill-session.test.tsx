import { screen } from '@testing-library/react-native';

import { setResumeIndex } from '@/store/resume-store';

import { launchApp, pressBackButton, setAppState, skipTime } from '../support/app-driver';
import { createDevice, seedStudent } from '../support/device-setup';
import {
  endSession,
  enterTrialCap,
  getCardText,
  getPlayingClip,
  getRunningCount,
  launchDrill,
  launchSetupSheet,
  launchWithStudent,
  QUICK_START_BUTTON,
  scoreTrials,
  STUDENT_ROW,
} from '../support/drill-actions';
import { getButton, openTab, press, queryButton, selectOption } from '../support/user-actions';

const FIVE_MINUTES_MS = 300_000;

function getTimer() {
  return screen.getByRole('timer');
}

describe('the frame', () => {
  test('the first card is two taps from the Students list', async () => {
    await launchWithStudent({ stepId: 'wordInitial' });
    await openTab('Students');
    await press('Start a session with Ava T.', 'Start');
    expect(getCardText()).toHaveTextContent('rabbit');
  });

  test.each(['bombard', 'discrim', 'isolation', 'wordFinal', 'phrase', 'sentence'] as const)(
    '%s shows the name and the timer, hides the tab bar and does not scroll',
    async (stepId) => {
      await launchDrill({ stepId });
      expect(screen.getByText('Ava T.')).toBeOnTheScreen();
      expect(getTimer()).toHaveTextContent('5:00');
      expect(queryButton('Home')).toBeNull();
      const ancestorTypes = [];
      for (let node = getCardText().parent; node; node = node.parent) ancestorTypes.push(node.type);
      expect(ancestorTypes).not.toContain('RCTScrollView');
    },
  );

  test('the screen stays awake until the session ends', async () => {
    const { system } = await launchDrill();
    expect(system.isScreenKeptAwake).toBe(true);
    await endSession();
    expect(system.isScreenKeptAwake).toBe(false);
  });
});

describe('scoring', () => {
  test('a score gives its haptic and shows the next card at once', async () => {
    const { system } = await launchDrill();
    await press('Almost');
    expect(system.haptics).toEqual(['approx']);
    expect(getCardText()).toHaveTextContent('rain');
  });

  test('a score within 250 ms of the last accepted one is ignored', async () => {
    const { system } = await launchDrill();
    await press('Correct');
    await skipTime(249);
    await press('Incorrect');
    await skipTime(1);
    await press('Almost');
    expect(getRunningCount()).toHaveAccessibleName('1 correct, 1 almost, 0 incorrect');
    expect(system.haptics).toEqual(['correct', 'approx']);
  });

  test('the auto-advance delay holds the card in silence and ignores further scores', async () => {
    const device = await launchDrill({ settings: { autoAdvanceMs: 1500 } });
    await press('Correct');
    expect(getPlayingClip(device)).toBeNull();
    await skipTime(1499);
    await press('Correct');
    expect(getCardText()).toHaveTextContent('rabbit');
    await skipTime(1);
    expect(getCardText()).toHaveTextContent('rain');
    expect(getRunningCount()).toHaveAccessibleName('1 correct, 0 almost, 0 incorrect');
  });

  test('Undo goes back any number of trials', async () => {
    await launchDrill();
    await scoreTrials(1, 1, 1);
    await press('Undo', 'Undo');
    expect(getCardText()).toHaveTextContent('rain');
    expect(getRunningCount()).toHaveAccessibleName('1 correct, 0 almost, 0 incorrect');
    await press('Undo');
    expect(getButton('Undo')).toBeDisabled();
  });

  test('Skip moves on unscored, without the auto-advance delay', async () => {
    await launchDrill({ settings: { autoAdvanceMs: 3000 } });
    await press('Skip');
    expect(getCardText()).toHaveTextContent('rain');
    expect(getRunningCount()).toHaveAccessibleName('0 correct, 0 almost, 0 incorrect');
  });
});

describe('pausing', () => {
  test.each([
    ['the Pause button', () => press('Pause'), async () => undefined],
    ['the back button', pressBackButton, async () => undefined],
    ['the info page', () => press('Information'), () => press('Close')],
    ['leaving the app', () => setAppState('background'), () => setAppState('active')],
  ])('%s stops the timer and the audio until Resume', async (_, leaveDrill, returnToDrill) => {
    const device = await launchDrill();
    await skipTime(10_000);
    await leaveDrill();
    expect(getPlayingClip(device)).toBeNull();
    await skipTime(60_000);
    await returnToDrill();
    expect(getButton('End session')).toBeOnTheScreen();

    await press('Resume');
    expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
    await skipTime(1000);
    expect(getTimer()).toHaveTextContent('4:49');
  });

  test('the back button closes the pause sheet and stays in the drill', async () => {
    await launchDrill();
    await pressBackButton();
    await pressBackButton();
    expect(getButton('Correct')).toBeEnabled();
  });

  test('paused time is not part of the response time', async () => {
    await launchDrill();
    await skipTime(1000);
    await press('Pause');
    await skipTime(20_000);
    await press('Resume');
    await skipTime(500);
    await press('Correct');
    await endSession();
    await press('Save', STUDENT_ROW, /^Word Initial, Today/);
    expect(screen.getByText('Correct · 1.5 s')).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('the chosen minutes set the timer', async () => {
    await launchSetupSheet();
    await selectOption('10 minutes');
    await press('Start');
    expect(getTimer()).toHaveTextContent('10:00');
  });

  test.each(['Correct', 'Skip'])('when time is up, the card waits for %s', async (name) => {
    await launchDrill();
    await scoreTrials(1);
    await skipTime(FIVE_MINUTES_MS);
    expect(getTimer()).toHaveTextContent('Last one');
    await press(name);
    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('reaching the cap opens the summary, and a skip does not count toward it', async () => {
    await launchSetupSheet();
    await enterTrialCap('2');
    await press('Start', 'Skip');
    await scoreTrials(1, 1);
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });

  test('a cap under 20 says that the session cannot qualify', async () => {
    await launchSetupSheet();
    await enterTrialCap('19');
    expect(screen.getByText(/can’t count toward moving up\.$/)).toBeOnTheScreen();
  });

  test('a cap under 20 after a qualifying session says that it restarts the count', async () => {
    await launchSetupSheet({ correctCounts: [18] });
    await enterTrialCap('19');
    expect(screen.getByText(/Saving it restarts the count/)).toBeOnTheScreen();
  });

  test('an invalid cap shows its error and disables Start', async () => {
    await launchSetupSheet();
    await enterTrialCap('0');
    expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });
});

describe('the resume position', () => {
  test('Save moves it', async () => {
    await launchDrill();
    await scoreTrials(2);
    await endSession();
    await press('Save', QUICK_START_BUTTON, 'Start');
    expect(screen.getByText('3 of 120')).toBeOnTheScreen();
  });

  test('Discard leaves it', async () => {
    await launchDrill();
    await scoreTrials(2);
    await endSession();
    await press('Discard', 'Discard session', QUICK_START_BUTTON);
    expect(screen.getByText('Starts at word 1 of 120')).toBeOnTheScreen();
  });

  test('another step and another student have their own', async () => {
    const device = await createDevice();
    await seedStudent(device, { stepId: 'wordInitial', correctCounts: [18, 18] });
    await seedStudent(device, { name: 'Ben', stepId: 'wordInitial' });
    await launchApp(device);
    for (const name of ['Ava T.', 'Ben']) {
      await press(`Start a session with ${name}`);
      expect(screen.getByText('Starts at word 1 of 120')).toBeOnTheScreen();
      await pressBackButton();
    }
  });

  test('the list wraps around after its last item', async () => {
    const device = await createDevice();
    const studentId = await seedStudent(device, { stepId: 'wordInitial' });
    await setResumeIndex(
      device.resumeStore,
      { studentId, moduleId: 'R', stepId: 'wordInitial' },
      119,
    );
    await launchApp(device);
    await press(QUICK_START_BUTTON, 'Start');
    expect(screen.getByText('120 of 120')).toBeOnTheScreen();
    await scoreTrials(1);
    expect(screen.getByText('1 of 120')).toBeOnTheScreen();
  });
});
