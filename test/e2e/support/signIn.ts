import type { Page } from '@playwright/test';
import { readSignInCode } from './mail';

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

export function getCodeInput(page: Page) {
  return page.getByRole('textbox', { name: 'Sign-in code' });
}

/** Signs in from Welcome with the code that the SMTP server received. */
export async function signInByEmail(page: Page, email: string) {
  await submitEmail(page, email);
  await getCodeInput(page).fill(await readSignInCode(email));
}

/** Returns a well-formed code that differs from `code`. */
export function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
