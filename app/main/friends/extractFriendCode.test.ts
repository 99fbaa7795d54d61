import { createI18n } from '@/locales/createI18n';
import { extractFriendCode } from './extractFriendCode';

const LINK = 'engawa://friend/K7QM4XRD';

test.each([
  LINK,
  ' ENGAWA://friend/k7qm4xrd ',
  `「${LINK}」です。`,
  `Add me (${LINK}).`,
  'ｅｎｇａｗａ：／／ｆｒｉｅｎｄ／Ｋ７ＱＭ４ＸＲＤ',
])('extracts the code from %j', (text) => {
  expect(extractFriendCode(text)).toBe('K7QM4XRD');
});

test.each(['en', 'ja'])(
  'extracts the code from the %s share text',
  (language) => {
    const shareText = createI18n(language).t('friends.code.shareText', {
      code: 'K7QM 4XRD',
      link: LINK,
    });

    expect(extractFriendCode(shareText)).toBe('K7QM4XRD');
  },
);

test.each(['k7qm 4xrd', `${LINK}9`, 'engawa://space/K7QM4XRD', ''])(
  'returns %j unchanged, since it has no friend link',
  (text) => {
    expect(extractFriendCode(text)).toBe(text);
  },
);
