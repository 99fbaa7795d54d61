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
