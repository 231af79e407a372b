import { callControl } from '../../driver/controls';
import { selectLevel } from '../../driver/drill';
import {
  fillField,
  getButton,
  getDialog,
  getText,
  matchFirstPart,
  selectOption,
  tapButton,
  waitForHeading,
  waitForText,
} from '../../driver/elements';
import { relaunchApp } from '../../driver/environment';
import { closeSheet, goBack, openStudent, openTab } from '../../driver/navigation';
import { captureInfoPage, type SceneContext, type SceneGroup } from '../scene';
import { LONG_NAME, seedStudents } from './students';

const RISING_PERCENTAGES = Array.from({ length: 200 }, (_value, index) =>
  Math.round(45 + index / 8 + ((index * 7) % 9)),
);

async function visitLists(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await capture('home-caseload', { includesEnd: true });
  await seedStudents(page, [
    { name: LONG_NAME, daysSinceLastSession: 30, history: { wordMedial: [74] } },
    { name: 'Theo W.', history: { wordInitial: RISING_PERCENTAGES } },
    { name: 'Mei', audience: 'self', history: { wordInitial: [70, 84] } },
  ]);
  await capture('home-caseload-and-self');
  await openTab(page, 'Students');
  await capture('students', { includesEnd: true });
  await captureInfoPage(context, 'students');
  await fillField(page, 'Search by name', 'Quentin');
  await capture('students-no-match');
  await tapButton(page, 'Show everyone');
  await tapButton(page, 'Add student');
  await fillField(page, 'Name', 'ava t.');
  await capture('form-duplicate-name');
  await goBack(page);
  await tapButton(page, 'Leave');
}

async function visitStudentDetail(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await openStudent(page, 'Ava T.');
  await capture('student', { includesEnd: true });
  await captureInfoPage(context, 'student');
  await tapButton(page, 'Change level');
  await waitForHeading(page, 'Change level');
  await capture('sheet-change-level');
  await tapButton(getDialog(page, 'Change level'), matchFirstPart('Discrimination'));
  await capture('dialog-change-level');
  await tapButton(page, 'Cancel');
  await getButton(page, 'Cancel').waitFor({ state: 'hidden' });
  await closeSheet(page);

  await tapButton(page, 'Start session');
  await waitForText(page, 'Recommended');
  await capture('levels', { includesEnd: true });
  await captureInfoPage(context, 'levels');
  await tapButton(page, matchFirstPart('Phrase'));
  await capture('dialog-go-ahead');
  await tapButton(page, 'Cancel');
  await selectLevel(page, 'wordInitial');
  await capture('sheet-setup', { includesEnd: true });
  await selectOption(page, 'Other');
  await fillField(page, 'Number of tries', '10');
  await capture('sheet-setup-short-cap', { subject: getText(page, 'With fewer than') });
  await fillField(page, 'Number of tries', '0');
  await capture('sheet-setup-invalid-cap', { subject: getText(page, 'Enter a whole number') });
  await selectOption(page, 'No limit');
  await closeSheet(page);
  await goBack(page);
  await goBack(page);

  await openStudent(page, 'Priya N.');
  await capture('student-new');
  await tapButton(page, 'Progress');
  await waitForText(page, 'sessions yet');
  await capture('progress-no-sessions');
}

async function visitProgress(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  async function selectStudent(name: string): Promise<void> {
    await tapButton(page, /sound, change$/);
    await tapButton(page.getByRole('dialog'), name);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await getButton(page, 'Export CSV').waitFor();
  }

  await tapButton(page, /sound, change$/);
  await waitForHeading(page, 'Whose progress');
  await capture('sheet-progress-student');
  await closeSheet(page);
  await selectStudent(LONG_NAME);
  await capture('progress-one-session');
  await tapButton(page, 'Export CSV');
  await waitForHeading(page, 'Export CSV');
  await capture('sheet-export');
  await closeSheet(page);
  await selectStudent('Theo W.');
  await capture('progress-200-sessions');
  await selectStudent('Ava T.');
  await capture('progress', { includesEnd: true });
  await captureInfoPage(context, 'progress');
  await selectOption(page, 'Bombardment');
  await capture('progress-bombardment');

  await tapButton(page, /Word Initial, 84%/);
  await getButton(page, 'Delete session').waitFor();
  await capture('session', { includesEnd: true });
  await captureInfoPage(context, 'session');
  await tapButton(page, 'Delete session');
  await capture('dialog-delete-session');
  await tapButton(page, 'Cancel');
  await goBack(page);
}

async function visitArchive({ page, capture }: SceneContext): Promise<void> {
  await openStudent(page, LONG_NAME);
  await capture('student-long-name');
  await tapButton(page, 'Edit');
  await getButton(page, 'Archive').waitFor();
  await capture('form-edit', { includesEnd: true });
  await tapButton(page, 'Delete');
  await capture('dialog-delete-student');
  await tapButton(page, 'Cancel');
  await callControl(page, 'setTimeoutMode', 'suspended');
  await tapButton(page, 'Archive');
  await waitForText(page, `${LONG_NAME} archived`);
  await capture('flash-success');
  await relaunchApp(page);
  await openTab(page, 'Students');
  await tapButton(page, matchFirstPart('Archived'));
  await capture('archived');
  await tapButton(page, matchFirstPart(LONG_NAME));
  await getButton(page, 'Change level').waitFor();
  await capture('student-archived');
  await goBack(page);
  await tapButton(page, `Restore ${LONG_NAME}`);
  await waitForText(page, `${LONG_NAME} restored`);
  await getText(page, `${LONG_NAME} restored`).waitFor({ state: 'hidden' });
  await capture('archived-empty');
}

export const recordScenes: SceneGroup = {
  query: { packs: 'R', samples: 'caseload' },
  async run(context) {
    await visitLists(context);
    await visitStudentDetail(context);
    await visitProgress(context);
    await visitArchive(context);
  },
};
