import { test } from 'node:test';

import { MODULE_IDS } from '@/domain/steps';

import { speedUpApp } from '../../dev/driver/controls';
import { endSession, saveSession, scoreTrials, startLevel } from '../../dev/driver/drill';
import { waitForText } from '../../dev/driver/elements';
import {
  addStudent,
  downloadModule,
  goBack,
  openStudent,
  selectModule,
} from '../../dev/driver/navigation';
import { assertWordCardMedia, testApp } from './app-fixture';

test('all three modules download and drill', () =>
  testApp({}, async ({ page }) => {
    for (const moduleId of MODULE_IDS) await downloadModule(page, moduleId);
    await selectModule(page, 'R');
    await speedUpApp(page);

    for (const moduleId of MODULE_IDS) {
      const name = `Student ${moduleId}`;
      await addStudent(page, { name, audience: 'child', moduleId });
      await openStudent(page, name);
      await startLevel(page, 'wordFinal');
      await assertWordCardMedia(page, moduleId);
      await scoreTrials(page, ['correct', 'incorrect']);
      await endSession(page);
      await waitForText(page, `${moduleId} · Word Final`);
      await waitForText(page, '1 of 2 correct');
      await saveSession(page);
      await goBack(page);
    }
  }));
