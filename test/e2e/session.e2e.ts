import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { callControl, waitForFinishedClip } from '../../dev/driver/controls';
import {
  endSession,
  listScores,
  recordTake,
  saveSession,
  scoreTrials,
  startLevel,
} from '../../dev/driver/drill';
import { getButton, tapButton, waitForHeading, waitForText } from '../../dev/driver/elements';
import { relaunchApp } from '../../dev/driver/environment';
import { addStudent, openStudent } from '../../dev/driver/navigation';
import { testApp } from './app-fixture';

async function startWordDrill(page: Page): Promise<void> {
  await addStudent(page, { name: 'Ava', audience: 'child', moduleId: 'R' });
  await openStudent(page, 'Ava');
  await startLevel(page, 'wordInitial');
}

/** The draft is written shortly after a tap, and nothing on screen shows that. */
async function waitForDraft(page: Page, trialCount: number): Promise<void> {
  await page.evaluate(async (count) => {
    if (!previewPlatform) throw new Error('previewPlatform is undefined');
    const connection = await previewPlatform.sqlEngine.openDatabase();
    const sql = "SELECT 1 FROM Draft WHERE json_array_length(stateJson, '$.trials') = ?";
    for (let attempt = 0; attempt < 100; attempt += 1) {
      if ((await connection.getAll(sql, [count])).length > 0) return;
      await new Promise((resolve) => setTimeout(resolve, 200));
    }
    throw new Error(`No draft has ${count} trials`);
  }, trialCount);
}

test('a drill records the microphone and plays that take back', () =>
  testApp({ query: { packs: 'R' } }, async ({ page }) => {
    await startWordDrill(page);
    assert.equal(await getButton(page, 'Play back').isDisabled(), true);
    await recordTake(page);
    const takeNames = await page.evaluate(() =>
      previewPlatform?.files.listDirectory('documents/recordings'),
    );
    assert.equal(takeNames?.length, 1);

    await tapButton(page, 'Play back');
    await waitForFinishedClip(page, `/recordings/${takeNames[0]}`);
    const takeUri = (await callControl(page, 'listPlayedClips')).at(-1)?.uri ?? '';
    const peakAmplitude = await page.evaluate(async (uri) => {
      const bytes = await (await fetch(uri)).arrayBuffer();
      const audio = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes);
      return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample), 0);
    }, takeUri);
    assert(peakAmplitude > 0.01, `The take is silent: peak amplitude ${peakAmplitude}`);
  }));

test('a drill recovers 37 trials after a reload', () =>
  testApp({ query: { packs: 'R' } }, async ({ page }) => {
    await startWordDrill(page);
    await scoreTrials(page, listScores({ correct: 30, approx: 4, incorrect: 3 }));
    await waitForDraft(page, 37);
    await relaunchApp(page);

    await waitForHeading(page, 'Unsaved session');
    await waitForText(page, '37 tries recovered');
    await tapButton(page, 'Continue');
    await waitForText(page, '38 of 120');
    await scoreTrials(page, ['correct']);
    await endSession(page);
    await waitForText(page, '31 of 38 correct');
    await saveSession(page);
    await relaunchApp(page);
    assert.match(await getButton(page, /^Ava,/).innerText(), /81\.5%/);
  }));
