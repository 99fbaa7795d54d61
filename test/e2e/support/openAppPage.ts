import type { Browser, ViewportSize } from '@playwright/test';
import { FIREBASE_OPTIONS } from '@/dev/ports';
import type { HeadlessAccount } from '@/dev/server/headlessUser';
import type { Language } from '@/domain/language';
import { APP_ORIGIN } from './browser';

const LOCALES = { en: 'en-US', ja: 'ja-JP' };

export interface AppPageOptions {
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
  timeZone?: string;
  reducedMotion?: 'reduce' | 'no-preference';
  clockSkewMs?: number;
  /** Serves the app. The dev entry derives the backend's ports from it. */
  origin?: string;
  /** Run in every frame before the app's code. */
  initScripts?: (() => void)[];
  [queryParameter: string]: unknown;
}

/** Returns the local storage in which the Auth SDK would have persisted the session of `user`. */
function getSignedInStorage(user: HeadlessAccount, origin: string) {
  const session = {
    name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    value: JSON.stringify(user.firebase.auth.currentUser),
  };
  return {
    cookies: [],
    origins: [{ origin, localStorage: [session] }],
  };
}

/**
 * Opens the app in a new browser context, signed in as `user` unless it is null.
 * Options other than the named ones become query parameters of the dev entry.
 */
export async function openAppPage(
  browser: Browser,
  user: HeadlessAccount | null,
  {
    language = 'en',
    colorScheme = 'light',
    viewport,
    timeZone,
    reducedMotion,
    clockSkewMs = 0,
    origin = APP_ORIGIN,
    initScripts = [],
    ...query
  }: AppPageOptions,
) {
  const context = await browser.newContext({
    locale: LOCALES[language],
    colorScheme,
    // An undefined value would override the default in playwright.config.ts.
    ...(viewport && { viewport }),
    ...(timeZone && { timezoneId: timeZone }),
    reducedMotion,
    storageState: user ? getSignedInStorage(user, origin) : undefined,
    permissions: [
      'clipboard-read',
      'clipboard-write',
      ...(query.microphone === 'denied' ? [] : ['microphone']),
    ],
  });
  if (clockSkewMs !== 0)
    await context.clock.setSystemTime(Date.now() + clockSkewMs);
  for (const script of initScripts) await context.addInitScript(script);
  const page = await context.newPage();
  await page.goto(
    `${origin}/?${new URLSearchParams({ panel: 'off', voice: 'fake', ...query })}`,
  );
  return page;
}
