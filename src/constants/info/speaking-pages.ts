import { buildDrillPage } from './drill-page';
import type { PageContext } from './page-context';
import { buildProductionScoring, DRILL_CONTROLS_STEP } from './scoring';
import type { InfoPage } from './types';

const COMPARE_STEP =
  'Tap Compare to hear the model, then yourself. Score only the underlined sound in your recording.';

export function buildWordPage(context: PageContext): InfoPage {
  const { sound, examples, errors } = context;
  const { animal, householdItem, category, wordList, everydayWords, synonym } = examples;
  const { initial, medial, final } = examples.positionWords;
  const positions = `Initial means ${sound} at the start (${initial}), medial in the middle (${medial}) and final at the end (${final}).`;

  return buildDrillPage(context, {
    title: 'Word drills',
    scoring: buildProductionScoring(context, errors.inWords, examples.wordNote),
    facilitator: {
      intro: `The child says the sound in one word at a time. ${positions}`,
      steps: [
        'Show the picture and let the word play. Listen plays it again.',
        'Have the child say the word once.',
        'Score only the underlined sound. The next word comes up by itself. Aim for 50 tries.',
        'For a hard word, turn on Chorus and say it together, or tap Record and Play back.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Name the group a word belongs to: “A ${category.member} is a ${category.group}. Can you think of another?”`,
        listening: `Say two or three words, such as “${wordList},” and have the child say them back in order.`,
        expansion: `When the child says “${animal},” add a little and invite a repeat: “A baby ${animal}.”`,
        grammar: `Let the child finish your sentence: “Here is one ${householdItem}. Here are two …” (${householdItem}s)`,
        questions: `Begin with “What is this?” Then try “Where does a ${animal} live?” and “What does it eat?”`,
      },
    },
    neutral: {
      intro: `Each drill keeps the sound in one position and groups words by the vowel beside it. ${positions}`,
      steps: [
        'Let the model play, or tap Listen.',
        'The learner says the word once, at a natural pace.',
        'Score only the underlined sound. The next word follows. Aim for 50 tries or more.',
        'Chorus plays the model twice, for speaking along. Record and Play back support self-checking.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Add words from the learner’s work and home life, such as “${everydayWords},” and names they say often.`,
        listening: `Give three to five words, such as “${wordList},” to be repeated in order and then backward.`,
        expansion: `After a clear word, ask for it in a short frame: “${householdItem},” then “my new ${householdItem}.”`,
        grammar: `Vary the form while ${sound} stays steady: “a ${householdItem}, the ${householdItem}, two ${householdItem}s.”`,
        questions: `Draw out the word with no model: “What is another word for ${synonym.common}?” (${synonym.target})`,
      },
    },
    secondPerson: {
      intro: `You say the sound in one word at a time. ${positions}`,
      steps: [
        'Tap Listen to hear the word.',
        'Tap Record and say the word once.',
        COMPARE_STEP,
        'For a hard word, turn on Chorus. It plays twice, and you speak along the second time.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `List ten ${sound} words that you need every day, like “${everydayWords}.” Say them after each session.`,
        listening: `After three cards, look away and say all three from memory, like “${wordList}.”`,
        expansion: `When you can say a word well, add to it: “${householdItem},” then “my new ${householdItem}.”`,
        grammar: `Change the form and keep your ${sound} the same: “a ${householdItem}, the ${householdItem}, two ${householdItem}s.”`,
        questions: `Ask yourself about the picture and answer aloud: “What kind of thing is a ${category.member}? A ${category.member} is a ${category.group}.”`,
      },
    },
  });
}

