import { callControl } from '../../driver/controls';
import { discardSession, endSession, startLevel } from '../../driver/drill';
import { selectOption, waitForText } from '../../driver/elements';
import { goBack, openSetting, openStudent, openTab } from '../../driver/navigation';
import type { SceneGroup } from '../scene';

const STUDENT_NAMES = { R: 'Ava T.', S: 'Mateo R.', L: 'Zoë K.' };

/** The screens whose colors and content differ between the three sounds. */
export const soundScenes: SceneGroup = {
  query: { packs: 'R,S,L', samples: 'caseload' },
  async run({ page, capture }) {
    await callControl(page, 'setPlaybackMode', 'instant');
    await capture('home-all-sounds');
    await openTab(page, 'Students');
    await capture('students-all-sounds');
    await openSetting(page, 'Manage modules');
    await capture('manage-modules');
    await goBack(page);

    for (const moduleId of ['S', 'L'] as const) {
      await openStudent(page, STUDENT_NAMES[moduleId]);
      for (const stepId of ['isolation', 'wordMedial', 'sentence'] as const) {
        await startLevel(page, stepId);
        await capture(`drill-${moduleId}-${stepId.replace('Medial', '')}`);
        await endSession(page);
        await discardSession(page);
      }
      await goBack(page);
    }

    await openStudent(page, STUDENT_NAMES.R);
    await startLevel(page, 'isolation');
    await selectOption(page, /tip/i);
    await waitForText(page, 'Just the sound');
    await capture('drill-R-isolation-tip-up');
  },
};
