import { expect } from '@playwright/test';
import { APP_ORIGIN } from './browser';

const getSpacesKey = (user) => `engawa/users/${user.userId}/spaces`;

export async function waitForStoredSpaces(page, user) {
  await expect
    .poll(() =>
      page.evaluate((key) => localStorage.getItem(key), getSpacesKey(user)),
    )
    .not.toBeNull();
}

export async function removeStoredSpaces(page, user) {
  await waitForStoredSpaces(page, user);
  await page.evaluate(
    (key) => localStorage.removeItem(key),
    getSpacesKey(user),
  );
}

/** Restarts the app, and cuts the network just before its bundle runs. */
export async function restartOffline(page) {
  await page.route(`${APP_ORIGIN}/**`, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    const response = await route.fetch();
    if (route.request().resourceType() === 'script') {
      await page.context().setOffline(true);
    }
    await route.fulfill({ response });
  });
  await page.reload();
}
