import type { Clip } from '../content/clips';
import { createLexicon, type SpokenWord, transcribeText } from '../content/lexicon';
import { isVowel, stripStress } from '../content/phonemes';
import { SOUND_PLACEHOLDER } from '../content/prompt-table';

import { getWeakForm, isUnaccentedWord } from './function-words';

/** Phone names of the voice. */
export const PAUSE = 'pau';
export const SCHWA = 'ax';
export const VOWEL_PATTERN = /^[aeiou]/;

/** The voice's durations are divided by these rates. */
const SPEECH_RATES: Record<Clip['kind'], number> = {
  word: 0.7,
  error: 0.7,
  isolation: 0.7,
  phrase: 0.6,
  sentence: 0.6,
  prompt: 0.7,
};
/** Slowing a function word as much as its neighbours would make it sound stressed. */
const MIN_UNACCENTED_RATE = 0.68;
const MIN_PAUSE_MS = 200;
const MIN_TARGET_MS = 150;
/** The middle HMM state takes only a fraction of this and must last longer than the clip. */
const ISOLATION_TARGET_MS = 30_000;
/** The voice has no model of a consonant alone, so the isolated sound is cut from a syllable. */
const CARRIER_VOWELS: Record<string, string> = { R: 'AA1', S: 'AH1', L: 'IY1' };
/** Questions that fall like a statement: those with a question word or with alternatives. */
const FALLING_QUESTION_PATTERN = /^(who|whose|what|when|where|which|why|how)\b|\bor\b/i;

export interface PlannedWord {
  name: string;
  /** CMUdict ARPAbet. */
  phonemes: string[];
  /** Index of the syllable with the pitch accent; -1 for an unaccented word. */
  accentIndex: number;
  /** Index of the target in `phonemes`; -1 for every other word. */
  targetIndex: number;
}

export interface PlannedPhrase {
  /** ToBI boundary tone. */
  endTone: 'L-L%' | 'H-H%';
  words: PlannedWord[];
}

export interface PlannedPhone {
  /** In the voice's phone set. */
  name: string;
  rate: number;
  minDurationMs: number;
  isTarget: boolean;
  /** True for a vowel with a pitch accent. */
  isAccented: boolean;
}

/** Everything that determines a clip's audio, apart from the signal processing. */
export interface SpeechPlan {
  kind: Clip['kind'];
  phrases: PlannedPhrase[];
  /** Every phone in order, including the pauses around each phrase. */
  phones: PlannedPhone[];
  /** True for a prompt that the isolated sound follows. */
  endsWithSound: boolean;
}

export function getPhoneName(phoneme: string): string {
  return phoneme === 'AH0' ? SCHWA : stripStress(phoneme).toLowerCase();
}

function findAccentIndex(phonemes: string[]): number {
  const primaryStressIndex = phonemes.filter(isVowel).findIndex((vowel) => vowel.endsWith('1'));
  return Math.max(0, primaryStressIndex);
}

function planWords(clip: Clip, words: SpokenWord[], firstWordIndex: number): PlannedWord[] {
  return words.map((word, index) => {
    const isTarget = firstWordIndex + index === clip.targetWordIndex;
    const isUnaccented = !isTarget && isUnaccentedWord(word, words[index - 1], words[index + 1]);
    return {
      name: word.text.toLowerCase(),
      phonemes: isUnaccented ? getWeakForm(word, words[index + 1]) : word.phonemes,
      accentIndex: isUnaccented ? -1 : findAccentIndex(word.phonemes),
      targetIndex: isTarget ? (clip.targetPhonemeIndex ?? -1) : -1,
    };
  });
}

function addCarrierVowel({ text, phonemes }: SpokenWord): SpokenWord {
  const vowels = phonemes.flatMap((phoneme) => CARRIER_VOWELS[phoneme] ?? []);
  return { text, phonemes: [...phonemes, ...vowels] };
}

/** A phrase ends at punctuation, except at the commas of a phrase clip, which is one breath. */
function splitPhrases(clip: Clip): string[] {
  if (clip.kind !== 'sentence' && clip.kind !== 'prompt') return [clip.text];
  const text = clip.text.endsWith(SOUND_PLACEHOLDER)
    ? clip.text.slice(0, -SOUND_PLACEHOLDER.length)
    : clip.text;
  if (text.includes(SOUND_PLACEHOLDER)) {
    throw new Error(`Prompt "${clip.text}" may contain ${SOUND_PLACEHOLDER} only at its end`);
  }
  return text.trim().split(/(?<=[,.:;?!]) (?=.*[a-z])/i);
}

function planPhrases(clip: Clip): PlannedPhrase[] {
  const clipWords = clip.kind === 'isolation' ? clip.words.map(addCarrierVowel) : clip.words;
  let firstWordIndex = 0;
  return splitPhrases(clip).map((text) => {
    const wordCount = transcribeText(text, createLexicon()).length;
    const words = clipWords.slice(firstWordIndex, firstWordIndex + wordCount);
    const isPolarQuestion = text.endsWith('?') && !FALLING_QUESTION_PATTERN.test(text);
    const phrase: PlannedPhrase = {
      endTone: isPolarQuestion ? 'H-H%' : 'L-L%',
      words: planWords(clip, words, firstWordIndex),
    };
    firstWordIndex += wordCount;
    return phrase;
  });
}

function planPause(): PlannedPhone {
  return { name: PAUSE, rate: 1, minDurationMs: MIN_PAUSE_MS, isTarget: false, isAccented: false };
}

function planWordPhones(word: PlannedWord, kind: Clip['kind']): PlannedPhone[] {
  const minRate = word.accentIndex < 0 ? MIN_UNACCENTED_RATE : 0;
  const minTargetMs = kind === 'isolation' ? ISOLATION_TARGET_MS : MIN_TARGET_MS;
  const vowelIndexes = word.phonemes.flatMap((phoneme, index) => (isVowel(phoneme) ? index : []));
  return word.phonemes.map((phoneme, index) => ({
    name: getPhoneName(phoneme),
    rate: Math.max(SPEECH_RATES[kind], minRate),
    minDurationMs: index === word.targetIndex ? minTargetMs : 0,
    isTarget: index === word.targetIndex,
    isAccented: index === vowelIndexes[word.accentIndex],
  }));
}

export function planSpeech(clip: Clip): SpeechPlan {
  const phrases = planPhrases(clip);
  const phones = phrases.flatMap((phrase) => [
    ...phrase.words.flatMap((word) => planWordPhones(word, clip.kind)),
    planPause(),
  ]);
  return {
    kind: clip.kind,
    phrases,
    phones: [planPause(), ...phones],
    endsWithSound: clip.text.endsWith(SOUND_PLACEHOLDER),
  };
}
