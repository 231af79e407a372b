import { fireEvent, screen } from '@testing-library/react-native';

import { getScalar } from '@/services/database/database';

import {
  countRows,
  killAndRelaunchApp,
  launchApp,
  performAction,
  pressBackButton,
  takeConsoleMessages,
} from '../support/app-driver';
import { createDevice, failStatements, seedStudent } from '../support/device-setup';
import {
  endSession,
  getRunningCount,
  launchDrill,
  launchWithStudent,
  scoreTrials,
  STUDENT_ROW,
} from '../support/drill-actions';
import { getButton, getHeading, openTab, press, queryButton } from '../support/user-actions';

const PAGE_BYTES = 4096;

describe('the summary', () => {
  test('a session with no score offers only Discard', async () => {
    await launchDrill();
    await endSession();
    expect(queryButton('Save')).toBeNull();
    await press('Discard');
    expect(getButton('Home')).toBeSelected();
  });

  test.each([
    ['Discard', () => press('Discard')],
    ['the back button', pressBackButton],
  ])('%s asks before the session is lost', async (_, leaveSummary) => {
    await launchDrill();
    await scoreTrials(1);
    await endSession();
    await leaveSummary();
    await press('Keep it', 'Save');
    expect(await countRows('Session')).toBe(1);
  });

  test('a double tap on Save stores one session and returns to the previous screen', async () => {
    await launchWithStudent();
    await press(STUDENT_ROW, 'Start session', 'Phrase, not yet', 'Go ahead', 'Start', 'Correct');
    await endSession();
    const saveButton = getButton('Save');
    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(await countRows('Session')).toBe(1);
    expect(screen.getByText('1 session · 1 try')).toBeOnTheScreen();
  });

  test('a failed Save keeps the summary with the error, and Retry saves', async () => {
    const device = await launchDrill();
    await scoreTrials(2, 1);
    await endSession();
    const restoreStorage = failStatements(device, /INSERT INTO TrialResponse/);
    await press('Save');
    expect(screen.getByText(/couldn’t be saved, but it is still here/)).toBeOnTheScreen();
    expect(await countRows('Session')).toBe(0);

    restoreStorage();
    await press('Retry');
    expect(getButton(/^Ava T\., R.*66\.6% \(2 of 3\)/)).toBeOnTheScreen();
  });

  test('accuracy by vowel lists only the contexts with at least five trials', async () => {
    await launchDrill();
    await scoreTrials(4, 5);
    await endSession();
    expect(screen.getByText('a in rabbit')).toBeOnTheScreen();
    expect(screen.getByText('4/5')).toBeOnTheScreen();
    expect(screen.queryByText('0/4')).toBeNull();
  });
});

describe('the draft', () => {
  async function relaunchAfterThreeTrials(): Promise<void> {
    await launchDrill();
    await scoreTrials(2, 1);
    await killAndRelaunchApp();
  }

  test('Continue returns to the next card with the scores', async () => {
    await relaunchAfterThreeTrials();
    expect(await countRows('Session')).toBe(0);
    await press('Continue');
    expect(screen.getByText('4 of 120')).toBeOnTheScreen();
    expect(getRunningCount()).toHaveAccessibleName('2 correct, 0 almost, 1 incorrect');
  });

  test('Save stores the session, which is not offered again', async () => {
    await relaunchAfterThreeTrials();
    await press('Save');
    await killAndRelaunchApp();
    expect(getButton(/^Ava T\., R.*\(2 of 3\)/)).toBeOnTheScreen();
  });

  test('Discard asks, then stores nothing', async () => {
    await relaunchAfterThreeTrials();
    await press('Discard', 'Discard session');
    await killAndRelaunchApp();
    expect(getButton(/^Ava T\., R.*No sessions yet/)).toBeOnTheScreen();
  });

  test('of an ended session can be saved but not continued', async () => {
    await launchDrill();
    await press('Correct');
    await endSession();
    await killAndRelaunchApp();
    expect(queryButton('Continue')).toBeNull();
    await press('Save');
    expect(getButton(/^Ava T\., R.*\(1 of 1\)/)).toBeOnTheScreen();
  });

  test('Quick practice writes none', async () => {
    await launchApp(await createDevice());
    await press('Quick practice', 'Word Initial', 'Start');
    await scoreTrials(2);
    await killAndRelaunchApp();
    expect(getButton('Home')).toBeSelected();
  });

  test('a failed write warns the user, and scoring continues', async () => {
    failStatements(await launchDrill(), /INTO Draft/);
    await scoreTrials(2);
    expect(screen.getByText(/Your scores still count/)).toBeOnTheScreen();
    expect(getRunningCount()).toHaveAccessibleName('2 correct, 0 almost, 0 incorrect');
  });
});

describe('a failure of the whole app', () => {
  test('a corrupt database can be set aside to start over', async () => {
    const device = await createDevice();
    device.sqlEngine.closeDatabase();
    device.sqlEngine.databaseBytes = new Uint8Array(4096).fill(7);
    await launchApp(device);
    await press('Try again');
    expect(getHeading('Your records can’t be read')).toBeOnTheScreen();

    await press('Start over with no records', 'Start over');
    expect(getButton('Download the R sound')).toBeOnTheScreen();
    expect(device.files.listAllPaths('documents/damaged/')).toHaveLength(1);
  });

  test('damage that launch does not read is reported by the first screen that reads it', async () => {
    const device = await createDevice();
    await seedStudent(device, { correctCounts: [18] });
    const rootPageSql = `SELECT rootpage FROM sqlite_schema WHERE name = 'TrialResponse'`;
    const pageOffset = ((await getScalar(device.database, rootPageSql)) - 1) * PAGE_BYTES;
    device.sqlEngine.closeDatabase();
    device.sqlEngine.databaseBytes.fill(7, pageOffset, pageOffset + PAGE_BYTES);
    await launchApp(device);

    await openTab('Progress');
    await press('Start over with no records', 'Start over');
    expect(device.files.listAllPaths('documents/damaged/')).toHaveLength(1);
  });

  test('a storage failure at launch can be retried, and offers no start over', async () => {
    const device = await createDevice();
    const restoreStorage = failStatements(device, /./);
    await launchApp(device);
    expect(queryButton(/^Start over/)).toBeNull();
    restoreStorage();
    await press('Try again');
    expect(getButton('Home')).toBeSelected();
  });

  test('a crash in a drill is logged, and "Try again" offers the session', async () => {
    const { files } = await launchDrill({ settings: { voicePrompts: false } });
    await scoreTrials(2);
    const getUri = jest.spyOn(files, 'getUri').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await press('Incorrect');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Simulated render failure')]);
    expect(await countRows('ErrorLogEntry')).toBe(1);

    getUri.mockRestore();
    await press('Try again', 'Continue');
    expect(getRunningCount()).toHaveAccessibleName('2 correct, 0 almost, 1 incorrect');
  });
});
