import { logError } from '../error-log';
import type { Services } from '../services';

export type CleanupTask = (services: Services) => Promise<void>;

/** Runs every task and logs those that fail. Never rejects; the next launch repeats the cleanup. */
export async function runCleanupTasks(services: Services, tasks: CleanupTask[]): Promise<void> {
  for (const task of tasks) {
    await task(services).catch((error: unknown) => logError(services, 'storage', error));
  }
}
