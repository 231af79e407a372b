import { callControl } from '../../driver/controls';
import { getButton, getText, tapButton, waitForHeading, waitForText } from '../../driver/elements';
import { relaunchApp } from '../../driver/environment';
import { goBack, openSetting, openTab, pickFile, shareFile } from '../../driver/navigation';
import { captureInfoPage, type SceneContext, type SceneGroup } from '../scene';
import { seedStudents } from './students';

const READ_ERROR = { errorMessage: 'disk I/O error' };

async function visitHelp(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await openTab(page, 'Settings');
  await capture('settings', { includesEnd: true });
  await captureInfoPage(context, 'settings');
  await openSetting(page, 'How the program works');
  await capture('info-program', { includesEnd: true });
  await tapButton(page, 'Close');
  await openSetting(page, 'About and credits');
  await capture('about', { includesEnd: true });
  await captureInfoPage(context, 'about');
  await goBack(page);
  await openSetting(page, 'Error log');
  await waitForHeading(page, 'No errors');
  await capture('error-log-empty');
  await captureInfoPage(context, 'error-log');
  await goBack(page);
}

async function visitModules({ page, capture }: SceneContext): Promise<void> {
  await callControl(page, 'setFaults', { packs: { R: 'newerVersion' } });
  await openSetting(page, 'Manage modules');
  await getButton(page, 'Update the R sound').waitFor();
  await capture('manage-modules-update');
  await callControl(page, 'setFaults', { packs: { R: 'offline' } });
  await tapButton(page, 'Update the R sound');
  await waitForText(page, 'Download failed');
  await capture('manage-modules-update-failed');
  await tapButton(page, 'Remove the R sound');
  await capture('dialog-remove-module');
  await tapButton(page, 'Cancel');
  await goBack(page);
}

async function visitBackup(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await openSetting(page, 'Back up and restore');
  await capture('backup', { includesEnd: true });
  await captureInfoPage(context, 'backup');
  await pickFile(page, 'Restore', await shareFile(page, 'Back up'));
  await waitForHeading(page, 'Restore this backup?');
  await capture('dialog-restore');
  await tapButton(page, 'Cancel');
  await pickFile(page, 'Restore', Buffer.from('This is a text file.'));
  await capture('backup-refused', { subject: getText(page, 'Nothing was changed') });
  await goBack(page);

  await openSetting(page, 'Erase all data');
  await capture('erase', { includesEnd: true });
  await captureInfoPage(context, 'erase');
  await tapButton(page, 'Erase everything');
  await capture('dialog-erase');
  await tapButton(page, 'Cancel');
  await goBack(page);
}

async function visitQueryStates({ page, capture }: SceneContext): Promise<void> {
  const pattern = 'FROM Session WHERE studentId = \\? AND moduleId|SELECT Student\\.\\*';
  await callControl(page, 'setFaults', { sql: { pattern, effect: 'pending' } });
  await openTab(page, 'Progress');
  await capture('progress-loading');
  await openTab(page, 'Students');
  await tapButton(page, /^Ava T\.,/);
  await capture('student-loading');
  await callControl(page, 'setFaults', { sql: { pattern, effect: READ_ERROR } });
  await waitForHeading(page, 'This didn’t load');
  await capture('student-error');
  await goBack(page);
  await openTab(page, 'Progress');
  await waitForHeading(page, 'This didn’t load');
  await capture('progress-error');

  await callControl(page, 'setFaults', { sql: { pattern: 'lastSessionJson', effect: READ_ERROR } });
  await relaunchApp(page);
  await waitForHeading(page, 'This didn’t load');
  await capture('home-error');
  await openTab(page, 'Students');
  await waitForHeading(page, 'This didn’t load');
  await capture('students-error');
  await openSetting(page, 'Error log');
  await getButton(page, 'Share').waitFor();
  await capture('error-log');
  await goBack(page);
}

async function visitFailures({ page, capture }: SceneContext): Promise<void> {
  async function relaunchWithError(errorMessage: string): Promise<void> {
    await callControl(page, 'setFaults', {
      sql: { pattern: 'quick_check', effect: { errorMessage } },
    });
    await relaunchApp(page);
  }

  await callControl(page, 'setFaults', {
    sql: { pattern: 'FROM ErrorLogEntry ORDER', effect: 'invalidRows' },
  });
  await openSetting(page, 'Error log');
  await waitForHeading(page, 'Something went wrong');
  await capture('failure-crash');
  await relaunchWithError(READ_ERROR.errorMessage);
  await capture('failure-unavailable');
  await relaunchWithError('database disk image is malformed');
  await capture('failure-corrupt', { includesEnd: true });
  await tapButton(page, 'Start over with no records');
  await capture('dialog-start-over');
}

export const settingsScenes: SceneGroup = {
  query: { packs: 'R' },
  async run(context) {
    await seedStudents(context.page, [{ name: 'Ava T.', history: { wordInitial: [70, 84] } }]);
    await visitHelp(context);
    await visitModules(context);
    await visitBackup(context);
    await visitQueryStates(context);
    await visitFailures(context);
  },
};
