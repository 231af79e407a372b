import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tapButton, waitForHeading, waitForText } from '../../dev/driver/elements';
import {
  downloadModule,
  goBack,
  openSetting,
  openTab,
  pickFile,
  selectModule,
  shareFile,
} from '../../dev/driver/navigation';
import { SAMPLE_CASELOAD } from '../../dev/sample-students';
import { testApp } from './app-fixture';

const EXPORT_BUTTON_NAME = /^Export all sessions/;

test('back up, erase, download and restore gives the same CSV', () =>
  testApp({ query: { packs: 'R', samples: 'caseload' } }, async ({ page }) => {
    await openTab(page, 'Settings');
    const originalCsv = (await shareFile(page, EXPORT_BUTTON_NAME)).toString();
    const sessionCount = SAMPLE_CASELOAD.flatMap(({ history }) =>
      Object.values(history).flat(),
    ).length;
    assert.equal(originalCsv.trim().split('\n').length, 1 + sessionCount);

    await openSetting(page, 'Erase all data');
    const backup = await shareFile(page, 'Back up');
    await tapButton(page, 'Erase everything');
    await tapButton(page, 'Erase for good');
    await downloadModule(page, 'R');
    await selectModule(page, 'R');
    await waitForHeading(page, 'Who is practicing?');

    await openSetting(page, 'Back up and restore');
    await pickFile(page, 'Restore', backup);
    await waitForText(page, `has ${SAMPLE_CASELOAD.length} profiles and ${sessionCount} sessions`);
    await tapButton(page, 'Replace and restore');
    await waitForText(page, 'Backup restored');
    await goBack(page);

    assert.equal((await shareFile(page, EXPORT_BUTTON_NAME)).toString(), originalCsv);
  }));
