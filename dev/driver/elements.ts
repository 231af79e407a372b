import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** A sheet or a confirmation. */
export function getDialog(page: Page, name: Name): Locator {
  return page.getByRole('dialog', { name, exact: true });
}

/** Ignores the screens below the current one, which stay in the DOM. */
export function getText(scope: Scope, text: Name): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

export function tapButton(scope: Scope, name: Name): Promise<void> {
  return getButton(scope, name).click();
}

export function selectOption(scope: Scope, name: Name): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(scope: Scope, name: Name, value: string): Promise<void> {
  return scope.getByRole('textbox', { name, exact: true }).fill(value);
}

export function waitForText(scope: Scope, text: Name): Promise<void> {
  return getText(scope, text).waitFor();
}

export function waitForHeading(scope: Scope, name: Name): Promise<void> {
  return scope.getByRole('heading', { name, exact: true }).first().waitFor();
}

/** Matches an accessible name that is `text`, or `text` followed by a comma and details. */
export function matchFirstPart(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}
