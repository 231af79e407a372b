import { callControl } from '../../driver/controls';
import { endSession, listScores, scoreTrials, selectLevel, startSession } from '../../driver/drill';
import {
  fillField,
  getButton,
  getText,
  selectOption,
  tapButton,
  waitForHeading,
  waitForText,
} from '../../driver/elements';
import { INSTALL_TIMEOUT_MS, relaunchApp } from '../../driver/environment';
import {
  closeSheet,
  goBack,
  openTab,
  selectModule,
  waitForInstalledModule,
} from '../../driver/navigation';
import type { Faults } from '../../driver/web/faults';
import { captureInfoPage, type SceneContext, type SceneGroup } from '../scene';
import { LONG_NAME } from './students';

async function visitModuleSelect(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  async function relaunchWithFaults(packs: Faults['packs']): Promise<void> {
    await callControl(page, 'setFaults', { packs });
    await relaunchApp(page);
    await callControl(page, 'setTimeoutMode', 'suspended');
  }

  await waitForText(page, /\d MB/);
  await capture('modules', { includesEnd: true });
  await captureInfoPage(context, 'modules');
  await tapButton(page, 'Settings');
  await capture('settings-no-pack');

  await relaunchWithFaults({ R: 'stalledManifest', S: 'stalledManifest', L: 'stalledManifest' });
  await capture('modules-loading');
  await relaunchWithFaults({ R: 'offline', S: 'offline', L: 'offline' });
  await capture('modules-offline', { subject: getText(page, 'Download failed') });
  await relaunchWithFaults({ R: 'newerFormat' });
  await capture('modules-locked', { subject: getText(page, 'needs a newer') });

  await relaunchWithFaults({ R: 'stalledMedia' });
  await tapButton(page, 'Download the R sound');
  await getText(page, /^[3-9]\d%$/).waitFor({ timeout: INSTALL_TIMEOUT_MS });
  await capture('modules-downloading', { subject: page.getByRole('progressbar') });
  await callControl(page, 'setFaults', {});
  await callControl(page, 'setTimeoutMode', 'real');
  await waitForInstalledModule(page, 'R');
  await capture('modules-ready');
  await selectModule(page, 'R');
}

async function visitEmptyTabs(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await waitForHeading(page, 'Welcome');
  await capture('home-empty', { includesEnd: true });
  await captureInfoPage(context, 'home');
  await tapButton(page, 'Active sound, change');
  await waitForHeading(page, 'Choose a sound');
  await capture('sheet-sound');
  await closeSheet(page);
  await openTab(page, 'Students');
  await capture('students-empty');
  await openTab(page, 'Progress');
  await capture('progress-empty');
  await openTab(page, 'Home');
}

async function visitQuickPractice({ page, capture }: SceneContext): Promise<void> {
  await callControl(page, 'setPlaybackMode', 'instant');
  await tapButton(page, 'Quick practice');
  await capture('levels-quick');
  await selectLevel(page, 'wordFinal');
  await capture('sheet-setup-quick', { includesEnd: true });
  await startSession(page);
  await scoreTrials(page, listScores({ correct: 4, approx: 1 }));
  await capture('drill-quick-word');
  await endSession(page);
  await capture('summary-quick');
  await tapButton(page, 'Done');
}

async function visitStudentForm(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await tapButton(page, 'Add your first student');
  await capture('form-new', { includesEnd: true });
  await captureInfoPage(context, 'form');
  await tapButton(page, 'Save');
  await capture('form-name-missing');
  await fillField(page, 'Name', `${LONG_NAME} Jr.`);
  await capture('form-name-too-long');
  await goBack(page);
  await capture('dialog-leave-form');
  await tapButton(page, 'Keep editing');
  await fillField(page, 'Name', 'Mei');
  await selectOption(page, 'Myself');
  await capture('form-self');
  await tapButton(page, 'Save');
  await getButton(page, 'Continue my practice').waitFor();
  await capture('home-self-new', { includesEnd: true });
  await tapButton(page, 'My levels');
  await selectOption(page, 'S sound');
  await waitForText(page, 'Download to start');
  await capture('student-sound-missing');
}

export const firstLaunchScenes: SceneGroup = {
  async run(context) {
    await visitModuleSelect(context);
    await visitEmptyTabs(context);
    await visitQuickPractice(context);
    await visitStudentForm(context);
  },
};
