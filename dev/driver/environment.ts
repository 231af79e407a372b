import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';

import { startPackServer } from '../../server/pack-server';
import { PACK_DIRECTORY } from '../../tools/content/paths';
import { buildPacks } from '../../tools/packs/build-packs';
import { findChromium, LAUNCH_ARGUMENTS } from '../browser';
import { buildPreview, startPreviewServer } from '../preview-build';
import type { PreviewQuery } from '../web/options';

/** For a slow machine. Each wait ends as soon as its condition holds. */
const ACTION_TIMEOUT_MS = 60_000;
export const INSTALL_TIMEOUT_MS = 300_000;

/** Plain data, so that other processes can share it. */
export interface Environment {
  previewUrl: string;
  /** A browser profile in which pack R is installed. A copy is much faster than an install. */
  templateDirectory: string;
}

export interface AppOptions {
  /** Without `packs`, the app starts as on its first launch. With `packs`, it always has R. */
  query?: PreviewQuery;
  /** Overrides the default of a 390 × 844 phone with a microphone and reduced motion. */
  contextOptions?: BrowserContextOptions;
}

export interface AppInstance {
  page: Page;
  /** Uncaught exceptions and console errors so far. */
  errors: string[];
  stopPackServer(): Promise<void>;
}

type AppTask<Result> = (app: AppInstance) => Promise<Result>;

/** Builds stale packs and the preview with `driverControls`. Returns the preview's directory. */
export async function buildApp(): Promise<string> {
  await buildPacks();
  return buildPreview({ entry: 'dev/driver/web/entry.ts' });
}

async function withTemporaryDirectory<Result>(task: (directory: string) => Promise<Result>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fivefinch-profile-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true, maxRetries: 5 });
  }
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
  });
  return errors;
}

async function waitForLaunch(page: Page): Promise<void> {
  const failure = page.getByText('The preview failed to start');
  await page.getByRole('heading').or(failure).first().waitFor({ timeout: INSTALL_TIMEOUT_MS });
  if (await failure.isVisible()) throw new Error(await failure.innerText());
}

/** Kills and starts the app. Playback and timeouts return to their `real` mode. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

async function runApp<Result>(
  previewUrl: string,
  profileDirectory: string,
  { query, contextOptions }: AppOptions,
  task: AppTask<Result>,
): Promise<Result> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    args: LAUNCH_ARGUMENTS,
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const packServer = await startPackServer({ port: 0, directory: PACK_DIRECTORY });
  let packServerClosure: Promise<void> | undefined;
  const stopPackServer = () => (packServerClosure ??= packServer.close());
  try {
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = context.pages()[0] ?? (await context.newPage());
    const errors = collectErrors(page);
    const url = new URL(previewUrl);
    url.search = new URLSearchParams({ ...query, packUrl: packServer.url }).toString();
    await page.goto(url.href);
    await waitForLaunch(page);
    return await task({ page, errors, stopPackServer });
  } finally {
    await Promise.all([context.close(), stopPackServer()]);
  }
}

/** Calls `task` with an install of the app that has its own browser, data and pack server. */
export function withApp<Result>(
  { previewUrl, templateDirectory }: Environment,
  options: AppOptions,
  task: AppTask<Result>,
): Promise<Result> {
  return withTemporaryDirectory(async (profileDirectory) => {
    if (options.query?.packs) await cp(templateDirectory, profileDirectory, { recursive: true });
    return runApp(previewUrl, profileDirectory, options, task);
  });
}

/** Serves `directory`, a result of `buildApp` or `buildPreview`, for the duration of `task`. */
export async function withEnvironment<Result>(
  directory: string,
  task: (environment: Environment) => Promise<Result>,
): Promise<Result> {
  // One origin for all apps, because a profile's data belongs to it. Each app sets its `packUrl`.
  const server = await startPreviewServer({ directory, packUrl: '' });
  const previewUrl = server.getUrl();
  try {
    return await withTemporaryDirectory(async (templateDirectory) => {
      await runApp(previewUrl, templateDirectory, { query: { packs: 'R' } }, async () => undefined);
      return task({ previewUrl, templateDirectory });
    });
  } finally {
    await server.close();
  }
}
