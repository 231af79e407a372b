import { createLexicon } from './lexicon';
import { parseUtterance, type UtteranceKind } from './utterance-rules';

const lexicon = createLexicon();

test('locates the target word, and not a longer word that contains it', () => {
  expect(parseUtterance('I walked to the wall.', 'sentence', 'wall', 'L', lexicon).value).toEqual(
    expect.objectContaining({ targetWordIndex: 4, targetWordOffset: 16 }),
  );
});

test('accepts the target letter where it is not the target sound', () => {
  expect(parseUtterance('his nose is sunny', 'phrase', 'sunny', 'S', lexicon).causes).toEqual([]);
});

test.each<[UtteranceKind, string, string]>([
  ['phrase', 'rabbit', 'has 1 words, expected 2 to 4'],
  ['phrase', 'a big fat white rabbit', 'has 5 words'],
  ['phrase', 'a white rabbit.', 'no final punctuation'],
  ['phrase', 'two rabbits', 'contains "rabbit" 0 times'],
  ['phrase', 'rabbit and rabbit', 'contains "rabbit" 2 times'],
  ['phrase', 'her rabbit', 'has another R in "her"'],
  ['phrase', 'a fluffzy rabbit', '"fluffzy" is not in the dictionary'],
  ['sentence', 'The rabbit hops.', 'has 3 words, expected 4 to 8'],
  ['sentence', 'the rabbit can hop.', 'must start with a capital'],
  ['sentence', 'The rabbit has 2 eyes.', 'only letters'],
])('rejects the %s "%s": %s', (kind, text, expectedCause) => {
  expect(parseUtterance(text, kind, 'rabbit', 'R', lexicon).causes).toContainEqual(
    expect.stringContaining(expectedCause),
  );
});
