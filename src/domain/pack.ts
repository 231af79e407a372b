import { z } from 'zod/v3';

import { mapKeys } from './records';
import { AGE_GROUPS, LEVELS, MODULE_IDS, POSITIONS, STEP_IDS, type StepId } from './steps';
import { VOWEL_CONTEXTS } from './vowel-contexts';

export const PACK_FORMAT_VERSION = 1;
export const MAX_MANIFEST_BYTES = 1_000_000;
export const MAX_PACK_BYTES = 200_000_000;

export const EXPECTED_COUNTS: Record<StepId, number> = {
  bombard: 360,
  discrim: 240,
  isolation: 1,
  wordInitial: 120,
  wordMedial: 120,
  wordFinal: 120,
  phrase: 360,
  sentence: 360,
};

/** One spoken instruction per level, and the sample that Settings plays. */
export const PROMPT_IDS = [
  'bombardIntro',
  'discrimIntro',
  'isolationIntro',
  'wordIntro',
  'phraseIntro',
  'sentenceIntro',
  'volumeSample',
] as const;
export type PromptId = (typeof PROMPT_IDS)[number];

const integerSchema = z.number().int().safe();

/** No segment starts with a dot, so a matching path cannot leave the pack directory. */
export const packPathSchema = z
  .string()
  .max(200)
  .regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/, 'Expected a relative path inside the pack directory');

export const manifestSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  moduleId: z.enum(MODULE_IDS),
  version: integerSchema.positive(),
  sizeBytes: integerSchema
    .positive()
    .max(MAX_PACK_BYTES, `Too big: the limit is ${MAX_PACK_BYTES} bytes`),
  counts: z.object(mapKeys(STEP_IDS, () => integerSchema)),
  prompts: z.object(mapKeys(PROMPT_IDS, () => packPathSchema)),
  files: z.array(
    z.object({
      path: packPathSchema,
      sizeBytes: integerSchema.positive(),
      sha256: z.string().regex(/^[0-9a-f]{64}$/),
    }),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const stimulusSchema = z.object({
  id: z.string().min(1),
  moduleId: z.enum(MODULE_IDS),
  level: z.enum(LEVELS),
  position: z.enum(POSITIONS),
  syllables: integerSchema.min(1).max(2).nullable(),
  text: z.string().min(1),
  imagePath: packPathSchema,
  audioPath: packPathSchema,
  contextVowel: z.enum(VOWEL_CONTEXTS).nullable(),
  isErrorVariant: z.boolean(),
  /** Zero-based index within the step; for Discrimination, within the step and `ageGroup`. */
  order: integerSchema.nonnegative(),
  targetStartIndex: integerSchema.nonnegative(),
  /** Exclusive. */
  targetEndIndex: integerSchema.positive(),
  /** Null except for Discrimination. */
  ageGroup: z.enum(AGE_GROUPS).nullable(),
  /** Shared by the correct and the error version of a Discrimination word; otherwise null. */
  pairId: z.string().nullable(),
});
export type Stimulus = z.infer<typeof stimulusSchema>;
