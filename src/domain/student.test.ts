import { getInitials, getShortName, studentInputSchema } from './student';

function parseInput(name: string, notes = '') {
  return studentInputSchema.safeParse({ name, notes, audience: 'child', activeModuleId: 'R' });
}

describe('a name', () => {
  it.each([
    'Ava T.',
    'Zoë, "Z"',
    "D’Arcy O'Neil",
    'Nguyễn Thị Ánh',
    '王小明',
    'محمد',
    'علی\u200Cرضا',
    'प्रिया',
    '👩🏽‍🚀',
    '=1+1',
    'X',
  ])('is kept as typed: %s', (name) => {
    expect(parseInput(name).data?.name).toBe(name);
  });

  it.each(['  Ava T. ', 'Ava   T.', '\u00A0Ava\tT.\n', '\u202AAva T.\u202C'])(
    'loses stray white space and direction marks: %j',
    (name) => {
      expect(parseInput(name).data?.name).toBe('Ava T.');
    },
  );

  it.each(['', '   ', '\u3000', '\u200B', '\u200E'])('is required: %j', (name) => {
    expect(parseInput(name).error?.issues).toMatchObject([
      { path: ['name'], message: 'Enter a name.' },
    ]);
  });

  it.each(['a', 'e\u0308', '👨‍👩‍👧‍👦', '🇳🇴'])('holds 40 of %s and not 41', (character) => {
    expect(parseInput(character.repeat(40)).success).toBe(true);
    expect(parseInput(character.repeat(41)).error?.issues).toMatchObject([
      { path: ['name'], message: 'Use 40 characters or fewer.' },
    ]);
  });

  it('is trimmed before it is counted', () => {
    expect(parseInput(` ${'a'.repeat(40)} `).success).toBe(true);
  });
});

it('limits notes to 500 characters', () => {
  expect(parseInput('Ava', '👍🏽'.repeat(500)).success).toBe(true);
  expect(parseInput('Ava', 'a'.repeat(501)).error?.issues).toMatchObject([{ path: ['notes'] }]);
});

it.each([
  ['Ava T.', 'Ava'],
  ['Mary Ann Ö.', 'Mary Ann'],
  ['Mary Ann', 'Mary Ann'],
  ['J. T.', 'J. T.'],
  ['Mrs. K', 'Mrs. K'],
  ['Student 4', 'Student 4'],
  ['王 芳', '王 芳'],
])('refers to %s as %s in a sentence', (name, expectedName) => {
  expect(getShortName(name)).toBe(expectedName);
});

it.each([
  ['ava', 'A'],
  ['Mary Ann Lee', 'ML'],
  ['Zoë, "Z"', 'ZZ'],
  ['👩🏽‍🚀 émile', '👩🏽‍🚀É'],
])('gives %s the initials %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
