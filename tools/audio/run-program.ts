import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 64_000_000;

/** Resolves to stdout. Rejects with stderr if the exit code is not 0. */
export async function runProgram(program: string, args: string[], cwd: string): Promise<string> {
  try {
    const { stdout } = await execFileAsync(program, args, { cwd, maxBuffer: MAX_OUTPUT_BYTES });
    return stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: string | number; stderr?: string };
    const reason =
      code === 'ENOENT'
        ? 'is not on PATH; docs/audio.md lists the system packages to install'
        : `exited with code ${code}: ${stderr?.trim()}`;
    throw new Error(`${program} ${reason}`, { cause: error });
  }
}

export async function withTemporaryDirectory<Result>(
  runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'fivefinch-audio-'));
  try {
    return await runTask(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
