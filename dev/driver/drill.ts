import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from 'playwright-core';

import type { Score } from '@/domain/accuracy';
import { manifestSchema, stimulusSchema, type Stimulus } from '@/domain/pack';
import { DOUBLE_TAP_GUARD_MS } from '@/domain/session-reducer';
import { STEPS, type ModuleId, type StepId } from '@/domain/steps';

import { PACK_DIRECTORY } from '../../tools/content/paths';
import { callControl } from './controls';
import { getButton, getDialog, getText, matchFirstPart, selectOption, tapButton } from './elements';

export const SCORE_LABELS: Record<Score, string> = {
  correct: 'Correct',
  approx: 'Almost',
  incorrect: 'Incorrect',
};

/** Longer than the shortest take that the recorder accepts. */
const TAKE_DURATION_MS = 1500;

const SUMMARY_EXIT_NAME = /^(Discard|Done)$/;

export type TrialCapLabel = 'No limit' | '20' | '40' | '50' | '60' | '100';

/** From Level Picker to the setup sheet. Confirms a step after the recommended one. */
export async function selectLevel(page: Page, stepId: StepId): Promise<void> {
  await tapButton(page, matchFirstPart(STEPS[stepId].label));
  const confirmButton = getButton(page, 'Go ahead');
  await confirmButton.or(getDialog(page, 'Session length')).waitFor();
  if (await confirmButton.isVisible()) await confirmButton.click();
}

/** From the setup sheet to the first card. */
export async function startSession(page: Page, trialCap?: TrialCapLabel): Promise<void> {
  const sheet = getDialog(page, 'Session length');
  if (trialCap) await selectOption(sheet, trialCap);
  await tapButton(sheet, 'Start');
  await page.getByRole('timer').waitFor();
  await sheet.waitFor({ state: 'hidden' });
}

/** From Student Detail to the first card. */
export async function startLevel(page: Page, stepId: StepId, trialCap?: TrialCapLabel) {
  await tapButton(page, 'Start session');
  await selectLevel(page, stepId);
  await startSession(page, trialCap);
}

/** The scores of a session, such as `listScores({ correct: 17, incorrect: 3 })`. */
export function listScores(counts: Partial<Record<Score, number>>): Score[] {
  return Object.entries(counts).flatMap(([score, count]) =>
    Array.from({ length: count }, () => score as Score),
  );
}

async function locateButton(page: Page, name: string): Promise<{ x: number; y: number }> {
  await getButton(page, name).click({ trial: true });
  const box = await getButton(page, name).boundingBox();
  if (!box) throw new Error(`The button "${name}" is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Requires an auto-advance delay of 0. Locates each button once, since score buttons never move. */
export async function scoreTrials(page: Page, scores: Score[]): Promise<void> {
  const positions: Partial<Record<Score, { x: number; y: number }>> = {};
  for (const score of scores) {
    const { x, y } = (positions[score] ??= await locateButton(page, SCORE_LABELS[score]));
    await page.mouse.click(x, y);
    await sleep(DOUBLE_TAP_GUARD_MS);
  }
}

export async function readStimuli(moduleId: ModuleId): Promise<Stimulus[]> {
  const readJson = async (fileName: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(PACK_DIRECTORY, moduleId, fileName), 'utf8'));
  const { files } = manifestSchema.parse(await readJson('manifest.json'));
  const file = files.find((entry) => entry.path.endsWith('.json'));
  if (!file) throw new Error(`The manifest of pack ${moduleId} lists no JSON file`);
  return stimulusSchema.array().parse(await readJson(file.path));
}

/** Answers each trial so that it gets its score. The key is that of the clip that was played. */
export async function answerDiscrimination(page: Page, moduleId: ModuleId, scores: Score[]) {
  const stimuli = (await readStimuli(moduleId)).filter(({ level }) => level === 'discrim');
  for (const score of scores) {
    await page.getByRole('button', { name: 'Not correct', disabled: false }).waitFor();
    const uri = (await callControl(page, 'listPlayedClips')).at(-1)?.uri;
    const stimulus = stimuli.find(({ audioPath }) => uri?.endsWith(`/${audioPath}`));
    if (!stimulus) throw new Error(`No Discrimination stimulus has the audio URI ${uri}`);
    const isJudgedError = stimulus.isErrorVariant === (score === 'correct');
    await tapButton(page, isJudgedError ? 'Not correct' : 'Correct');
    await sleep(DOUBLE_TAP_GUARD_MS);
  }
}

export async function recordTake(page: Page): Promise<void> {
  const takeCount = await callControl(page, 'getStartedTakeCount');
  await tapButton(page, 'Record');
  await page.waitForFunction((count) => driverControls.getStartedTakeCount() > count, takeCount);
  await sleep(TAKE_DURATION_MS);
  await tapButton(page, 'Stop');
  await getButton(page, 'Record').waitFor();
}

/** From a drill to its summary. */
export async function endSession(page: Page): Promise<void> {
  await tapButton(page, 'Pause');
  await tapButton(page, 'End session');
  await getDialog(page, 'Paused').waitFor({ state: 'hidden' });
  await getButton(page, SUMMARY_EXIT_NAME).waitFor();
}

/** From the summary back to the screen that started the session. */
export async function saveSession(page: Page): Promise<void> {
  await tapButton(page, 'Save');
  await getButton(page, 'Discard').waitFor({ state: 'hidden' });
  await getText(page, 'Session saved').waitFor({ state: 'hidden' });
}

/** From the summary back to the screen that started the session. */
export async function discardSession(page: Page): Promise<void> {
  const hasResponses = await getButton(page, 'Save').isVisible();
  await tapButton(page, SUMMARY_EXIT_NAME);
  if (hasResponses) await tapButton(page, 'Discard session');
  await getButton(page, SUMMARY_EXIT_NAME).waitFor({ state: 'hidden' });
}
