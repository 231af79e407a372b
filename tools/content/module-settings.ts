import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { type ContentProblem, createProblem } from './problem';

const moduleSettingsSchema = z.object({ version: z.int().positive(), picture: z.string() });
export type ModuleSettings = z.infer<typeof moduleSettingsSchema>;

export function readModuleSettings(filePath: string): {
  settings?: ModuleSettings;
  problems: ContentProblem[];
} {
  if (!existsSync(filePath)) return { problems: [createProblem({ filePath }, 'file is missing')] };
  try {
    const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
    return { settings: moduleSettingsSchema.parse(json), problems: [] };
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { problems: [createProblem({ filePath }, cause)] };
  }
}
