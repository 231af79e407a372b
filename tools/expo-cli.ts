import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from './content/paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The project uses no Expo service, so the CLI needs no network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Passes the release check of app.config.ts in a bundle that is never shipped. */
export const UNREACHABLE_PACK_URL = 'https://packs.invalid';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Resolves to standard output. Rejects with the CLI's output when its exit code is not 0. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    return stdout;
  } catch (error) {
    const { stdout, stderr } = error as { stdout?: string; stderr?: string };
    throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`, { cause: error });
  }
}
