import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Page } from 'playwright-core';

import { getButton } from '../../dev/driver/elements';
import { visitScenes } from '../../dev/screenshots/scene';
import { GROUP_NAMES, SCENE_GROUPS } from '../../dev/screenshots/scenes';
import { VARIANTS, type VariantName } from '../../dev/screenshots/variants';
import { testApp } from './app-fixture';
import { listLowContrastText, listUnnamedControls } from './axe-checks';

const DRILL_BUTTON_NAME = /^(Correct|Almost|Incorrect|Not correct|Finish)$/;
/** The info page that has every kind of section. */
const INFO_SCENE_NAME = 'info-word-child';
/** The `sounds` group repeats other groups' screens, at the cost of two more pack installs. */
const TESTED_GROUP_NAMES = GROUP_NAMES.filter((name) => name !== 'sounds');
/** The crash scene renders an error log entry that has no date. */
const CRASH_SCENE_ERROR = /Invalid time value/;

async function listClippedButtons(page: Page): Promise<string[]> {
  const { viewport, insets } = VARIANTS['small-light'];
  const buttons = await getButton(page, DRILL_BUTTON_NAME).evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel,
      box: element.getBoundingClientRect().toJSON() as DOMRect,
    })),
  );
  assert(buttons.length > 0, `No button matches ${DRILL_BUTTON_NAME}`);
  return buttons
    .filter(
      ({ box }) =>
        box.left < 0 ||
        box.right > viewport.width ||
        box.top < insets.top ||
        box.bottom > viewport.height,
    )
    .map(({ name, box }) => `"${name}" is outside the viewport: ${JSON.stringify(box)}`);
}

const CHECKS = {
  'large-light': async (page: Page) => [
    ...(await listUnnamedControls(page)),
    ...(await listLowContrastText(page)),
  ],
  'large-dark': listLowContrastText,
  'small-light': listClippedButtons,
};

function selectVariants(sceneName: string): VariantName[] {
  // axe also checks content that is scrolled out of view, and the info pages share one screen.
  const isInfoPage = sceneName.startsWith('info-') && sceneName !== INFO_SCENE_NAME;
  if (isInfoPage || sceneName.endsWith('-end')) return [];
  const variantNames: VariantName[] = ['large-dark', 'large-light'];
  return sceneName.startsWith('drill-') ? ['small-light', ...variantNames] : variantNames;
}

describe('controls have names, text has contrast and score buttons fit', { concurrency: 3 }, () => {
  for (const groupName of TESTED_GROUP_NAMES) {
    const group = SCENE_GROUPS[groupName];
    test(groupName, () =>
      testApp({ ...group, expectedError: CRASH_SCENE_ERROR }, async ({ page }) => {
        const violations: string[] = [];
        await visitScenes(page, group, selectVariants, async ({ name, variantName }) => {
          const messages = await CHECKS[variantName as keyof typeof CHECKS](page);
          violations.push(...messages.map((message) => `${name}, ${variantName}: ${message}`));
        });
        assert.deepEqual(violations, []);
      }),
    );
  }
});
