import { FIREBASE_OPTIONS } from '@/dev/ports';
import { APP_ORIGIN } from './browser';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };

/** Returns the local storage in which the Auth SDK would have persisted the session of `user`. */
function getSignedInStorage(user) {
  const session = {
    name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    value: JSON.stringify(user.firebase.auth.currentUser),
  };
  return {
    cookies: [],
    origins: [{ origin: APP_ORIGIN, localStorage: [session] }],
  };
}

/**
 * Opens the app in a new browser context, signed in as `user` unless it is null.
 * Options other than the named ones become query parameters of the dev entry.
 */
export async function openAppPage(
  browser,
  user,
  {
    language = 'en',
    colorScheme = 'light',
    viewport,
    timeZone,
    reducedMotion,
    clockSkewMs = 0,
    ...query
  },
) {
  const context = await browser.newContext({
    locale: LOCALES[language],
    colorScheme,
    // An undefined value would override the default in playwright.config.ts.
    ...(viewport && { viewport }),
    ...(timeZone && { timezoneId: timeZone }),
    reducedMotion,
    storageState: user ? getSignedInStorage(user) : undefined,
    permissions: [
      'clipboard-read',
      'clipboard-write',
      ...(query.microphone === 'denied' ? [] : ['microphone']),
    ],
  });
  if (clockSkewMs !== 0)
    await context.clock.setSystemTime(Date.now() + clockSkewMs);
  const page = await context.newPage();
  await page.goto(
    `/?${new URLSearchParams({ panel: 'off', voice: 'fake', ...query })}`,
  );
  return page;
}
