import type { AgeGroup, ModuleId } from '@/domain/steps';

export interface SoundErrors {
  /** Completes "Another sound: …" in a word. */
  inWords: string;
  /** The same errors for the sound on its own. */
  inIsolation: string;
  /** A target word and the word that the error turns it into. Both fit "What a big …!". */
  minimalPair: { target: string; error: string };
}

/** The values that the drill page templates interpolate for one target sound. */
export interface SoundExamples {
  sustained: string;
  nickname: string;
  /** A sentence on how to elicit the sound, addressed to the learner. */
  elicitation: string;
  /** Scoring advice for the sound on its own, and for the sound in a word. */
  isolationNote: string;
  wordNote: string;
  correct: string;
  approximation: string;
  errors: Record<AgeGroup, SoundErrors>;
  syllables: string;
  positionWords: { initial: string; medial: string; final: string };
  wordList: string;
  everydayWords: string;
  animal: string;
  /** Takes the article "a" and a regular plural. */
  householdItem: string;
  category: { member: string; group: string };
  synonym: { common: string; target: string };
  /** Sentences below have no final punctuation, so that templates can extend them. */
  tenses: { present: string; past: string };
  story: { sentence: string; question: string };
  everyday: { phrase: string; sentence: string; question: string };
}

export const SOUND_EXAMPLES: Record<ModuleId, SoundExamples> = {
  R: {
    sustained: 'rrr',
    nickname: 'the growling sound',
    elicitation: 'Say “eee” and slowly pull your tongue back until it turns into “rrr.”',
    wordNote: 'Some vowels make R harder. The “or” in “door” is often the last to come.',
    isolationNote: 'Bunched and Tip up are both right, so keep the one that works.',
    correct: 'A strong, clear R, with the lips only a little rounded.',
    approximation: 'A weak R, partway to W or “uh.”',
    errors: {
      child: {
        inWords: 'W, as in “wabbit” for “rabbit,” or a vowel, as in “beh-uh” for “bear.”',
        inIsolation: '“ooo” or “uh,” often with the lips pushed forward.',
        minimalPair: { target: 'ring', error: 'wing' },
      },
      adult: {
        inWords: 'L, as in “lock” for “rock,” a W, or a tapped or rolled R.',
        inIsolation: '“lll,” “ooo” or a rolled R. The tongue tip should touch nothing.',
        minimalPair: { target: 'rock', error: 'lock' },
      },
    },
    syllables: 'ree, ray, rah',
    positionWords: { initial: 'rabbit', medial: 'carrot', final: 'bear' },
    wordList: 'rain, rope, ring',
    everydayWords: 'room, rent, ready',
    animal: 'rabbit',
    householdItem: 'rug',
    category: { member: 'parrot', group: 'bird' },
    synonym: { common: 'fast', target: 'rapid' },
    tenses: { present: 'We row the boat', past: 'We rowed the boat' },
    story: { sentence: 'The rabbit hid in a bush', question: 'Who hid in a bush?' },
    everyday: {
      phrase: 'right away',
      sentence: 'I need a ride home',
      question: 'What do you need?',
    },
  },
  S: {
    sustained: 'sss',
    nickname: 'the snake sound',
    elicitation: 'Say “t-t-t” and let the last one leak into “tsss.”',
    wordNote:
      'Go by the sound, not the spelling: the C in “pencil” is S, and the S in “nose” is Z.',
    isolationNote: 'A slushy S, with air leaking sideways, needs a speech-language pathologist.',
    correct: 'A thin, sharp hiss, with the tongue behind the teeth.',
    approximation: 'A dull S, partway to TH or SH.',
    errors: {
      child: {
        inWords: 'TH, as in “thun” for “sun,” T, as in “tun,” or a slushy, sideways S.',
        inIsolation: '“th” with the tongue peeking out, a short “t” or a slushy hiss.',
        minimalPair: { target: 'mouse', error: 'mouth' },
      },
      adult: {
        inWords: 'SH, as in “shock” for “sock,” TH, as in “think” for “sink,” or a slushy S.',
        inIsolation: '“shh,” “th” with the tongue between the teeth, or a slushy hiss.',
        minimalPair: { target: 'sock', error: 'shock' },
      },
    },
    syllables: 'see, say, so',
    positionWords: { initial: 'sun', medial: 'pencil', final: 'bus' },
    wordList: 'sun, soup, sock',
    everydayWords: 'sign, message, office',
    animal: 'seal',
    householdItem: 'sofa',
    category: { member: 'sandal', group: 'shoe' },
    synonym: { common: 'easy', target: 'simple' },
    tenses: { present: 'We sip the tea', past: 'We sipped the tea' },
    story: { sentence: 'The seal dove into the water', question: 'Who dove into the water?' },
    everyday: {
      phrase: 'see you later',
      sentence: 'I sent the package',
      question: 'What did you do today?',
    },
  },
  L: {
    sustained: 'lll',
    nickname: 'the singing sound',
    elicitation: 'Say “ahh,” keep your mouth open and lift only your tongue tip to the ridge.',
    wordNote:
      'L sounds deeper at the end of a word (“bell”) than at the start (“lion”). That is correct.',
    isolationNote: 'If it comes out as W, a small smile keeps the lips from rounding.',
    correct: 'A clear L, with the tongue tip up and the lips not rounded.',
    approximation: 'The tongue lifts, but a little W or R is mixed in.',
    errors: {
      child: {
        inWords:
          'W or Y, as in “wion” or “yion” for “lion,” or a vowel, as in “beh-oh” for “bell.”',
        inIsolation: '“ooo” or “eee,” with the tongue tip staying down.',
        minimalPair: { target: 'lawn', error: 'yawn' },
      },
      adult: {
        inWords: 'R, as in “ramp” for “lamp,” a W, or a quick tap like D.',
        inIsolation: '“rrr” or “ooo,” with the tongue tip missing the ridge.',
        minimalPair: { target: 'lamp', error: 'ramp' },
      },
    },
    syllables: 'lee, lay, low',
    positionWords: { initial: 'lion', medial: 'balloon', final: 'bell' },
    wordList: 'leaf, lamp, lake',
    everydayWords: 'late, lunch, email',
    animal: 'lion',
    householdItem: 'lamp',
    category: { member: 'lemon', group: 'fruit' },
    synonym: { common: 'big', target: 'large' },
    tenses: { present: 'We lock the gate', past: 'We locked the gate' },
    story: { sentence: 'The lion napped in the shade', question: 'Who napped in the shade?' },
    everyday: {
      phrase: 'good luck',
      sentence: 'I left my keys at home',
      question: 'Where are your keys?',
    },
  },
};
