import type { Page } from 'playwright-core';

import type { DriverControls } from './web/entry';

/** Calls a function of the page's `driverControls`. */
export function callControl<Name extends keyof DriverControls>(
  page: Page,
  name: Name,
  ...values: Parameters<DriverControls[Name]>
): Promise<Awaited<ReturnType<DriverControls[Name]>>> {
  return page.evaluate(
    (call) => Reflect.apply(driverControls[call.name], undefined, call.values) as never,
    { name: name as keyof DriverControls, values: values as unknown[] },
  );
}

/** Plays clips at four times their speed and shortens the pauses between them. */
export async function speedUpApp(page: Page): Promise<void> {
  await callControl(page, 'setPlaybackMode', 'fast');
  await callControl(page, 'setTimeoutMode', 'fast');
}

/** Resolves once the latest clip has a URI that contains `uriPart` and has played to its end. */
export async function waitForFinishedClip(page: Page, uriPart: string): Promise<void> {
  await page.waitForFunction((part) => {
    const clip = driverControls.listPlayedClips().at(-1);
    return clip?.result === 'finished' && clip.uri.includes(part);
  }, uriPart);
}
