import type { SpokenWord } from '../content/lexicon';
import { isVowel } from '../content/phonemes';

const FUNCTION_WORDS = new Set(
  `a an the and but or as than if so at by for from in into of on onto to with
  am are is was were be been do does did has have had can could may shall should will would
  i you he she it we they me him her us them my your his its our their some there
  i'm i'll i've i'd you're you'll he's he'll she's she'll it's we're we'll we've they're
  there's let's`.split(/\s+/),
);

/** These carry the accent at the end of a phrase: "put it on", "yes we can". */
const ACCENTED_WHEN_FINAL = new Set('in on by so do did can will may there some'.split(' '));

/** These are nouns after a word of `NOUN_MARKERS`: "a can", "in May". */
const NOUN_HOMOGRAPHS = new Set(['can', 'may', 'will']);
const NOUN_MARKERS = new Set('a the my your his her our their in of tin trash watering'.split(' '));

const WEAK_FORMS = new Map([
  ['an', 'AH0 N'],
  ['and', 'AH0 N D'],
  ['can', 'K AH0 N'],
  ['her', 'HH ER0'],
  ['of', 'AH0 V'],
  ['our', 'AA1 R'],
  ['than', 'DH AH0 N'],
  ['to', 'T AH0'],
  ['was', 'W AH0 Z'],
]);
const WEAK_FORMS_BEFORE_VOWEL = new Map([...WEAK_FORMS, ['the', 'DH IY0'], ['to', 'T UW0']]);

/** `nextWord` is undefined at the end of a phrase. */
export function isUnaccentedWord(
  word: SpokenWord,
  previousWord: SpokenWord | undefined,
  nextWord: SpokenWord | undefined,
): boolean {
  const name = word.text.toLowerCase();
  const previousName = previousWord?.text.toLowerCase() ?? '';
  if (NOUN_HOMOGRAPHS.has(name) && NOUN_MARKERS.has(previousName)) return false;
  if (!nextWord && ACCENTED_WHEN_FINAL.has(name)) return false;
  return FUNCTION_WORDS.has(name);
}

/** The phonemes of an unaccented word. English keeps the full vowel at the end of a phrase. */
export function getWeakForm(word: SpokenWord, nextWord: SpokenWord | undefined): string[] {
  if (!nextWord) return word.phonemes;
  const forms = isVowel(nextWord.phonemes[0]) ? WEAK_FORMS_BEFORE_VOWEL : WEAK_FORMS;
  return forms.get(word.text.toLowerCase())?.split(' ') ?? word.phonemes;
}
