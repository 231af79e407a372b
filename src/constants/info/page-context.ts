import { AUDIENCE_PROFILES, type AudienceProfile } from '@/domain/audience';
import type { ModuleId } from '@/domain/steps';

import { SOUND_EXAMPLES, type SoundErrors, type SoundExamples } from './sound-examples';
import type { InfoContext } from './types';

export type Wording = AudienceProfile['wording'];

/** The input of every page builder. */
export interface PageContext {
  sound: ModuleId;
  examples: SoundExamples;
  /** The typical errors of the audience's age group. */
  errors: SoundErrors;
  wording: Wording;
  /** True when the reader is the learner. */
  isSelf: boolean;
}

export function createPageContext({ moduleId, audience }: InfoContext): PageContext {
  const { wording, ageGroup } = AUDIENCE_PROFILES[audience];
  const examples = SOUND_EXAMPLES[moduleId];
  return {
    sound: moduleId,
    examples,
    errors: examples.errors[ageGroup],
    wording,
    isSelf: wording === 'secondPerson',
  };
}
