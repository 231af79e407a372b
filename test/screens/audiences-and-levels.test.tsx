import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { Picture } from '@/components/ui/Picture';
import { getInfoPage } from '@/constants/info';
import { PLACEMENTS } from '@/constants/placement';
import { MODULE_COLORS } from '@/constants/theme';

import { launchApp, pressBackButton, skipTime } from '../support/app-driver';
import { createDevice, seedSessions, seedStudent } from '../support/device-setup';
import {
  endSession,
  finishClip,
  getPlayingClip,
  launchDrill,
  launchWithStudent,
  QUICK_START_BUTTON,
  scoreTrials,
  STUDENT_ROW,
  type LaunchOptions,
} from '../support/drill-actions';
import {
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  selectOption,
} from '../support/user-actions';

const DAY_MS = 86_400_000;

function hasSoundColor(): boolean {
  return screen
    .UNSAFE_queryAllByProps({ colors: MODULE_COLORS.light.R.cardGradient })
    .some((gradient) => within(gradient).queryByTestId('stimulus-text') !== null);
}

/** The finch and the stars are decorative, so no role or name finds them. */
function hasBundledPicture(): boolean {
  return screen.UNSAFE_queryAllByType(Picture).some((node) => !isHiddenFromAccessibility(node));
}

async function launchSummary(options: LaunchOptions, correctCount: number, incorrectCount = 0) {
  const device = await launchDrill(options);
  await scoreTrials(correctCount, incorrectCount);
  await endSession();
  return device;
}

describe('Home', () => {
  test.each(['child', 'adult'] as const)(
    'lists a caseload of %s students, longest since a session first',
    async (audience) => {
      const device = await createDevice();
      await seedStudent(device, { name: 'Cy', audience, correctCounts: [10] });
      device.clock.advanceBy(DAY_MS);
      await seedStudent(device, { name: 'Ava', audience, correctCounts: [10] });
      await seedStudent(device, { name: 'Ben', audience });
      await launchApp(device);
      const buttons = screen.getAllByRole('button', { name: QUICK_START_BUTTON });
      expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(
        ['Ben', 'Cy', 'Ava'].map((name) => `Start a session with ${name}`),
      );
    },
  );

  test('shows an adult alone their practice, this week and accuracy by vowel', async () => {
    await launchWithStudent({ audience: 'self', stepId: 'wordInitial', correctCounts: [15] });
    expect(getButton('Continue my practice')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Tuesday: 1 session' })).toBeOnTheScreen();
    expect(screen.getByText('15/20')).toBeOnTheScreen();
  });

  test('has no "Students" tab for an adult alone', async () => {
    await launchWithStudent({ audience: 'self' });
    await press('Profiles');
    expect(screen.queryByText(/student/i)).toBeNull();
  });

  test('puts that card above the caseload when there are students too', async () => {
    const device = await createDevice();
    await seedStudent(device, { name: 'Ben' });
    await seedStudent(device, { name: 'Maria', audience: 'self' });
    await launchApp(device);
    const buttons = screen.getAllByRole('button', { name: QUICK_START_BUTTON });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Continue my practice',
      'Start a session with Ben',
    ]);
  });
});

