import { createI18n } from '@/locales/createI18n';
import type { AppContext, Services } from './context';
import { createLinkStore } from './linkStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore } from './sessionStore';

export type AppStores = ReturnType<typeof createAppStores>;

/** The stores that live as long as the app. `session` owns the signed-in user's. */
export function createAppStores(services: Services) {
  const preferences = createPreferencesStore(services.device);
  const i18n = createI18n(preferences.getState().language);
  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) void i18n.changeLanguage(language);
  });

  const context: AppContext = { ...services, i18n, preferences };
  return {
    device: services.device,
    i18n,
    preferences,
    links: createLinkStore(services),
    session: createSessionStore(context),
  };
}
