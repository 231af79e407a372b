import { screen } from '@testing-library/react-native';

import { MOUTH_SHAPES } from '@/constants/mouth-shapes';
import { PLACEMENTS } from '@/constants/placement';

import { advanceTime, listLoggedStimulusIds, performAction, skipTime } from '../support/app-driver';
import { deletePackFile } from '../support/device-setup';
import {
  endSession,
  finishClip,
  getCardText,
  getPlayingClip,
  getRunningCount,
  launchDrill,
  launchSetupSheet,
  recordTake,
  type LaunchOptions,
} from '../support/drill-actions';
import {
  getButton,
  getHeading,
  openTab,
  press,
  queryButton,
  selectOption,
  toggleSwitch,
} from '../support/user-actions';

const NO_PROMPTS = { settings: { voicePrompts: false } };
const NO_AUDIO_TEXT = 'No audio for this one';
const PRODUCTION_LEVELS = [
  { stepId: 'isolation', clip: 'word/R.mp3' },
  { stepId: 'wordInitial', clip: 'word/rabbit.mp3' },
  { stepId: 'phrase', clip: 'phrase/rabbit.mp3' },
  { stepId: 'sentence', clip: 'sentence/rabbit.mp3' },
] as const;

async function launchDrillWithoutClip(clip: string, options: LaunchOptions) {
  const device = await launchSetupSheet(options);
  await deletePackFile(device, `audio/${clip}`);
  device.playback.mode = 'manual';
  await press('Start');
  return device;
}

describe('voice prompts', () => {
  test('on: an instruction opens the session, and the model plays with each card', async () => {
    const device = await launchDrill();
    expect(getPlayingClip(device)).toBe('prompts/wordIntro.mp3');
    await finishClip(device);
    expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
    await press('Correct');
    expect(getPlayingClip(device)).toBe('word/rain.mp3');
  });

  test('off: the model plays only on a tap', async () => {
    const device = await launchDrill(NO_PROMPTS);
    await press('Correct');
    expect(device.playback.playedClips).toEqual([]);
    await press('Listen');
    expect(getPlayingClip(device)).toBe('word/rain.mp3');
  });

  test('the volume scales pack audio and not a take', async () => {
    const device = await launchDrill({ settings: { promptVolume: 0.4 } });
    await finishClip(device);
    await recordTake();
    await press('Play back');
    expect(device.playback.playedClips.map(({ volume }) => volume)).toEqual([0.4, 0.4, 1]);
  });

  test.each([
    { stepId: 'bombard', warningCount: 1 },
    { stepId: 'discrim', warningCount: 1 },
    { stepId: 'wordInitial', warningCount: 0 },
  ] as const)('at zero volume $stepId shows $warningCount warnings', async (row) => {
    await launchSetupSheet({ stepId: row.stepId, settings: { promptVolume: 0 } });
    expect(screen.queryAllByText(/volume is at zero/)).toHaveLength(row.warningCount);
  });
});

test('Chorus plays the model, pauses with its cue and plays it again, as one trial', async () => {
  const device = await launchDrill(NO_PROMPTS);
  await toggleSwitch('Chorus');
  await press('Correct');
  expect(getPlayingClip(device)).toBe('word/rain.mp3');
  await finishClip(device);
  expect(getPlayingClip(device)).toBeNull();
  expect(screen.getByText('Say it together')).toBeOnTheScreen();
  await skipTime(1000);
  expect(getPlayingClip(device)).toBe('word/rain.mp3');
  await finishClip(device);
  expect(screen.queryByText('Say it together')).toBeNull();
  expect(screen.getByText('2 of 120')).toBeOnTheScreen();
});

