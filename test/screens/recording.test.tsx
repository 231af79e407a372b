import { screen } from '@testing-library/react-native';

import { killAndRelaunchApp, setAppState, skipTime } from '../support/app-driver';
import { listRecordingPaths } from '../support/device-setup';
import {
  endSession,
  enterTrialCap,
  finishClip,
  getCardText,
  getPlayingClip,
  launchDrill,
  launchSetupSheet,
  launchWithStudent,
  recordTake,
  scoreTrials,
  STUDENT_ROW,
} from '../support/drill-actions';
import { getButton, press } from '../support/user-actions';

const KEEP_RECORDINGS = { settings: { keepRecordings: true } };

describe('the microphone permission', () => {
  test('is requested on the first Record tap only', async () => {
    const { recorder } = await launchDrill();
    expect(recorder.permissionRequestCount).toBe(0);
    await recordTake();
    await recordTake();
    expect(recorder.permissionRequestCount).toBe(1);
  });

  test('a request that fails says to try again', async () => {
    const { recorder } = await launchDrill();
    jest.spyOn(recorder, 'requestPermission').mockRejectedValueOnce(new Error('No activity'));
    await press('Record');
    expect(screen.getByText('That didn’t record. Try again.')).toBeOnTheScreen();
  });

  test('a refusal disables Record until it is granted in system settings', async () => {
    const { recorder } = await launchDrill();
    recorder.permissionAnswer = 'denied';
    await press('Record');
    expect(getButton('Record')).toBeDisabled();

    await setAppState('background');
    recorder.permission = 'granted';
    await setAppState('active');
    await press('Resume', 'Record');
    expect(recorder.isRecording).toBe(true);
  });
});

describe('a take', () => {
  test('stops the model, and Play back needs one for the current card', async () => {
    const device = await launchDrill();
    expect(getButton('Play back')).toBeDisabled();
    await press('Record');
    expect(getPlayingClip(device)).toBeNull();
    await press('Stop');
    expect(getButton('Play back')).toBeEnabled();
    await press('Correct');
    expect(getButton('Play back')).toBeDisabled();
  });

  test('ends by itself after 30 s', async () => {
    const { recorder } = await launchDrill();
    await press('Record');
    await skipTime(29_999);
    expect(recorder.isRecording).toBe(true);
    await skipTime(1);
    expect(recorder.isRecording).toBe(false);
    expect(getButton('Play back')).toBeEnabled();
  });

  test('ends when the app leaves the foreground, and is kept for the card', async () => {
    const { recorder } = await launchDrill();
    await press('Record');
    await setAppState('background');
    expect(recorder.isRecording).toBe(false);
    await setAppState('active');
    await press('Resume');
    expect(getButton('Play back')).toBeEnabled();
  });

  test.each(['start', 'stop'] as const)('says to try again when %s fails', async (method) => {
    const { recorder } = await launchDrill();
    if (method === 'stop') recorder.failNextTake();
    else jest.spyOn(recorder, 'start').mockRejectedValueOnce(new Error('The microphone is busy'));
    await (method === 'stop' ? recordTake() : press('Record'));
    expect(screen.getByText('That didn’t record. Try again.')).toBeOnTheScreen();
    expect(getButton('Play back')).toBeDisabled();

    await recordTake();
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  test('that will not play says so', async () => {
    const device = await launchDrill();
    await recordTake();
    await device.files.deletePath(device.recorder.takePaths[0]);
    await press('Play back');
    expect(screen.getByText('That recording can’t be played.')).toBeOnTheScreen();
  });

  test('in progress ends with a score and belongs to the scored trial', async () => {
    const { recorder } = await launchDrill(KEEP_RECORDINGS);
    await press('Record', 'Correct');
    expect(recorder.isRecording).toBe(false);
    expect(getCardText()).toHaveTextContent('rain');
    await endSession();
    await press('Save', STUDENT_ROW, /^Word Initial, Today/);
    expect(getButton('Play the recording of rabbit')).toBeOnTheScreen();
  });

  test('in progress on the last trial is part of the saved session', async () => {
    const device = await launchSetupSheet(KEEP_RECORDINGS);
    await enterTrialCap('1');
    await press('Start', 'Record', 'Correct', 'Save');
    expect(listRecordingPaths(device)).toHaveLength(1);
  });

  test('in progress does not add the auto-advance delay to Skip', async () => {
    await launchDrill({ settings: { autoAdvanceMs: 3000 } });
    await press('Record', 'Skip');
    expect(getCardText()).toHaveTextContent('rain');
  });

  test('returns with its card on Undo', async () => {
    await launchDrill();
    await recordTake();
    await press('Correct', 'Undo');
    expect(getButton('Play back')).toBeEnabled();
  });
});

describe('with "Keep recordings" on', () => {
  test('Save keeps only the last take of a trial, which the session then plays', async () => {
    const device = await launchDrill(KEEP_RECORDINGS);
    await recordTake();
    await recordTake();
    await press('Correct');
    await endSession();
    await press('Save', STUDENT_ROW, /^Word Initial, Today/, 'Play the recording of rabbit');

    const lastTakePath = device.recorder.takePaths[1];
    expect(listRecordingPaths(device)).toEqual([lastTakePath]);
    expect(getPlayingClip(device)).toBe(device.files.getUri(lastTakePath));
    await press('Stop the recording of rabbit');
    expect(getPlayingClip(device)).toBeNull();
  });

  test('Discard deletes the takes', async () => {
    const device = await launchDrill(KEEP_RECORDINGS);
    await recordTake();
    await press('Correct');
    await endSession();
    await press('Discard', 'Discard session');
    expect(listRecordingPaths(device)).toEqual([]);
  });

  test('Quick practice deletes the takes', async () => {
    const device = await launchWithStudent(KEEP_RECORDINGS);
    await press('Quick practice', 'Word Initial', 'Start', 'Record', 'Stop', 'Correct');
    await endSession();
    await press('Done');
    expect(listRecordingPaths(device)).toEqual([]);
  });

  test('a launch keeps the takes of a draft and removes the others', async () => {
    const device = await launchDrill(KEEP_RECORDINGS);
    await recordTake();
    await recordTake();
    await scoreTrials(1);
    await killAndRelaunchApp();
    expect(listRecordingPaths(device)).toEqual([device.recorder.takePaths[1]]);
  });
});

test('Compare plays the model, then the take, in one tap', async () => {
  const device = await launchDrill({ audience: 'self' });
  await press('Record yourself', 'Stop recording', 'Compare');
  expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
  await finishClip(device);
  await skipTime(500);
  expect(getPlayingClip(device)).toBe(device.files.getUri(device.recorder.takePaths[0]));
});
