import axe from 'axe-core';
import type { Page } from 'playwright-core';

const NAME_RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
];

async function runAxe(page: Page, ruleIds: string[]) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const pageAxe = Reflect.get(globalThis, 'axe') as typeof axe;
    const { violations, passes } = await pageAxe.run(
      // Icons and the tabs behind the current one.
      { exclude: '[aria-hidden="true"]' },
      { runOnly, selectors: false, preload: false },
    );
    return {
      hasPasses: passes.length > 0,
      messages: violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html}`),
      ),
    };
  }, ruleIds);
}

export async function listUnnamedControls(page: Page): Promise<string[]> {
  return (await runAxe(page, NAME_RULE_IDS)).messages;
}

/**
 * axe does not judge text under a transparent overlay or on a gradient. This hides the overlay that
 * hosts flash messages and fills each gradient with its color at `stopIndex`. Canceling the
 * returned animations restores the page.
 */
function flattenBackgrounds(page: Page, stopIndex: number) {
  return page.evaluateHandle((index) => {
    const animations: Animation[] = [];
    let hasGradient = false;
    for (const element of document.querySelectorAll('div')) {
      const { backgroundImage, position } = element.style;
      const color = backgroundImage.match(/rgba?\(.*?\)/g)?.at(index);
      const isOverlay =
        position === 'absolute' &&
        element.offsetWidth === innerWidth &&
        element.querySelector('button') === null &&
        getComputedStyle(element).pointerEvents === 'none';
      // A finished animation overrides the style without changing the attribute that React owns.
      const options = { fill: 'forwards' } as const;
      if (isOverlay) animations.push(element.animate({ visibility: 'hidden' }, options));
      if (color && element.checkVisibility()) {
        hasGradient = true;
        animations.push(
          element.animate({ backgroundImage: 'none', backgroundColor: color }, options),
        );
      }
    }
    return { animations, hasGradient };
  }, stopIndex);
}

export async function listLowContrastText(page: Page): Promise<string[]> {
  const messages: string[] = [];
  for (const stopIndex of [0, -1]) {
    const overrides = await flattenBackgrounds(page, stopIndex);
    const result = await runAxe(page, ['color-contrast']);
    messages.push(...result.messages);
    if (!result.hasPasses) messages.push('color-contrast: axe could not judge any text');
    const hasGradient = await overrides.evaluate((value) => {
      for (const animation of value.animations) animation.cancel();
      return value.hasGradient;
    });
    if (!hasGradient) break;
  }
  return messages;
}
