import { createI18n } from '@/locales/createI18n';
import { test } from '@/test/e2e/support/fixtures';
import { captureScene } from './captureScene';

export * from '@/test/e2e/support/fixtures';

/** A test that runs once per language. `openApp` and `t` use that language. */
export const scene = test.extend({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createI18n(language).t),

  openApp: ({ openApp, language }, provide) =>
    provide((user, options) =>
      openApp(user, { language, reducedMotion: 'reduce', ...options }),
    ),

  capture: ({ language }, provide) =>
    provide((page, name, options) =>
      captureScene(page, name, { language, ...options }),
    ),
});
