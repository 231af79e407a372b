import type { CDPSession, Locator, Page } from 'playwright-core';

import { callControl } from '../driver/controls';
import { tapButton, waitForText } from '../driver/elements';
import type { AppOptions } from '../driver/environment';
import { applyVariant, type VariantName } from './variants';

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
    const container = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' &&
          element.scrollHeight > element.clientHeight,
      );
    if (container) container.scrollTop = isEnd ? container.scrollHeight : 0;
    return container !== undefined;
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
    for (const variantName of selectVariants(name)) {
      await applyVariant(page, cdpSession, variantName);
      await (subject ? subject.scrollIntoViewIfNeeded() : scrollContent(page, 'start'));
      await visitScene({ name, variantName, cdpSession });
      if (includesEnd && (await scrollContent(page, 'end'))) {
        await callControl(page, 'waitForLayout');
        await visitScene({ name: `${name}-end`, variantName, cdpSession });
      }
    }
    await applyVariant(page, cdpSession, 'large-light');
  }

  await applyVariant(page, cdpSession, 'large-light');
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
