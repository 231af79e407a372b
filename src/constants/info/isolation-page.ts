import { buildDrillPage } from './drill-page';
import type { PageContext } from './page-context';
import { buildProductionScoring, DRILL_CONTROLS_STEP } from './scoring';
import type { InfoPage } from './types';

export function buildIsolationPage(context: PageContext): InfoPage {
  const { sound, examples, errors } = context;
  const { sustained, syllables, elicitation, animal, householdItem } = examples;

  return buildDrillPage(context, {
    title: 'Isolation',
    scoring: buildProductionScoring(context, errors.inIsolation, examples.isolationNote),
    facilitator: {
      intro: `Isolation means the sound all by itself: “${sustained},” not the name of the letter. The child learns where the tongue goes.`,
      steps: [
        'Look at the mouth picture together and read the tips aloud. A mirror helps.',
        `Tap Listen, then have the child hold “${sustained}” for about a second.`,
        'Score each try. Now and then, tap Record and Play back so the child can hear it too.',
        `If the sound won’t come, give this cue: ${elicitation}`,
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Call ${sound} “${examples.nickname},” and name the parts that make it: lips, teeth, tongue tip and the ridge behind the top teeth.`,
        listening: `Make a pattern, such as a long “${sustained}” and two short ones, and have the child copy it.`,
        expansion: `Once the sound is steady, slide it into a vowel with no gap: “${syllables}.”`,
        grammar: `Say a sentence and let the child add only the first sound of the last word: “Here is one ${animal}. Here are two ${sustained}… ${animal}s.”`,
        questions: `After a good “${sustained},” ask, “Where was your tongue? What did your lips do?”`,
      },
    },
    neutral: {
      intro: `Isolation is the sound on its own: “${sustained},” not the name of the letter. The aim is a placement the learner can find every time.`,
      steps: [
        'Go over the mouth diagram and tips, with a mirror if possible.',
        `Tap Listen. The learner holds “${sustained}” for about a second.`,
        'Score each try. Record and Play back let the learner judge it too.',
        `A cue to offer if the sound won’t come: ${elicitation}`,
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Agree on a few terms from the diagram, such as tip, ridge and roof, so that a one-word cue can fix a later ${sound}.`,
        listening: `Record three tries of “${sustained}” in one take. On Play back, the learner picks the best, then repeats it from memory.`,
        expansion: `Blend the held sound into syllables, “${syllables},” then shorten it to its natural length.`,
        grammar: `Put a small word in front, so the placement is found from a moving tongue: “a ${sustained}…, the ${sustained}…, my ${householdItem}.”`,
        questions: `Ask, “Where was the tongue? What changed on that ${sound}?” The learner’s own words make the best cue.`,
      },
    },
    secondPerson: {
      intro: `Isolation means the sound all by itself: “${sustained},” not the name of the letter. You learn where your tongue goes.`,
      steps: [
        'Look at the mouth picture and read the tips. Use a mirror if you can.',
        `Tap Listen. Then tap Record and hold “${sustained}” for about a second.`,
        'Tap Compare to hear the model, then yourself. Score what you hear in your recording.',
        `If the sound won’t come, try this. ${elicitation}`,
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Learn the words in the ${sound} picture. The tip is the very front of your tongue. The ridge is the bump behind your top teeth.`,
        listening: `Tap Listen, count to five in your head, then say “${sustained}” from memory. Use Compare to check.`,
        expansion: `When the sound is easy for you, add a vowel with no gap: “${syllables}.”`,
        grammar: `Put a small word first, then find the sound again: “a ${sustained}…, the ${sustained}…, my ${householdItem}.”`,
        questions: `After a good “${sustained},” ask yourself, “Where was my tongue? What did my lips do?” Write your answer down.`,
      },
    },
  });
}
