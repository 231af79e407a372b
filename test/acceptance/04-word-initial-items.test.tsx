import { fireEvent, screen } from '@testing-library/react-native';

import { type Stimulus } from '@/domain/pack';
import { getStepId } from '@/domain/steps';

import { readModuleContent } from '../../tools/content/module-content';
import { createStimuli } from '../../tools/packs/stimuli';
import { performAction } from '../support/app-driver';
import { getCardText, launchSetupSheet } from '../support/drill-actions';
import { getButton, press } from '../support/user-actions';

const WORD_COUNT = 120;

/** Takes Word Initial from content/R. The media files are the fixture's, so no build is required. */
function insertRealWords(fixtureStimuli: Stimulus[]): Stimulus[] {
  const isWordInitial = (stimulus: Stimulus) => getStepId(stimulus) === 'wordInitial';
  const [{ imagePath, audioPath }] = fixtureStimuli;
  const realWords = createStimuli(readModuleContent('R'), 'noto:rabbit')
    .filter(isWordInitial)
    .map((stimulus) => ({ ...stimulus, imagePath, audioPath }));
  return [...fixtureStimuli.filter((stimulus) => !isWordInitial(stimulus)), ...realWords];
}

test('Word Initial of the real R content has 120 different words that start with R', async () => {
  await launchSetupSheet({ packOverrides: { editStimuli: insertRealWords } });
  expect(screen.getByText(`Starts at word 1 of ${WORD_COUNT}`)).toBeOnTheScreen();
  await press('Start');
  expect(screen.getByText(`1 of ${WORD_COUNT}`)).toBeOnTheScreen();

  const cardText = getCardText();
  const skipButton = getButton('Skip');
  const words = new Set<string>();
  for (let index = 0; index < WORD_COUNT; index += 1) {
    const [prefix, target, suffix] = cardText.props.children;
    words.add(prefix + target.props.children + suffix);
    await performAction(() => fireEvent.press(skipButton));
  }

  expect(words.size).toBe(WORD_COUNT);
  // "wr" and "rh" also spell an initial R.
  expect([...words].filter((word) => !/^w?r/i.test(word))).toEqual([]);
});
