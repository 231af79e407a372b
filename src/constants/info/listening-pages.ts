import { buildDrillPage } from './drill-page';
import type { PageContext } from './page-context';
import { MASTERY_ROW } from './scoring';
import type { InfoPage } from './types';

export function buildBombardmentPage(context: PageContext): InfoPage {
  const { sound, examples, errors } = context;
  const { animal, householdItem, wordList, everydayWords, story, everyday } = examples;
  const { target, error } = errors.minimalPair;
  const finishStep = 'After a minute or two, tap Finish, then Save.';

  return buildDrillPage(context, {
    title: 'Bombardment',
    scoring: [
      { term: 'No score', text: 'The app only counts the words heard to the end.' },
      {
        term: 'What to notice',
        text: `Every word has a clear ${sound}: “${target},” never “${error}.”`,
      },
      {
        term: 'Moving up',
        text: 'Save one session of 20 or more words. After that it makes a good warm-up.',
      },
    ],
    facilitator: {
      intro: `Bombardment just means listening. The child hears many ${sound} words in a row, to learn the sound before trying to say it.`,
      steps: [
        'Sit together somewhere quiet, with the volume at a comfortable level.',
        `Say, “Listen for ${examples.nickname}, ${examples.sustained}. You don’t have to talk.”`,
        'Let the words play by themselves. Choose 0.75× to slow them down, or pause for a break.',
        finishStep,
      ],
      notes: {
        vocabulary: `Pause on a new picture and explain it in a few words: “A ${householdItem}. You might see one in a living room.”`,
        listening: `Pause after three words, such as “${wordList},” and ask the child to point to the picture that came last.`,
        expansion: `If the child names a picture, say it back with a word or two more: “Yes, a baby ${animal}!” Don’t correct the sound yet.`,
        grammar: `Let the child hear one and many, with no need to repeat: “One ${animal}. Two ${animal}s.”`,
        questions: `Ask and answer yourself, so the child hears more ${sound} words: “${story.question} The ${animal}!”`,
      },
    },
    neutral: {
      intro: `Bombardment is focused listening. Many ${sound} words in a row build a clear model of the sound before any speaking.`,
      steps: [
        'Choose a quiet room, or use headphones at a comfortable volume.',
        `The learner listens for ${sound} and follows the underlined letters, without repeating.`,
        'The words advance by themselves. Choose 0.75× to slow them down, or pause for a break.',
        finishStep,
      ],
      notes: {
        vocabulary: `Pause on unfamiliar words and define them. Note any that matter in daily life, such as “${everydayWords}.”`,
        listening: `Pause after a short run, such as “${wordList},” and have the learner write the words down in order.`,
        expansion: `Pause and model a word inside a phrase, so ${sound} is heard in running speech: “a brand-new ${householdItem}.”`,
        grammar: `Model one verb in two tenses and point out that ${sound} stays the same: “${examples.tenses.present}. ${examples.tenses.past}.”`,
        questions: `Ask for meaning, and accept pointing or writing: “Which word named an animal?” (${animal})`,
      },
    },
    secondPerson: {
      intro: `Bombardment just means listening. You hear many ${sound} words in a row, so your ear learns the sound first.`,
      steps: [
        'Find a quiet place, or put on headphones.',
        `Listen for ${sound} and look at the underlined letters. You don’t need to speak.`,
        'The words play by themselves. Choose 0.75× if they are too fast for you.',
        finishStep,
      ],
      notes: {
        vocabulary: `Pause when a word is new to you and write it down. Add ${sound} words that you hear every day, like “${everydayWords}.”`,
        listening: `Close your eyes for three words, like “${wordList}.” Pause and write them in order.`,
        expansion: `Listen for ${sound} in longer speech too. In a show or podcast, you may hear phrases like “${everyday.phrase}.”`,
        grammar: `As you listen, think of each word as one and as many: “a ${householdItem}, two ${householdItem}s.”`,
        questions: `Ask yourself, “Where was the ${sound}?” In “${examples.positionWords.medial},” it is in the middle.`,
      },
    },
  });
}

