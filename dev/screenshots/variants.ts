import type { CDPSession, Page } from 'playwright-core';

import { callControl } from '../driver/controls';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

/** Ordered so that neighbors differ in as few properties as possible. */
export const VARIANTS = {
  'large-light': { ...DEVICES.large, colorScheme: 'light', fontScale: 1 },
  'large-dark': { ...DEVICES.large, colorScheme: 'dark', fontScale: 1 },
  'large-text200': { ...DEVICES.large, colorScheme: 'light', fontScale: 2 },
  'small-text200': { ...DEVICES.small, colorScheme: 'light', fontScale: 2 },
  'small-light': { ...DEVICES.small, colorScheme: 'light', fontScale: 1 },
  'small-dark': { ...DEVICES.small, colorScheme: 'dark', fontScale: 1 },
  'tablet-dark': { ...DEVICES.tablet, colorScheme: 'dark', fontScale: 1 },
  'tablet-light': { ...DEVICES.tablet, colorScheme: 'light', fontScale: 1 },
} as const;

export type VariantName = keyof typeof VARIANTS;
export const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];

/** Less than the height of any sheet. */
const RESIZE_STEP = 160;

/** A sheet closes when the window's bottom edge jumps above it, so the window shrinks in steps. */
async function shrinkWindowUnderSheet(page: Page, targetHeight: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? DEVICES.large.viewport;
  if (height <= targetHeight || (await page.getByRole('dialog').count()) === 0) return;
  for (
    let stepHeight = height - RESIZE_STEP;
    stepHeight > targetHeight;
    stepHeight -= RESIZE_STEP
  ) {
    await page.setViewportSize({ width, height: stepHeight });
    await callControl(page, 'waitForLayout');
  }
}

/** Changes the simulated phone in place and waits for the app to follow. */
export async function applyVariant(page: Page, cdpSession: CDPSession, name: VariantName) {
  const { viewport, insets, colorScheme, fontScale } = VARIANTS[name];
  await shrinkWindowUnderSheet(page, viewport.height);
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets }),
    callControl(page, 'setFontScale', fontScale),
  ]);
  await callControl(page, 'waitForLayout');
}
