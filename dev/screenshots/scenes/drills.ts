import type { Audience } from '@/domain/audience';

import { callControl } from '../../driver/controls';
import {
  answerDiscrimination,
  discardSession,
  endSession,
  listScores,
  recordTake,
  saveSession,
  scoreTrials,
  startLevel,
} from '../../driver/drill';
import { getButton, tapButton, waitForHeading, waitForText } from '../../driver/elements';
import { goBack, openStudent, openTab } from '../../driver/navigation';
import { captureInfoPage, type SceneContext, type SceneGroup } from '../scene';
import { LONG_NAME, seedStudents } from './students';

const SESSION_MS = 300_000;

async function leaveDrill({ page }: SceneContext): Promise<void> {
  await callControl(page, 'setTimeoutMode', 'real');
  await callControl(page, 'setPlaybackMode', 'instant');
  await endSession(page);
  await discardSession(page);
}

/** The info page pauses the drill. */
async function captureDrillInfoPage(context: SceneContext, name: string): Promise<void> {
  await captureInfoPage(context, name, { includesEnd: true });
  await tapButton(context.page, 'Resume');
}

async function visitListeningDrills(context: SceneContext, audience: Audience): Promise<void> {
  const { page, capture } = context;
  await callControl(page, 'setPlaybackMode', 'instant');
  await startLevel(page, 'bombard');
  await waitForText(page, /^([3-9]|\d\d) words heard/);
  await callControl(page, 'setTimeoutMode', 'suspended');
  await capture(`drill-${audience}-bombardment`);
  if (audience === 'child') await captureDrillInfoPage(context, 'bombardment');
  await leaveDrill(context);

  await startLevel(page, 'discrim');
  await callControl(page, 'setTimeoutMode', 'suspended');
  await capture(`drill-${audience}-discrimination`);
  await answerDiscrimination(page, 'R', ['correct']);
  await capture(`drill-${audience}-discrimination-correct`);
  await callControl(page, 'setTimeoutMode', 'real');
  await page.getByRole('button', { name: 'Not correct', disabled: false }).waitFor();
  await callControl(page, 'setTimeoutMode', 'suspended');
  await answerDiscrimination(page, 'R', ['incorrect']);
  await capture(`drill-${audience}-discrimination-incorrect`);
  if (audience === 'child') await captureDrillInfoPage(context, 'discrimination');
  await leaveDrill(context);
}

async function visitSpeakingDrills(context: SceneContext, audience: Audience): Promise<void> {
  for (const stepId of ['isolation', 'phrase', 'sentence'] as const) {
    await startLevel(context.page, stepId);
    await scoreTrials(context.page, listScores({ correct: 2, approx: 1 }));
    await context.capture(`drill-${audience}-${stepId}`);
    if (audience === 'child') await captureDrillInfoPage(context, stepId);
    await leaveDrill(context);
  }
  await startLevel(context.page, 'wordInitial');
  await scoreTrials(context.page, listScores({ incorrect: 1, approx: 2, correct: 9 }));
  await context.capture(`drill-${audience}-word`);
  await captureDrillInfoPage(context, `word-${audience}`);
}

async function visitRecording({ page, capture }: SceneContext, audience: Audience): Promise<void> {
  await callControl(page, 'setTimeoutMode', 'suspended');
  await tapButton(page, 'Record');
  await getButton(page, 'Stop').waitFor();
  await capture(`drill-${audience}-recording`);
  await callControl(page, 'setFaults', { recorder: 'emptyTake' });
  await tapButton(page, 'Stop');
  await waitForText(page, 'didn’t record');
  await capture(`drill-${audience}-recording-failed`);
  await callControl(page, 'setFaults', {});
  await recordTake(page);
  await capture(`drill-${audience}-recorded`);
}

async function visitDeniedMicrophone({ page, capture }: SceneContext, audience: Audience) {
  await page.context().clearPermissions();
  // An empty grant denies every permission.
  await page.context().grantPermissions([]);
  await startLevel(page, 'sentence');
  await waitForText(page, 'Microphone is off');
  await capture(`drill-${audience}-microphone-denied`);
}

export const childDrillScenes: SceneGroup = {
  query: { packs: 'R' },
  async run(context) {
    const { page, capture } = context;
    await seedStudents(page, [{ name: 'Ava T.' }]);
    await openStudent(page, 'Ava T.');
    await visitListeningDrills(context, 'child');
    await visitSpeakingDrills(context, 'child');
    await visitRecording(context, 'child');

    await page.getByRole('switch', { name: 'Chorus' }).click();
    await waitForText(page, 'Say it together');
    await capture('drill-child-chorus');
    await page.getByRole('switch', { name: 'Chorus' }).click();
    await callControl(page, 'setPlaybackMode', 'failing');
    await scoreTrials(page, ['correct']);
    await waitForText(page, 'No audio');
    await capture('drill-child-no-audio');
    await callControl(page, 'setPlaybackMode', 'instant');
    await scoreTrials(page, ['correct']);
    await tapButton(page, 'Pause');
    await waitForHeading(page, 'Paused');
    await capture('sheet-pause');
    await tapButton(page, 'Resume');
    await callControl(page, 'advanceClock', SESSION_MS);
    await waitForText(page, 'Last one');
    await capture('drill-child-time-up');
    await leaveDrill(context);
    await visitDeniedMicrophone(context, 'child');
  },
};

export const adultDrillScenes: SceneGroup = {
  query: { packs: 'R' },
  async run(context) {
    const { page } = context;
    await seedStudents(page, [{ name: LONG_NAME, audience: 'adult' }]);
    await openStudent(page, LONG_NAME);
    await visitListeningDrills(context, 'adult');
    await visitSpeakingDrills(context, 'adult');
    await leaveDrill(context);
    await visitDeniedMicrophone(context, 'adult');
  },
};

export const selfDrillScenes: SceneGroup = {
  query: { packs: 'R', samples: 'self' },
  async run(context) {
    const { page, capture } = context;
    await capture('home-self', { includesEnd: true });
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Keep recordings' }).click();
    await openTab(page, 'Home');
    await tapButton(page, 'My levels');
    await getButton(page, 'Change level').waitFor();
    await capture('student-self');
    await visitListeningDrills(context, 'self');
    await visitSpeakingDrills(context, 'self');
    await visitRecording(context, 'self');

    await callControl(page, 'setPlaybackMode', 'held');
    await tapButton(page, 'Compare');
    await waitForText(page, /^The model$/);
    await capture('drill-self-compare');
    await callControl(page, 'setTimeoutMode', 'real');
    await scoreTrials(page, ['correct']);
    await endSession(page);
    await capture('summary-self', { includesEnd: true });
    await saveSession(page);
    await tapButton(page, /^Word Initial, Today/);
    await getButton(page, 'Delete session').waitFor();
    await capture('session-recording', { includesEnd: true });
    await goBack(page);
    await visitDeniedMicrophone(context, 'self');
  },
};