export function buildDiscriminationPage(context: PageContext): InfoPage {
  const { sound, examples, errors, isSelf } = context;
  const { target, error } = errors.minimalPair;
  const { initial, final } = examples.positionWords;
  const contrast = `“What a big ${target}!” and “What a big ${error}!”`;
  const finishStep = 'Keep going for 20 words or more. To stop early, tap Pause, then End session.';

  return buildDrillPage(context, {
    title: 'Discrimination',
    scoring: [
      {
        term: 'The app keeps score',
        text: `${isSelf ? 'Your answer' : 'An answer'} is right when it matches what was played. About half of the words are said wrong on purpose.`,
      },
      { score: 'correct', term: 'Correct', text: `The answer for a word with a clear ${sound}.` },
      {
        score: 'incorrect',
        term: 'Not correct',
        text: `The answer for a word with another sound in its place, like “${error}” for “${target}.”`,
      },
      MASTERY_ROW,
    ],
    facilitator: {
      intro: `Discrimination means hearing the difference. The child decides whether each word has a good ${sound}, which helps them catch their own slips later.`,
      steps: [
        'Say, “Sometimes this voice gets it wrong. You be the teacher.”',
        'Let the word play to the end. The speaker button plays it again.',
        'The child taps thumbs up for Correct or thumbs down for Not correct. Give no hints.',
        'After a miss, both versions play. Listen to the difference together.',
        finishStep,
      ],
      notes: {
        vocabulary: `Show that one sound changes the meaning. Draw or act out “${target}” and “${error},” then say one and let the child point.`,
        listening: `Cover your mouth and say two words: “${target}, ${error}” or “${target}, ${target}.” Ask, “Same or different?”`,
        expansion: `Hide the word in something longer. Say ${contrast} Ask which one had ${examples.nickname}.`,
        grammar: `Play the same game with endings. Say “two ${examples.animal}” and “two ${examples.animal}s,” and ask which sounds right.`,
        questions: `Ask, “Where did you hear ${examples.sustained}, at the start or the end?” Try “${initial}” and “${final}.”`,
      },
    },
    neutral: {
      intro: `Discrimination trains the ear to tell ${sound} from the sounds that often replace it. It is the basis of self-correction.`,
      steps: [
        'Let the word play to the end. The speaker button repeats it.',
        'The learner judges by ear and taps Correct or Not correct. The text is the same either way.',
        'After a miss, both versions play. Talk about what differed.',
        finishStep,
      ],
      notes: {
        vocabulary: `Build a list of pairs that differ by one sound, such as “${target}” and “${error},” and go over both meanings.`,
        listening: `Say a series out of sight, such as “${target}, ${error}, ${target},” and ask which word was different.`,
        expansion: `Move the contrast into sentences where context gives no help: ${contrast}`,
        grammar: `Say “${examples.tenses.present}” or “${examples.tenses.past},” and ask for two judgments: was ${sound} clear, and was it present or past?`,
        questions: `Follow a miss with “What did you hear instead?” and “Where in the word was it?” Contrast “${initial}” with “${final}.”`,
      },
    },
    secondPerson: {
      intro: `Discrimination means hearing the difference. When you can hear a wrong ${sound} here, you can hear it in your own speech.`,
      steps: [
        'Listen to the whole word. Tap the speaker button to hear it again.',
        `Tap Correct if you heard a clear ${sound}, or Not correct if you heard another sound. The spelling won’t tell you.`,
        'If you miss one, you hear both versions. Listen for the difference.',
        finishStep,
      ],
      notes: {
        vocabulary: `One sound can change the meaning. Look up “${target}” and “${error},” and collect more pairs like them.`,
        listening: `Listen with your eyes closed, and answer after one play. Later, try to remember which ${sound} words you missed.`,
        expansion: `Ask a friend to say ${contrast} in any order. Tell them which one you heard.`,
        grammar: `Endings are small sounds too. When people talk, listen for the difference between “${examples.tenses.present}” and “${examples.tenses.past}.”`,
        questions: `After a miss, ask yourself, “What did I hear? Where was it?” You may find “${initial}” easier than “${final}.”`,
      },
    },
  });
}
