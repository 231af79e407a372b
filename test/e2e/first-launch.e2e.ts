import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  endSession,
  listScores,
  saveSession,
  scoreTrials,
  startLevel,
  startSession,
} from '../../dev/driver/drill';
import { getButton, tapButton, waitForHeading, waitForText } from '../../dev/driver/elements';
import { relaunchApp } from '../../dev/driver/environment';
import { addStudent, downloadModule, openStudent, selectModule } from '../../dev/driver/navigation';
import { assertWordCardMedia, testApp } from './app-fixture';

// The only test with animations and with audio at its normal speed.
test('first launch leads to Word Medial, which then drills without the pack server', () =>
  testApp({ contextOptions: { reducedMotion: 'no-preference' } }, async (app) => {
    const { page } = app;
    await downloadModule(page, 'R');
    await selectModule(page, 'R');
    await addStudent(page, { name: 'Ava', audience: 'child', moduleId: 'R' });
    await openStudent(page, 'Ava');

    await startLevel(page, 'wordInitial');
    await assertWordCardMedia(page, 'R');
    await scoreTrials(page, listScores({ correct: 21, approx: 2, incorrect: 2 }));
    await endSession(page);
    await waitForText(page, '21 of 25 today. One more session at 80% moves Ava to Word Medial.');
    await saveSession(page);

    await startLevel(page, 'wordInitial');
    await waitForText(page, '26 of 120');
    await scoreTrials(page, listScores({ correct: 22, incorrect: 3 }));
    await endSession(page);
    await waitForHeading(page, 'Advance to Word Medial');
    await saveSession(page);
    await waitForHeading(page, 'Word Medial');

    await tapButton(page, 'Progress');
    await getButton(page, /Word Initial, 84% \(21 of 25\)$/).waitFor();
    await getButton(page, /Word Initial, 88% \(22 of 25\)$/).waitFor();

    await app.stopPackServer();
    await relaunchApp(page);
    await tapButton(page, 'Start a session with Ava');
    await waitForHeading(page, 'Word Medial');
    await startSession(page);
    await assertWordCardMedia(page, 'R');
    const firstWord = await page.getByTestId('stimulus-text').innerText();
    await scoreTrials(page, ['correct']);
    await waitForText(page, '2 of 120');
    assert.notEqual(await page.getByTestId('stimulus-text').innerText(), firstWord);
    await assertWordCardMedia(page, 'R');
  }));
