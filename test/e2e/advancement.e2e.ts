import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Page } from 'playwright-core';

import { getNextStepId, STEP_IDS, STEPS, type StepId } from '@/domain/steps';

import { speedUpApp } from '../../dev/driver/controls';
import {
  answerDiscrimination,
  listScores,
  saveSession,
  scoreTrials,
  startSession,
} from '../../dev/driver/drill';
import {
  getButton,
  getText,
  tapButton,
  waitForHeading,
  waitForText,
} from '../../dev/driver/elements';
import { addStudent, openStudent, openTab } from '../../dev/driver/navigation';
import { testApp } from './app-fixture';

/** Exactly the default threshold of 80%. */
const QUALIFYING_SCORES = listScores({ incorrect: 4, correct: 16 });

async function completeTrials(page: Page, stepId: StepId): Promise<void> {
  if (stepId === 'discrim') await answerDiscrimination(page, 'R', QUALIFYING_SCORES);
  else if (stepId !== 'bombard') await scoreTrials(page, QUALIFYING_SCORES);
}

/** Takes the recommended level each time, through the button named `startButtonName`. */
async function completeProgram(page: Page, startButtonName: string): Promise<void> {
  await speedUpApp(page);
  for (const stepId of STEP_IDS) {
    const { label } = STEPS[stepId];
    const nextStepId = getNextStepId(stepId);
    const finalAdvice = nextStepId ? `Advance to ${STEPS[nextStepId].label}` : 'Program complete';
    const adviceTitles = stepId === 'bombard' ? [finalAdvice] : [`Stay at ${label}`, finalAdvice];
    for (const adviceTitle of adviceTitles) {
      await waitForText(page, label);
      await tapButton(page, startButtonName);
      await waitForHeading(page, label);
      await startSession(page, '20');
      await completeTrials(page, stepId);
      await waitForHeading(page, adviceTitle);
      await saveSession(page);
    }
  }
}

describe('all eight steps', { concurrency: true }, () => {
  test('a child reaches "Program complete"', () =>
    testApp({ query: { packs: 'R' } }, async ({ page }) => {
      await addStudent(page, { name: 'Ava', audience: 'child', moduleId: 'R' });
      await completeProgram(page, 'Start a session with Ava');

      await openStudent(page, 'Ava');
      await waitForHeading(page, 'Program complete');
      assert.equal(await getText(page, /\d+ sessions · /).innerText(), '15 sessions · 280 tries');
    }));

  test('an adult alone reaches "Program complete"', () =>
    testApp({ query: { packs: 'R' } }, async ({ page }) => {
      await addStudent(page, { name: 'Mei', audience: 'self', moduleId: 'R' });
      await openTab(page, 'Home');
      await completeProgram(page, 'Continue my practice');

      await getButton(page, 'My levels: Program complete').click();
      assert.equal(await getText(page, /\d+ tries/).innerText(), '15 sessions · 280 tries');
    }));
});