describe('failed and interrupted audio', () => {
  test.each(PRODUCTION_LEVELS)(
    '$stepId shows the text, logs the stimulus and accepts a score',
    async ({ stepId, clip }) => {
      await finishClip(await launchDrillWithoutClip(clip, { stepId }));
      expect(screen.getByText(NO_AUDIO_TEXT)).toBeOnTheScreen();
      expect(await listLoggedStimulusIds()).toEqual([`R-${stepId}-0`]);
      await press('Correct');
      expect(getRunningCount()).toHaveAccessibleName('1 correct, 0 almost, 0 incorrect');
    },
  );

  test('the failure notice clears once the same clip plays', async () => {
    const device = await launchDrill({ stepId: 'isolation', ...NO_PROMPTS });
    jest.spyOn(device.playback, 'play').mockRejectedValueOnce(new Error('Playback stalled'));
    await press('Listen');
    expect(screen.getByText(NO_AUDIO_TEXT)).toBeOnTheScreen();
    await press('Listen');
    await finishClip(device);
    expect(screen.queryByText(NO_AUDIO_TEXT)).toBeNull();
  });

  test('a failed instruction is followed by the model', async () => {
    const device = await launchDrillWithoutClip('prompts/wordIntro.mp3', {});
    expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
  });

  test.each([
    { stepId: 'bombard', stimulusId: 'R-bombard-0', counter: '0 words heard' },
    { stepId: 'discrim', stimulusId: 'R-discrim-0-child', counter: '0 answered' },
  ] as const)('$stepId logs the clip and moves on without counting it', async (row) => {
    const { stepId, stimulusId, counter } = row;
    const device = await launchDrillWithoutClip('word/rabbit.mp3', { stepId, ...NO_PROMPTS });
    expect(await listLoggedStimulusIds()).toEqual([stimulusId]);
    await skipTime(1000);
    expect(getPlayingClip(device)).not.toBeNull();
    expect(screen.getByText(counter)).toBeOnTheScreen();
  });

  test.each([
    { stepId: 'bombard', clip: 'word/rabbit.mp3' },
    { stepId: 'discrim', clip: 'word/rabbit.mp3' },
    ...PRODUCTION_LEVELS,
  ] as const)('an interruption pauses $stepId, and Resume replays the clip', async (row) => {
    const device = await launchDrill({ stepId: row.stepId });
    await finishClip(device);
    await performAction(() => device.playback.interruptClip());
    await press('Resume');
    expect(getPlayingClip(device)).toBe(row.clip);
  });

  test('the error log lists the stimulus of a failed clip', async () => {
    await finishClip(await launchDrillWithoutClip('word/rabbit.mp3', {}));
    await endSession();
    await press('Discard');
    await openTab('Settings');
    await press('Error log');
    expect(screen.getByText('R-wordInitial-0')).toBeOnTheScreen();
    await press('Clear');
    expect(getHeading('No errors')).toBeOnTheScreen();
  });
});

