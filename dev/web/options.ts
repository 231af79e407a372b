import { z } from 'zod/v3';

import { MODULE_IDS } from '@/domain/steps';

/** The query parameters of preview.html. */
export const previewOptionsSchema = z.object({
  /** The pack server's origin. Defaults to the one that `npm run dev` started. */
  packUrl: z.string().url().optional(),
  packSource: z.enum(['good', 'slow', 'stalled', 'refusing', 'miscounted']).default('good'),
  /** Deletes all data first. */
  reset: z.literal('1').optional(),
  /** Installs these packs before the app starts, such as `R,S`. */
  packs: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(MODULE_IDS)))
    .optional(),
  /** Adds sample students, who use the sounds of `packs`; without it, their packs are installed. */
  samples: z.enum(['caseload', 'self', 'all']).optional(),
});

export type PreviewQuery = z.input<typeof previewOptionsSchema>;
export type PreviewOptions = z.output<typeof previewOptionsSchema>;

/** Removed from the address once applied, so that a reload is a plain relaunch. */
export const SINGLE_USE_OPTION_NAMES = ['reset', 'packs', 'samples'] as const;
