import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Presses the button `name`, then the button of the same name that confirms it. */
export async function pressAndConfirm(page: Page, name: string) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}
