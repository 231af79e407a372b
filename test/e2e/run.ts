import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';

import { buildApp, withEnvironment } from '../../dev/driver/environment';
import { runCommand } from '../../tools/content/command-line';

/** More than two cores' worth, because a test often waits for the double-tap guard or for audio. */
const FILE_CONCURRENCY = 4;
const FILE_TIMEOUT_MS = 900_000;
/** Takes as long as all the other files, so it runs only when it is named, as in CI. */
const AUDIT_FILE_NAME = 'accessibility.e2e.ts';

// Usage: npm run test:e2e -- [part of a file name...]
runCommand(async () => {
  const filters = process.argv.slice(2);
  const files = readdirSync(__dirname)
    .filter((name) => name.endsWith('.e2e.ts'))
    .filter((name) =>
      filters.length === 0
        ? name !== AUDIT_FILE_NAME
        : filters.some((filter) => name.includes(filter)),
    )
    .map((name) => path.join(__dirname, name));
  if (files.length === 0) throw new Error(`No *.e2e.ts file matches ${filters.join(', ')}`);

  await withEnvironment(await buildApp(), async (environment) => {
    process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
    const events = run({
      files,
      concurrency: FILE_CONCURRENCY,
      timeout: FILE_TIMEOUT_MS,
    });
    events.on('test:fail', () => (process.exitCode = 1));
    await pipeline(events, new spec(), process.stdout);
  });
});
