import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { startPackServer } from '../../server/pack-server';
import { PACK_DIRECTORY } from '../../tools/content/paths';
import { buildPacks } from '../../tools/packs/build-packs';
import { launchBrowser } from '../browser';
import { buildPreview, startPreviewServer } from '../preview-build';
import type { PreviewQuery } from '../web/options';

/** For a slow machine. Each wait ends as soon as its condition holds. */
const ACTION_TIMEOUT_MS = 45_000;
export const INSTALL_TIMEOUT_MS = 240_000;

export interface AppOptions {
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

export interface Environment {
  /** Calls `task` with a fresh install of the app, which has its own servers. */
  withApp<Result>(
    options: AppOptions,
    task: (app: AppInstance) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Builds stale packs and the preview with `driverControls`. Returns the preview's directory. */
export async function buildApp(): Promise<string> {
  await buildPacks();
  return buildPreview({ entry: 'dev/driver/web/entry.ts' });
}

async function openPage(browser: Browser, contextOptions: BrowserContextOptions = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
  });
  return { page, errors };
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

/** `directory` is a result of `buildApp`, or of `buildPreview` for an app without controls. */
export async function startEnvironment(
  directory: string,
  browserArguments: string[] = [],
): Promise<Environment> {
  const browser = await launchBrowser(browserArguments);
  return {
    async withApp({ query, contextOptions }, task) {
      const packServer = await startPackServer({ port: 0, directory: PACK_DIRECTORY });
      const previewServer = await startPreviewServer({ directory, packUrl: packServer.url });
      let packServerClosure: Promise<void> | undefined;
      const stopPackServer = () => (packServerClosure ??= packServer.close());
      const { page, errors } = await openPage(browser, contextOptions);
      try {
        await page.goto(previewServer.getUrl(query));
        await waitForLaunch(page);
        return await task({ page, errors, stopPackServer });
      } finally {
        await page.close();
        await Promise.all([previewServer.close(), stopPackServer()]);
      }
    },
    close: () => browser.close(),
  };
}
