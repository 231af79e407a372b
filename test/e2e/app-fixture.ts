import assert from 'node:assert/strict';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { ModuleId } from '@/domain/steps';

import { waitForFinishedClip } from '../../dev/driver/controls';
import { readStimuli } from '../../dev/driver/drill';
import {
  withApp,
  type AppInstance,
  type AppOptions,
  type Environment,
} from '../../dev/driver/environment';
import { DIST_DIRECTORY } from '../../tools/content/paths';

const environmentJson = process.env.E2E_ENVIRONMENT;
assert(environmentJson, 'E2E_ENVIRONMENT is not set. Use `npm run test:e2e`.');
const environment = JSON.parse(environmentJson) as Environment;

interface TestOptions extends AppOptions {
  /** Matches the console errors that the test causes on purpose. */
  expectedError?: RegExp;
}

/** Calls `task` with a fresh install, and fails on any page error or console error. */
export async function testApp(options: TestOptions, task: (app: AppInstance) => Promise<void>) {
  await withApp(environment, options, async (app) => {
    try {
      await task(app);
    } catch (error) {
      const screenshotPath = path.join(DIST_DIRECTORY, 'e2e-failures', `${Date.now()}.png`);
      await app.page.screenshot({ path: screenshotPath });
      console.error(`The last screen is in ${screenshotPath}. Page errors:`, app.errors);
      throw error;
    }
    const unexpectedErrors = app.errors.filter((error) => !options.expectedError?.test(error));
    assert.deepEqual(unexpectedErrors, []);
  });
}

/** Waits until the card shows a word's own decoded picture and its own clip has played. */
export async function assertWordCardMedia(page: Page, moduleId: ModuleId): Promise<void> {
  const text = await page.getByTestId('stimulus-text').innerText();
  const stimuli = await readStimuli(moduleId);
  const stimulus = stimuli.find((entry) => entry.level === 'word' && entry.text === text);
  assert(stimulus, `Pack ${moduleId} has no word "${text}"`);
  await page.waitForFunction(
    (imagePath) =>
      [...document.images].some(
        (image) =>
          image.src.endsWith(imagePath) && image.naturalWidth > 0 && image.checkVisibility(),
      ),
    stimulus.imagePath,
  );
  await waitForFinishedClip(page, stimulus.audioPath);
}
