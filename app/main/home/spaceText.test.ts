import { createI18n } from '@/locales/createI18n';
import { buildPerson, USER } from '@/test/fakes/models';
import { formatOccupantNames } from './spaceText';

test.each([
  ['en', ['Mio', 'Ren', 'Sora'], 'Mio, Ren, Sora'],
  ['en', ['Yui', 'Jun', 'Leo', 'Nao', 'Aki'], 'Yui and 4 others'],
  ['en', ['Mio', 'Hana'], 'You, Mio'],
  ['ja', ['Mio', 'Ren', 'Sora', 'Hana'], 'あなた、ほか3人'],
])('in %s, the occupants %j read %j', (language, names, expected) => {
  const { t } = createI18n(language);

  expect(formatOccupantNames(t, names.map(buildPerson), USER.userId)).toBe(
    expected,
  );
});
