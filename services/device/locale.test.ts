import { getLocales } from 'expo-localization';
import { getLanguage } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['ko', 'ja'], 'ja'],
  [['fr', null], 'en'],
])('the preferred languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );
  expect(getLanguage()).toBe(expected);
});
