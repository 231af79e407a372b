import type { AgeGroup } from './steps';

export const AUDIENCES = ['child', 'adult', 'self'] as const;
/** A child with a facilitator, an adult with a therapist, or an adult alone. */
export type Audience = (typeof AUDIENCES)[number];

export interface AudienceProfile {
  /** Selects the Discrimination errors. */
  ageGroup: AgeGroup;
  home: 'caseload' | 'ownPractice';
  card: 'picture' | 'text';
  mainControl: 'score' | 'compare';
  /** Stars, thumbs and the finch, in place of plain figures. */
  hasRewards: boolean;
  wording: 'facilitator' | 'neutral' | 'secondPerson';
  isSelfScored: boolean;
}

/** Everything that differs between child and adult use. */
export const AUDIENCE_PROFILES: Record<Audience, AudienceProfile> = {
  child: {
    ageGroup: 'child',
    home: 'caseload',
    card: 'picture',
    mainControl: 'score',
    hasRewards: true,
    wording: 'facilitator',
    isSelfScored: false,
  },
  adult: {
    ageGroup: 'adult',
    home: 'caseload',
    card: 'text',
    mainControl: 'score',
    hasRewards: false,
    wording: 'neutral',
    isSelfScored: false,
  },
  self: {
    ageGroup: 'adult',
    home: 'ownPractice',
    card: 'text',
    mainControl: 'compare',
    hasRewards: false,
    wording: 'secondPerson',
    isSelfScored: true,
  },
};

export function getAudience(student: { isSelf: boolean; ageGroup: AgeGroup }): Audience {
  return student.isSelf ? 'self' : student.ageGroup;
}

/** Whom to address on a screen that is about no one student. */
export function getDefaultAudience(
  students: { isSelf: boolean; ageGroup: AgeGroup; archived: boolean }[],
): Audience {
  const audiences = students.filter((student) => !student.archived).map(getAudience);
  return AUDIENCES.find((audience) => audiences.includes(audience)) ?? 'child';
}
