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
  'tablet-dark': { ...DEVICES.tablet, colorScheme: 'dark', fontScale: 1 },
  'small-dark': { ...DEVICES.small, colorScheme: 'dark', fontScale: 1 },
  'small-light': { ...DEVICES.small, colorScheme: 'light', fontScale: 1 },
  'tablet-light': { ...DEVICES.tablet, colorScheme: 'light', fontScale: 1 },
  'small-text200': { ...DEVICES.small, colorScheme: 'light', fontScale: 2 },
  'large-text200': { ...DEVICES.large, colorScheme: 'light', fontScale: 2 },
} as const;

export type VariantName = keyof typeof VARIANTS;
export const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];

/** Changes the simulated phone in place and waits for the app to follow. */
export async function applyVariant(page: Page, cdpSession: CDPSession, name: VariantName) {
  const { viewport, insets, colorScheme, fontScale } = VARIANTS[name];
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets }),
    callControl(page, 'setFontScale', fontScale),
  ]);
  await callControl(page, 'waitForLayout');
}
