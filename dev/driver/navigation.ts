import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import type { Audience } from '@/domain/audience';
import type { ModuleId } from '@/domain/steps';

import { fillField, getButton, matchFirstPart, selectOption, tapButton } from './elements';
import { INSTALL_TIMEOUT_MS } from './environment';

const AUDIENCE_LABELS = { child: 'A child', adult: 'An adult', self: 'Myself' };

export function openTab(page: Page, name: 'Home' | 'Students' | 'Progress' | 'Settings') {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function goBack(page: Page): Promise<void> {
  return tapButton(page, 'Back');
}

/** As Android's back button does. Requires an open sheet. */
export async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** From any list of module cards. */
export async function downloadModule(page: Page, moduleId: ModuleId): Promise<void> {
  await tapButton(page, `Download the ${moduleId} sound`);
  await waitForInstalledModule(page, moduleId);
}

export function waitForInstalledModule(page: Page, moduleId: ModuleId): Promise<void> {
  const name = new RegExp(`^(Use|Remove) the ${moduleId} sound$`);
  return getButton(page, name).waitFor({ timeout: INSTALL_TIMEOUT_MS });
}

/** From Module Select to Home. */
export function selectModule(page: Page, moduleId: ModuleId): Promise<void> {
  return tapButton(page, `Use the ${moduleId} sound`);
}

/** From any tab. Ends on the Students tab. */
export async function addStudent(
  page: Page,
  { name, audience, moduleId }: { name: string; audience: Audience; moduleId: ModuleId },
): Promise<void> {
  await openTab(page, 'Students');
  await tapButton(page, 'Add student');
  await fillField(page, 'Name', name);
  await selectOption(page, AUDIENCE_LABELS[audience]);
  await selectOption(page, `${moduleId} sound`);
  await tapButton(page, 'Save');
  await getButton(page, matchFirstPart(name)).waitFor();
}

/** From any tab to Student Detail. */
export async function openStudent(page: Page, name: string): Promise<void> {
  await openTab(page, 'Students');
  await tapButton(page, matchFirstPart(name));
  await getButton(page, 'Change level').waitFor();
}

/** From any tab. `title` is that of a row of Settings. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, matchFirstPart(title));
}

/** Taps a button that opens the share sheet, and returns the shared file's content. */
export async function shareFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

/** Taps a button that opens the file picker, and picks a file with the content `buffer`. */
export async function pickFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: 'backup.db', mimeType: 'application/octet-stream', buffer });
}
