import { getCalendars, getLocales } from 'expo-localization';
import { languageSchema, type Language } from '@/domain/language';

/** Returns the first supported language in the user's preference order, or English. */
export function getLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const { data: language } = languageSchema.safeParse(languageCode);
    if (language) return language;
  }
  return 'en';
}

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function uses24HourClock(): boolean | null {
  return getCalendars()[0].uses24hourClock;
}
