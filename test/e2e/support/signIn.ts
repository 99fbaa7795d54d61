import { readSignInCode } from './mail';

export async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

export function getCodeInput(page) {
  return page.getByRole('textbox', { name: 'Sign-in code' });
}

/** Signs in from Welcome with the code that the SMTP server received. */
export async function signInByEmail(page, email) {
  await submitEmail(page, email);
  await getCodeInput(page).fill(await readSignInCode(email));
}

/** Returns a well-formed code that differs from `code`. */
export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}
