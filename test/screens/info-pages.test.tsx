import { screen } from '@testing-library/react-native';

import { getInfoPage, type InfoPageId } from '@/constants/info';

import { killAndRelaunchApp, launchApp } from '../support/app-driver';
import { createEmptyDevice } from '../support/device-setup';
import { endSession, launchDrill, launchWithStudent, STUDENT_ROW } from '../support/drill-actions';
import { getHeading, openTab, press } from '../support/user-actions';

describe('the "i" button', () => {
  /** Opens the page of the current screen, checks it and closes it. */
  async function expectInfoPage(pageId: InfoPageId): Promise<void> {
    const { title, intro } = getInfoPage(pageId, { moduleId: 'R', audience: 'child' });
    await press('Information');
    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(intro)).toBeOnTheScreen();
    await press('Close');
  }

  test.each([
    { tab: 'Home', buttons: [], pageId: 'home' },
    { tab: 'Home', buttons: ['Quick practice'], pageId: 'levelPicker' },
    { tab: 'Students', buttons: [], pageId: 'students' },
    { tab: 'Students', buttons: ['Add student'], pageId: 'studentForm' },
    { tab: 'Students', buttons: [STUDENT_ROW], pageId: 'studentDetail' },
    { tab: 'Students', buttons: [STUDENT_ROW, 'Edit', 'Archive', /^Archived/], pageId: 'students' },
    { tab: 'Progress', buttons: [], pageId: 'progress' },
    { tab: 'Progress', buttons: [/^Mar 10, Word/], pageId: 'sessionDetail' },
    { tab: 'Settings', buttons: [], pageId: 'settings' },
    { tab: 'Settings', buttons: [/^Manage modules/], pageId: 'modules' },
    { tab: 'Settings', buttons: ['Back up and restore'], pageId: 'backup' },
    { tab: 'Settings', buttons: ['Erase all data'], pageId: 'erase' },
    { tab: 'Settings', buttons: ['Error log'], pageId: 'errorLog' },
    { tab: 'Settings', buttons: ['About and credits'], pageId: 'about' },
  ] as const)('opens $pageId from $tab $buttons', async ({ tab, buttons, pageId }) => {
    await launchWithStudent({ correctCounts: [10] });
    await openTab(tab);
    await press(...buttons);
    await expectInfoPage(pageId);
  });

  test.each([
    { stepId: 'bombard', pageId: 'bombard' },
    { stepId: 'isolation', pageId: 'isolation' },
    { stepId: 'wordMedial', pageId: 'word' },
    { stepId: 'phrase', pageId: 'phrase' },
    { stepId: 'sentence', pageId: 'sentence' },
  ] as const)('opens $pageId from the $stepId drill', async ({ stepId, pageId }) => {
    await launchDrill({ stepId });
    await expectInfoPage(pageId);
  });

  test('opens the pages of the summary and of draft recovery', async () => {
    await launchDrill();
    await press('Correct');
    await endSession();
    await expectInfoPage('summary');
    await killAndRelaunchApp();
    await expectInfoPage('draftRecovery');
  });

  test('opens the page of Module Select', async () => {
    await launchApp(await createEmptyDevice());
    await expectInfoPage('modules');
  });

  test('a page links to the overview of the program', async () => {
    await launchWithStudent();
    await press('Information', 'How the program works');
    expect(getHeading('The program')).toBeOnTheScreen();
  });
});
