import { planSpeech } from './speech-plan';
import { createClip, createSpokenClip } from './test-clips';

function planWords(text, overrides = { targetWordIndex: null }) {
  return planSpeech(createClip('sentence', text, overrides)).phrases.flatMap(({ words }) => words);
}

function findWord(text, name) {
  return planWords(text).find((word) => word.name === name);
}

test('accents content words only', () => {
  const accentedWords = planWords('The dog can hop on my bed.').filter((w) => w.accentIndex >= 0);
  expect(accentedWords.map((word) => word.name)).toEqual(['dog', 'hop', 'bed']);
});

test('accents the syllable with primary stress', () => {
  expect(findWord('I see a raccoon.', 'raccoon').accentIndex).toBe(1);
});

test.each([
  ['We go to bed.', 'to', 'T AH0'],
  ['We like to eat.', 'to', 'T UW0'],
  ['Pass the cup.', 'the', 'DH AH0'],
  ['Pass the egg.', 'the', 'DH IY0'],
  ['We can hop.', 'can', 'K AH0 N'],
  ['Yes we can.', 'can', 'K AE1 N'],
  ['Open a can of beans.', 'can', 'K AE1 N'],
])('in "%s", "%s" is %s', (text, name, phonemes) => {
  expect(findWord(text, name).phonemes.join(' ')).toBe(phonemes);
});

test('accents a function word that is the target', () => {
  const words = planWords('Come with us today.', { targetWordIndex: 2, targetPhonemeIndex: 1 });
  expect(words[2]).toMatchObject({ name: 'us', accentIndex: 0, targetIndex: 1 });
});

test.each([
  ['The dog is big.', 'L-L%'],
  ['Is the dog big?', 'H-H%'],
  ['Where is the dog?', 'L-L%'],
  ['Is it big or small?', 'L-L%'],
])('"%s" ends with tone %s', (text, endTone) => {
  expect(planSpeech(createClip('sentence', text)).phrases.at(-1).endTone).toBe(endTone);
});

test('keeps the target across a phrase break', () => {
  const clip = createClip('sentence', 'Look, a rat!', { targetWordIndex: 2 });
  const names = planSpeech(clip).phones.map(({ name, isTarget }) =>
    isTarget ? `[${name}]` : name,
  );
  expect(names.join(' ')).toBe('pau l uh k pau ax [r] ae t pau');
});

test('adds a carrier vowel to the isolated sound', () => {
  const { phones } = planSpeech(createSpokenClip('isolation', 'sss', 'S'));
  expect(phones.map((phone) => phone.name)).toEqual(['pau', 's', 'ah', 'pau']);
});

test('does not speak the sound placeholder of a prompt', () => {
  const plan = planSpeech(createClip('prompt', 'Say this. {sound}'));
  expect(plan.endsWithSound).toBe(true);
  expect(plan.phrases.map((phrase) => phrase.words.length)).toEqual([2]);
});

test('rejects a sound placeholder before the end of a prompt', () => {
  expect(() => planSpeech(createClip('prompt', 'Say {sound} now.'))).toThrow('only at its end');
});