describe('Bombardment', () => {
  const BOMBARDMENT = { stepId: 'bombard', ...NO_PROMPTS } as const;

  test('suggests a cap of 40 words', async () => {
    await launchSetupSheet(BOMBARDMENT);
    expect(screen.getByRole('radio', { name: '40' })).toBeChecked();
  });

  test('counts a word when its audio ends, and can be saved after one', async () => {
    const device = await launchDrill(BOMBARDMENT);
    expect(screen.getByText('0 words heard')).toBeOnTheScreen();
    await finishClip(device);
    await press('Finish');
    expect(getHeading('Ava heard 1 word')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
    await press('Save');
    expect(getButton(/^Ava T\., R.*1 word heard/)).toBeOnTheScreen();
  });

  test('Discard names the words heard, since nothing was tried', async () => {
    await finishClip(await launchDrill(BOMBARDMENT));
    await press('Finish', 'Discard');
    expect(screen.getByText('1 word will not be saved.')).toBeOnTheScreen();
  });

  test('leaves a second plus the auto-advance delay between words', async () => {
    const settings = { voicePrompts: false, autoAdvanceMs: 500 };
    const device = await launchDrill({ stepId: 'bombard', settings });
    await finishClip(device);
    await skipTime(1499);
    expect(getPlayingClip(device)).toBeNull();
    await skipTime(1);
    expect(getPlayingClip(device)).toBe('word/carrot.mp3');
  });

  test('0.75× applies from the next word', async () => {
    const device = await launchDrill(BOMBARDMENT);
    await selectOption('0.75×');
    await finishClip(device);
    await skipTime(1000);
    expect(device.playback.playedClips.map(({ rate }) => rate)).toEqual([1, 0.75]);
  });

  test('pause stops the word uncounted and the timer, and play repeats the word', async () => {
    const device = await launchDrill(BOMBARDMENT);
    await press('Pause the words');
    await skipTime(10_000);
    expect(getPlayingClip(device)).toBeNull();
    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
    await press('Play the words');
    expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
    expect(screen.getByText('0 words heard')).toBeOnTheScreen();
  });

  test('20 words heard advance to Discrimination', async () => {
    await launchSetupSheet(BOMBARDMENT);
    await selectOption('20');
    await press('Start');
    await advanceTime(60_000, 1000);
    expect(getHeading('Advance to Discrimination')).toBeOnTheScreen();
  });
});

describe('Discrimination', () => {
  const DISCRIMINATION = { stepId: 'discrim', ...NO_PROMPTS } as const;

  test('enables its buttons when the clip ends, allows replay, and has no Undo or Skip', async () => {
    const device = await launchDrill(DISCRIMINATION);
    expect(getButton('Correct')).toBeDisabled();
    expect(getButton('Not correct')).toBeDisabled();
    await finishClip(device);
    await press('Listen again');
    expect(getPlayingClip(device)).toBe('word/rabbit.mp3');
    expect(getButton('Not correct')).toBeEnabled();
    expect(queryButton(/^(Undo|Skip)$/)).toBeNull();
  });

  test('a right answer gets its feedback, and the error version has the same card', async () => {
    const device = await launchDrill(DISCRIMINATION);
    const { source } = screen.getByTestId('stimulus-picture').props;
    await finishClip(device);
    await press('Correct');
    expect(screen.getByText('You heard it!')).toBeOnTheScreen();
    await skipTime(1000);
    expect(getPlayingClip(device)).toBe('error-child/rabbit.mp3');
    expect(getCardText()).toHaveTextContent('rabbit');
    expect(screen.getByTestId('stimulus-picture')).toHaveProp('source', source);
  });

  test('a wrong answer plays both versions in turn before the next trial', async () => {
    const device = await launchDrill(DISCRIMINATION);
    await finishClip(device);
    await press('Not correct');
    for (const clip of ['error-child/rabbit.mp3', 'word/rabbit.mp3']) {
      await skipTime(5000);
      expect(screen.getByText('Listen to both ways')).toBeOnTheScreen();
      expect(getPlayingClip(device)).toBe(clip);
      await finishClip(device);
    }
    await skipTime(1000);
    expect(screen.getByText('Was it said the right way?')).toBeOnTheScreen();
  });

  test('scores each answer against the key', async () => {
    const device = await launchDrill(DISCRIMINATION);
    for (const answer of ['Correct', 'Not correct', 'Not correct']) {
      await finishClip(device);
      await press(answer);
      await skipTime(1000);
    }
    await endSession();
    expect(screen.getByText('2 of 3 correct')).toBeOnTheScreen();
  });
});

describe('Isolation', () => {
  test('suggests a cap of 20 and repeats the one sound with the recording controls', async () => {
    await launchSetupSheet({ stepId: 'isolation' });
    expect(screen.getByRole('radio', { name: '20' })).toBeChecked();
    await press('Start', 'Correct');
    expect(screen.getByText('Try 2')).toBeOnTheScreen();
    expect(getCardText()).toHaveTextContent('R');
    expect(getButton('Record')).toBeEnabled();
  });

  test('has a diagram and tips for each of the two R tongue shapes', async () => {
    await launchDrill({ stepId: 'isolation' });
    expect(PLACEMENTS.R.variants).toHaveLength(2);
    for (const { name, shapeId, tips } of PLACEMENTS.R.variants) {
      await selectOption(name);
      expect(
        screen.getByRole('img', { name: MOUTH_SHAPES[shapeId].description }),
      ).toBeOnTheScreen();
      expect(screen.getByText(tips[0])).toBeOnTheScreen();
    }
  });
});
