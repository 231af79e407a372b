import { z } from 'zod/v3';

import { MODULE_IDS } from './steps';

export const MAX_AUTO_ADVANCE_MS = 3000;
export const MIN_THRESHOLD_PERCENT = 50;

/** An invalid stored field falls back to its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  voicePrompts: z.boolean().catch(true),
  promptVolume: z.number().min(0).max(1).catch(1),
  autoAdvanceMs: z.number().int().min(0).max(MAX_AUTO_ADVANCE_MS).catch(0),
  masteryThreshold: z.number().int().min(MIN_THRESHOLD_PERCENT).max(100).catch(80),
  keepRecordings: z.boolean().catch(false),
  activeModuleId: z.enum(MODULE_IDS).nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
