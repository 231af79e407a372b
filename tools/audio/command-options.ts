import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { ModuleId } from '@/domain/steps';

import { parseModuleIds } from '../content/command-line';

/** Parses `[R] [S] [L] [--jobs <count>]`. */
export function parseAudioOptions(args: string[]): { moduleIds: ModuleId[]; concurrency: number } {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { jobs: { type: 'string', default: String(availableParallelism()) } },
  });
  if (!/^[1-9]\d*$/.test(values.jobs)) {
    throw new Error(`--jobs must be a positive integer, received "${values.jobs}"`);
  }
  return { moduleIds: parseModuleIds(positionals), concurrency: Number(values.jobs) };
}