describe('a child’s drill', () => {
  test('has a picture card in the sound’s color, and no placement cue or Compare', async () => {
    await launchDrill();
    expect(
      screen.getByTestId('stimulus-picture', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(hasSoundColor()).toBe(true);
    expect(screen.queryByText(PLACEMENTS.R.cue)).toBeNull();
    expect(getButton('Correct')).toBeEnabled();
    expect(queryButton('Record yourself')).toBeNull();
  });

  test('gives a star per ten tries whatever the score, with no percentage or failure sound', async () => {
    const { playback } = await launchDrill({ settings: { voicePrompts: false } });
    await scoreTrials(0, 9);
    expect(screen.getByRole('img', { name: '0 stars, 9 tries' })).toBeOnTheScreen();
    await scoreTrials(0, 1);
    expect(screen.getByRole('img', { name: '1 star, 10 tries' })).toBeOnTheScreen();
    expect(hasBundledPicture()).toBe(true);
    expect(screen.queryByText(/%/)).toBeNull();
    expect(playback.playedClips).toEqual([]);
  });
});

describe.each([
  { audience: 'adult', compareCount: 0 },
  { audience: 'self', compareCount: 1 },
] as const)('the $audience drill', ({ audience, compareCount }) => {
  test(`has a placement cue, a picture and ${compareCount} Compare controls`, async () => {
    await launchDrill({ audience });
    expect(screen.getByText(PLACEMENTS.R.cue)).toBeOnTheScreen();
    expect(
      screen.getByTestId('stimulus-picture', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(hasSoundColor()).toBe(false);
    expect(screen.queryAllByRole('button', { name: 'Record yourself' })).toHaveLength(compareCount);
  });

  test('shows plain figures and no finch or stars, also on the summary', async () => {
    await launchDrill({ audience });
    await scoreTrials(1, 1);
    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(hasBundledPicture()).toBe(false);
    await endSession();
    expect(hasBundledPicture()).toBe(false);
  });
});

describe.each([
  { audience: 'child', errors: 'child', headline: 'Ava said 2 words', scorer: 'Facilitator' },
  { audience: 'adult', errors: 'adult', headline: '2 words practiced', scorer: 'Facilitator' },
  { audience: 'self', errors: 'adult', headline: 'You said 2 words', scorer: 'Self' },
] as const)('$audience use', ({ audience, errors, headline, scorer }) => {
  test(`Discrimination plays the ${errors} errors`, async () => {
    const device = await launchDrill({ audience, stepId: 'discrim' });
    await finishClip(device);
    await finishClip(device);
    await press('Correct');
    await skipTime(1000);
    expect(getPlayingClip(device)).toBe(`error-${errors}/rabbit.mp3`);
  });

  test(`the summary reads "${headline}", and the record is scored by ${scorer}`, async () => {
    const { sharing } = await launchSummary({ audience }, 2);
    expect(getHeading(headline)).toBeOnTheScreen();
    await press('Save');
    await openTab('Settings');
    await press(/^Export all sessions/);
    expect(parse(sharing.sharedFiles[0].text, { header: true }).data).toMatchObject([
      { 'Scored by': scorer },
    ]);
  });

  test('the info page has the wording of that audience', async () => {
    await launchDrill({ audience });
    await press('Information');
    for (const step of getInfoPage('word', { moduleId: 'R', audience }).steps) {
      expect(screen.getByText(step)).toBeOnTheScreen();
    }
  });
});

test('the setup sheet of Quick practice switches to adult use', async () => {
  await launchApp(await createDevice());
  await press('Quick practice', 'Word Initial');
  expect(screen.getByRole('radio', { name: 'A child' })).toBeChecked();
  await selectOption('An adult');
  await press('Start');
  expect(screen.getByText(PLACEMENTS.R.cue)).toBeOnTheScreen();
});

describe('the recommendation', () => {
  test('gives its reason with the numbers', async () => {
    await launchSummary({}, 18, 2);
    expect(getHeading('Stay at Word Initial')).toBeOnTheScreen();
    expect(
      screen.getByText('18 of 20 today. One more session at 80% moves Ava to Word Medial.'),
    ).toBeOnTheScreen();
  });

  test('says before Save that a session restarts the count, and Save does so', async () => {
    await launchSummary({ correctCounts: [18] }, 1);
    expect(screen.getByText(/Saving this session restarts the count/)).toBeOnTheScreen();
    await press('Save', STUDENT_ROW);
    expect(screen.getByText(/^Reaching 80% twice in a row/)).toBeOnTheScreen();
  });

  test('after Sentence is "Program complete", with practice in conversation', async () => {
    await launchSummary({ stepId: 'sentence', correctCounts: [18] }, 20);
    expect(getHeading('Program complete')).toBeOnTheScreen();
    await press('Save', STUDENT_ROW);
    expect(getHeading('Program complete')).toBeOnTheScreen();
    expect(screen.getByText(/everyday conversation/)).toBeOnTheScreen();
    expect(screen.queryByText(/IEP/)).toBeNull();
  });
});

describe('two sessions below 50%', () => {
  test.each([
    { button: 'Save', expectedLevel: 'Word Initial' },
    { button: 'Save and step back', expectedLevel: 'Isolation' },
  ])('then "$button" leave $expectedLevel active', async ({ button, expectedLevel }) => {
    await launchSummary({ correctCounts: [9] }, 0, 1);
    expect(getHeading('Step back to Isolation')).toBeOnTheScreen();
    await press(button);
    expect(getButton(new RegExp(`^Ava T\\., R · ${expectedLevel}`))).toBeOnTheScreen();
  });

  test('ask before a step back clears mastery', async () => {
    const device = await createDevice();
    const studentId = await seedStudent(device, { correctCounts: [18, 18] });
    await seedSessions(device, studentId, 'wordMedial', [5]);
    await launchApp(device);
    await press(QUICK_START_BUTTON, 'Start', 'Incorrect');
    await endSession();
    await press('Save and step back');
    expect(screen.getByText(/^This clears mastery of Word Initial/)).toBeOnTheScreen();
    await press('Step back');
    expect(getButton(/^Ava T\., R · Word Initial/)).toBeOnTheScreen();
  });

  test('at a step that is not active give advice only', async () => {
    await launchWithStudent({ correctCounts: [9] });
    await press(STUDENT_ROW, 'Start session', 'Word Initial, not yet', 'Go ahead', 'Start');
    await press('Incorrect');
    await endSession();
    expect(getHeading('Step back to an easier level')).toBeOnTheScreen();
    expect(queryButton('Save and step back')).toBeNull();
  });
});

describe('"Change" on Student Detail', () => {
  test('applies at once when it clears nothing', async () => {
    await launchWithStudent();
    await press(STUDENT_ROW, 'Change level', 'Phrase, Not yet');
    expect(getHeading('Phrase')).toBeOnTheScreen();
  });

  test('names what it clears first, and keeps the saved sessions', async () => {
    await launchWithStudent({ correctCounts: [18, 18] });
    await press(STUDENT_ROW, 'Change level', 'Isolation, Skipped');
    expect(screen.getByText(/^This clears mastery of Word Initial/)).toBeOnTheScreen();
    await press('Cancel');
    expect(getButton('Word Medial, Active')).toBeOnTheScreen();
    await press('Isolation, Skipped', 'Change level');
    expect(getHeading('Isolation')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Word Initial, Today/ })).toHaveLength(2);
  });
});

describe('Level Picker', () => {
  test('opens the recommended step and earlier ones without a question', async () => {
    await launchWithStudent({ correctCounts: [18, 18] });
    await press(STUDENT_ROW, 'Start session');
    for (const step of [
      'Word Medial, recommended',
      'Word Initial, mastered',
      'Isolation, skipped',
    ]) {
      await press(step);
      expect(getButton('Start')).toBeEnabled();
      await pressBackButton();
    }
  });

  test('asks before a later step, and Cancel opens nothing', async () => {
    await launchWithStudent();
    await press(STUDENT_ROW, 'Start session', 'Sentence, not yet');
    expect(getHeading('Go ahead to Sentence?')).toBeOnTheScreen();
    await press('Cancel');
    expect(getButton('Bombardment, recommended')).toBeOnTheScreen();
  });
});
