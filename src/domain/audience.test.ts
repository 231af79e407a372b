import { AUDIENCE_PROFILES, getAudience, getDefaultAudience } from './audience';

const CHILD = { isSelf: false, ageGroup: 'child', archived: false } as const;
const ADULT = { ...CHILD, ageGroup: 'adult' } as const;
const SELF = { ...ADULT, isSelf: true } as const;

it('gives a child pictures, rewards and children’s errors', () => {
  expect(AUDIENCE_PROFILES[getAudience(CHILD)]).toMatchObject({
    home: 'caseload',
    card: 'picture',
    mainControl: 'score',
    hasRewards: true,
    ageGroup: 'child',
    isSelfScored: false,
  });
});

it.each([ADULT, SELF])('gives an adult text, no rewards and adult errors: %j', (student) => {
  expect(AUDIENCE_PROFILES[getAudience(student)]).toMatchObject({
    card: 'text',
    hasRewards: false,
    ageGroup: 'adult',
  });
});

it.each([
  [ADULT, { home: 'caseload', mainControl: 'score', isSelfScored: false }],
  [SELF, { home: 'ownPractice', mainControl: 'compare', isSelfScored: true }],
])('gives only an adult alone their own Home, Compare and self-scoring: %j', (student, profile) => {
  expect(AUDIENCE_PROFILES[getAudience(student)]).toMatchObject(profile);
});

it('addresses an adult alone when every other student is archived', () => {
  expect(getDefaultAudience([SELF, { ...CHILD, archived: true }])).toBe('self');
});

it('addresses a facilitator when there is a child or no student', () => {
  expect(getDefaultAudience([SELF, CHILD])).toBe('child');
  expect(getDefaultAudience([])).toBe('child');
});
