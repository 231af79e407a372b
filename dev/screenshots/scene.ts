import type { CDPSession, Locator, Page } from 'playwright-core';

import { callControl } from '../driver/controls';
import { tapButton, waitForText } from '../driver/elements';
import type { AppOptions } from '../driver/environment';
import { applyVariant, type VariantName } from './variants';

/** The variant in which the app is driven from one scene to the next. */
const DEFAULT_VARIANT = 'large-light';

export interface SceneOptions {
  /** Scrolled into view in each variant. */
  subject?: Locator;
  /** Also captures the end of the scrolled content, as the scene `<name>-end`. */
  includesEnd?: boolean;
}

export interface SceneContext {
  page: Page;
  /** Hands the current screen to the caller: the screenshot run or the accessibility test. */
  capture(name: string, options?: SceneOptions): Promise<void>;
}

/** The scenes that one install of the app passes through. */
export interface SceneGroup extends AppOptions {
  run(context: SceneContext): Promise<void>;
}

export type SceneVisitor = (scene: {
  name: string;
  variantName: VariantName;
  cdpSession: CDPSession;
}) => Promise<void>;

/** Scrolls the content in the middle of the screen. Returns false when it does not overflow. */
function scrollContent(page: Page, edge: 'start' | 'end'): Promise<boolean> {
  return page.evaluate((isEnd) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    for (; element; element = element.parentElement) {
      const isScrollable = /auto|scroll/.test(getComputedStyle(element).overflowY);
      if (!isScrollable || element.scrollHeight <= element.clientHeight) continue;
      element.scrollTop = isEnd ? element.scrollHeight : 0;
      return true;
    }
    return false;
  }, edge === 'end');
}

/** Reaches each scene of `group` once, and calls `visitScene` in each variant of it. */
export async function visitScenes(
  page: Page,
  group: SceneGroup,
  selectVariants: (sceneName: string) => VariantName[],
  visitScene: SceneVisitor,
): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);

  async function capture(name: string, { subject, includesEnd }: SceneOptions = {}) {
    await page.mouse.move(0, 0);
    const variantNames = selectVariants(name);
    const endVariantNames = includesEnd ? selectVariants(`${name}-end`) : [];
    for (const variantName of variantNames) {
      await applyVariant(page, cdpSession, variantName);
      await (subject ? subject.scrollIntoViewIfNeeded() : scrollContent(page, 'start'));
      await visitScene({ name, variantName, cdpSession });
      if (endVariantNames.includes(variantName) && (await scrollContent(page, 'end'))) {
        await callControl(page, 'waitForLayout');
        await visitScene({ name: `${name}-end`, variantName, cdpSession });
      }
    }
    if ((variantNames.at(-1) ?? DEFAULT_VARIANT) !== DEFAULT_VARIANT)
      await applyVariant(page, cdpSession, DEFAULT_VARIANT);
  }

  await applyVariant(page, cdpSession, DEFAULT_VARIANT);
  await group.run({ page, capture });
}

/** Opens the current screen's info page, captures it as `info-<name>` and closes it. */
export async function captureInfoPage(
  { page, capture }: SceneContext,
  name: string,
  options?: SceneOptions,
): Promise<void> {
  await tapButton(page, 'Information');
  await waitForText(page, 'How it works');
  await capture(`info-${name}`, options);
  await tapButton(page, 'Close');
}
