import { readSignInCode } from './mail';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Presses the button `name`, then the button of the same name that confirms it. */
export async function pressAndConfirm(page, name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Signs in from the Welcome screen with the first code sent to `email`. */
export async function signInByEmail(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
}
