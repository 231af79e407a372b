import { callControl } from '../../driver/controls';
import {
  answerDiscrimination,
  discardSession,
  endSession,
  listScores,
  saveSession,
  scoreTrials,
  startLevel,
} from '../../driver/drill';
import { getButton, getText, tapButton, waitForHeading, waitForText } from '../../driver/elements';
import { relaunchApp } from '../../driver/environment';
import { goBack, openStudent } from '../../driver/navigation';
import { captureInfoPage, type SceneContext, type SceneGroup } from '../scene';
import { LONG_NAME, seedStudents } from './students';

const FULL_DISK_FAULT = {
  sql: { pattern: 'INTO (Session|Draft)', effect: { errorMessage: 'database or disk is full' } },
};

async function visitChildSummaries(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await openStudent(page, 'Ava T.');
  await startLevel(page, 'wordInitial');
  await endSession(page);
  await capture('summary-empty');
  await discardSession(page);

  await startLevel(page, 'wordInitial');
  await scoreTrials(page, listScores({ correct: 3, incorrect: 1 }));
  await endSession(page);
  await capture('summary-restarts-count', { subject: getText(page, 'restarts the count') });
  await tapButton(page, 'Discard');
  await capture('dialog-discard');
  await tapButton(page, 'Keep it');
  await discardSession(page);

  await startLevel(page, 'wordInitial', '20');
  await scoreTrials(page, listScores({ correct: 17, approx: 2, incorrect: 1 }));
  await waitForHeading(page, 'Advance to Word Medial');
  await capture('summary-advance', { includesEnd: true });
  await captureInfoPage(context, 'summary');
  await callControl(page, 'setFaults', FULL_DISK_FAULT);
  await tapButton(page, 'Save');
  await getButton(page, 'Retry').waitFor();
  await capture('summary-save-failed');
  await callControl(page, 'setFaults', {});

  await relaunchApp(page);
  await waitForHeading(page, 'Unsaved session');
  await capture('draft-recovery', { includesEnd: true });
  await captureInfoPage(context, 'draft-recovery');
  await saveSession(page);
}

async function visitListeningSummaries({ page, capture }: SceneContext): Promise<void> {
  await callControl(page, 'setTimeoutMode', 'fast');
  await openStudent(page, LONG_NAME);
  await startLevel(page, 'bombard', '20');
  await waitForHeading(page, 'Advance to Discrimination');
  await capture('summary-bombardment');
  await discardSession(page);
  await startLevel(page, 'discrim', '20');
  await answerDiscrimination(page, 'R', listScores({ correct: 17, incorrect: 3 }));
  await waitForHeading(page, 'Stay at Discrimination');
  await capture('summary-stay-discrimination', { includesEnd: true });
  await discardSession(page);
  await callControl(page, 'setTimeoutMode', 'real');
  await goBack(page);
}

async function visitStepBack({ page, capture }: SceneContext): Promise<void> {
  await openStudent(page, 'Jonah B.');
  await startLevel(page, 'isolation');
  await scoreTrials(page, listScores({ correct: 1, incorrect: 2 }));
  await endSession(page);
  await capture('summary-step-back', { subject: getButton(page, 'Save and step back') });
  await tapButton(page, 'Save and step back');
  await capture('dialog-step-back');
  await tapButton(page, 'Cancel');
  await discardSession(page);
  await goBack(page);
}

async function visitCompletion({ page, capture }: SceneContext): Promise<void> {
  await openStudent(page, 'Daniel O.');
  await startLevel(page, 'sentence', '20');
  await scoreTrials(page, listScores({ correct: 19, approx: 1 }));
  await waitForHeading(page, 'Program complete');
  await capture('summary-program-complete', { includesEnd: true });
  await saveSession(page);
  await capture('student-program-complete');
  await tapButton(page, 'Start session');
  await waitForText(page, 'Program complete.');
  await capture('levels-program-complete');
  await goBack(page);

  await startLevel(page, 'sentence');
  await callControl(page, 'setFaults', FULL_DISK_FAULT);
  await callControl(page, 'setTimeoutMode', 'suspended');
  await scoreTrials(page, ['correct']);
  await waitForText(page, 'may be full');
  await capture('drill-draft-failed');
}

export const summaryScenes: SceneGroup = {
  query: { packs: 'R' },
  async run(context) {
    const { page } = context;
    await seedStudents(page, [
      { name: 'Ava T.', history: { isolation: [85, 90], wordInitial: [84] } },
      { name: LONG_NAME },
      { name: 'Jonah B.', history: { discrim: [80, 85], isolation: [40] } },
      { name: 'Daniel O.', audience: 'adult', history: { phrase: [84, 90], sentence: [88] } },
    ]);
    await callControl(page, 'setPlaybackMode', 'instant');
    await visitChildSummaries(context);
    await callControl(page, 'setPlaybackMode', 'instant');
    await visitListeningSummaries(context);
    await visitStepBack(context);
    await visitCompletion(context);
  },
};