export function buildPhrasePage(context: PageContext): InfoPage {
  const { sound, examples, errors } = context;
  const { animal, householdItem, everyday } = examples;
  const growingPhrase = `“a ${householdItem},” “a new ${householdItem},” “a new ${householdItem} at home.”`;

  return buildDrillPage(context, {
    title: 'Phrase drills',
    scoring: buildProductionScoring(context, errors.inWords, examples.wordNote),
    facilitator: {
      intro: `The child says two to four words together, like “a baby ${animal}.” Each phrase has just one ${sound} sound.`,
      steps: [
        'Show the picture and let the phrase play. The child doesn’t need to read.',
        'Have the child say the whole phrase in one breath.',
        'Score only the underlined sound, even if another word slips.',
        'If it falls apart, try the word alone, then turn on Chorus and say the phrase together.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Swap in describing words and their opposites: “a big ${animal},” “a tiny ${animal}.”`,
        listening: `Take turns adding to a list: “a ${animal},” then “a ${animal} and a ${householdItem}.” See how long it can get.`,
        expansion: `Grow a phrase one piece at a time: ${growingPhrase}`,
        grammar: `Move a toy around to practice place words: “on the ${householdItem},” “behind the ${householdItem}.”`,
        questions: `Ask questions that a phrase can answer: “Where is the cat?” “By the ${householdItem}.”`,
      },
    },
    neutral: {
      intro: `Phrases of two to four words practice moving into and out of the sound. Each has exactly one ${sound} sound.`,
      steps: [
        'Let the model play, or tap Listen.',
        'The learner says the phrase as one unit, with no pause before the target word.',
        'Score only the underlined sound.',
        'After an error, return to the word alone, then use Chorus to rebuild the phrase.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Collect set phrases with ${sound} that come up daily, such as “${everyday.phrase},” and discuss when each fits.`,
        listening: `Play a phrase with the screen turned away. The learner waits five seconds, repeats it and names the ${sound} word.`,
        expansion: `Lengthen the phrase until the sound begins to slip, then practice there: ${growingPhrase}`,
        grammar: `Rotate prepositions and possessives: “on my ${householdItem},” “behind the ${householdItem}.”`,
        questions: `Use “which” and “whose” to prompt new phrases: “Which ${householdItem}?” “The new ${householdItem}.”`,
      },
    },
    secondPerson: {
      intro: `You say the sound in two to four words together. Each phrase has just one ${sound} sound.`,
      steps: [
        'Tap Listen and notice how the words join.',
        'Tap Record and say the phrase in one breath, with no stop between words.',
        COMPARE_STEP,
        'If it is hard, say the word alone first. Then turn on Chorus and speak along.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Learn words in groups that go together, like “${everyday.phrase}.” Pick one phrase and use it today.`,
        listening: `Listen without reading. Count to five, say the phrase from memory, then check your ${sound} with Compare.`,
        expansion: `Make your phrase longer, one piece at a time: ${growingPhrase}`,
        grammar: `Change the small words and keep your sound clear: “on my ${householdItem},” “behind the ${householdItem}.”`,
        questions: `Ask yourself “which” or “where,” and answer with a phrase: “Which ${householdItem}? The new ${householdItem}.”`,
      },
    },
  });
}

export function buildSentencePage(context: PageContext): InfoPage {
  const { sound, examples, errors } = context;
  const { story, everyday, tenses, synonym } = examples;

  return buildDrillPage(context, {
    title: 'Sentence drills',
    scoring: buildProductionScoring(context, errors.inWords, examples.wordNote),
    facilitator: {
      intro: `The last level: a whole sentence with one ${sound} sound in it. After this, the child is ready to practice in conversation.`,
      steps: [
        'Show the picture and let the sentence play. Listen plays it again.',
        'Have the child say it in an everyday voice.',
        'Score only the underlined sound. Forgetting or changing another word is fine.',
        'For a long sentence, turn on Chorus. Or tap Record and Play back, and ask, “How was that?”',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Teach a new ${sound} word beside one the child knows: “${synonym.target}” means “${synonym.common}.” Make up a sentence for it together.`,
        listening: `Say, “${story.sentence}.” Wait a moment, then ask the child to tell it to someone else.`,
        expansion: `Add “because” and let the child finish: “${story.sentence} because …”`,
        grammar: `Move a sentence from today to yesterday: “${tenses.present}.” “${tenses.past}.”`,
        questions: `Ask about the sentence: “${story.question}” Then try “where,” “when” and, hardest of all, “why.”`,
      },
    },
    neutral: {
      intro: `The last level puts one ${sound} sound in a sentence of four to eight words. Conversation comes next.`,
      steps: [
        'Let the model play, or have the learner read the sentence without it for a harder task.',
        'The learner says it at a conversational pace.',
        'Score only the underlined sound, on the first try.',
        'Use Chorus for rhythm, and Record and Play back for self-checking.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Reword everyday sentences to bring in the sound, such as “${synonym.target}” for “${synonym.common}.”`,
        listening: `Play two sentences with the screen turned away. The learner repeats both and names the ${sound} words.`,
        expansion: `Join a second idea, then build to a short conversation: “${everyday.sentence}, and then …”`,
        grammar: `Change the tense, so attention is split as it is in real speech: “${tenses.present}.” “${tenses.past}.”`,
        questions: `Ask open questions and listen for ${sound} in the answer: “${everyday.question}” “${everyday.sentence}.”`,
      },
    },
    secondPerson: {
      intro: `This is your last level: a whole sentence with one ${sound} sound in it. After this, practice in real conversations.`,
      steps: [
        'Tap Listen, or read the sentence first for a harder test.',
        'Tap Record and say it at your normal speed.',
        COMPARE_STEP,
        'Turn on Chorus to speak along and copy the rhythm.',
        DRILL_CONTROLS_STEP,
      ],
      notes: {
        vocabulary: `Swap a word you know for one with ${sound}, like “${synonym.target}” for “${synonym.common}.” Use it in your own sentence.`,
        listening: `Listen once without reading, then record the sentence from memory. Did your ${sound} stay clear?`,
        expansion: `Add a second idea from your own life: “${everyday.sentence}, and then …”`,
        grammar: `Say your sentence in the present, then in the past: “${tenses.present}.” “${tenses.past}.”`,
        questions: `Think of a question people ask you, and practice your answer: “${everyday.question}” “${everyday.sentence}.”`,
      },
    },
  });
}
