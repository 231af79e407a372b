import type { PageContext } from './page-context';
import { MASTERY_ROW } from './scoring';
import type { InfoPage, InfoSection } from './types';

const MASTERY_SECTION: InfoSection = { title: MASTERY_ROW.term, text: MASTERY_ROW.text };

export function buildProgramPage({ wording, isSelf }: PageContext): InfoPage {
  const referral = {
    facilitator:
      'Most US children say S and L by about age four and R by about five. Ask for an evaluation if a child is past that age, is hard to understand, is upset about talking or makes no progress in a month. A slushy, sideways S is not outgrown. If hearing is in doubt, have it tested.',
    neutral:
      'An evaluation is wise if the sound won’t come on its own, S is slushy or sideways, or a month of practice brings no change. A sudden change in speech needs emergency medical care.',
    secondPerson:
      'See one if you can’t make the sound by itself, your S is slushy or sideways, or a month of practice brings no change. If your speech changes suddenly, get emergency medical care.',
  }[wording];

  return {
    title: 'The program',
    intro: `One sound, five to ten minutes at a time. ${isSelf ? 'You go' : 'The learner goes'} from hearing it to saying it in sentences.`,
    steps: [
      'Listen to the sound in many words (Bombardment).',
      'Tell a clear sound from a wrong one (Discrimination).',
      'Say the sound by itself (Isolation).',
      'Say it at the start, middle and end of words.',
      'Say it in phrases, then sentences, then everyday conversation.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      { title: 'When to see a speech-language pathologist', text: referral },
      {
        title: 'How often to practice',
        text: 'Several short sessions a week beat one long one. Twenty tries is the least that counts; aim for 50 or more.',
      },
      MASTERY_SECTION,
      {
        title: 'Who does the scoring',
        text: `${isSelf ? 'You do, by listening to your own recordings' : 'The person listening does'}. The app adds up the scores and never judges speech. Only Discrimination scores itself.`,
      },
      {
        title: 'Accents',
        text: 'The models are General American English. An accent is not a disorder, and changing one is a personal choice.',
      },
      {
        title: 'The evidence',
        text: 'The app is built on established speech therapy methods. It has had no clinical trial of its own, and it does not diagnose.',
      },
    ],
  };
}

export function buildHomePage({ isSelf }: PageContext): InfoPage {
  return {
    title: 'Home',
    intro: isSelf
      ? 'Pick up where you left off, and see how your week is going.'
      : 'Start a session, or try a drill without saving anything.',
    steps: isSelf
      ? [
          'Tap Continue my practice to work at your current level.',
          'Choose how many minutes you want, then tap Start.',
          'Come back to see your week and which vowels need more work.',
        ]
      : [
          'Add each person who will practice as a student.',
          'Look under Up next. Whoever has waited longest comes first.',
          'Tap the play button beside a name, choose the minutes and tap Start.',
        ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'Quick practice',
        text: 'Runs any level with nothing saved. Use it to look around or for a few extra tries.',
      },
      {
        title: 'Changing the sound',
        text: 'Tap the label at the top of the green card to choose R, S or L. Progress is kept separately for each sound.',
      },
      {
        title: 'Directions',
        text: 'Every screen has an “i” button. In a drill, it also pauses the timer.',
      },
    ],
  };
}

export function buildLevelPickerPage({ sound, examples, isSelf }: PageContext): InfoPage {
  const { initial, medial, final } = examples.positionWords;
  return {
    title: 'Choosing a level',
    intro: 'The eight levels run from easiest to hardest. The recommended one is highlighted.',
    steps: [
      'Tap the recommended level, or an earlier one to warm up.',
      'Choose 5 to 10 minutes.',
      'To end after a set number of tries, choose it under Stop after.',
      `Tap Start. The list picks up where ${isSelf ? 'your' : 'the'} last saved session stopped.`,
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'What the names mean',
        text: `Bombardment is listening. Discrimination is telling right from wrong by ear. Isolation is ${sound} by itself. Initial, medial and final are the start (${initial}), middle (${medial}) and end (${final}) of a word.`,
      },
      MASTERY_SECTION,
      {
        title: 'Jumping ahead',
        text: 'Any level can be opened; a later one asks first. Mastering it marks the unfinished levels before it as skipped.',
      },
      {
        title: 'Short sessions',
        text: 'A scored session with fewer than 20 tries can be saved, but it restarts the count of two in a row.',
      },
    ],
  };
}

export function buildSummaryPage({ isSelf }: PageContext): InfoPage {
  return {
    title: 'Session summary',
    intro: `How ${isSelf ? 'your' : 'the'} session went, and what to do next.`,
    steps: [
      'Check the accuracy: correct tries out of all scored tries. Almost counts as not correct.',
      'Read the recommendation and its reason.',
      'Tap Save to keep the session, or Discard to drop it. Quick practice is never saved.',
    ],
    sectionsTitle: 'Reading the results',
    sections: [
      { title: 'Advance', text: `The level is mastered. ${MASTERY_ROW.text}` },
      { title: 'Stay', text: 'Keep practicing this level. Most levels take several sessions.' },
      {
        title: 'Step back',
        text: 'Two sessions in a row were below 50%, so an easier level may help. Nothing changes unless you choose it.',
      },
      {
        title: 'By vowel',
        text: 'A sound is easier beside some vowels than others. Each vowel with five or more tries gets a bar. Warm up with the strongest, then work on the weakest.',
      },
    ],
  };
}

export function buildDraftRecoveryPage({ isSelf }: PageContext): InfoPage {
  return {
    title: 'Unsaved session',
    intro: `The app closed before ${isSelf ? 'your' : 'a'} session was saved. The tries so far were kept.`,
    steps: [
      'Tap Continue to go on from where it stopped.',
      'Or tap Save to keep it as it is.',
      'Or tap Discard to delete its scores and recordings.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'If it has fewer than 20 tries',
        text: 'Continue is usually best. A session that short can’t count toward moving up, and at a scored level saving it restarts the count of two in a row.',
      },
      { title: 'The timer', text: 'Time while the app was closed is not counted.' },
    ],
  };
}
