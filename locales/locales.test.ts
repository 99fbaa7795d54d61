import { createI18n } from './createI18n';
import { en } from './en';
import { formatError } from './formatError';
import { ja } from './ja';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key that both languages need to the placeholders in its text. */
function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listEntries(resource)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

test('Japanese has every English key with the same placeholders', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

test.each(["O'Neil & <b>", '{{name}}', '$t(common.back)', '$&'])(
  'the name %j stays text in a translation',
  (name) => {
    expect(createI18n('en').t('common.namedFreeSpace', { name })).toBe(
      `${name}’s Free space`,
    );
  },
);

test.each([
  [{ reason: 'space-full', spaceType: 'room' }, 'Room is full (6/6)'],
  [{ reason: 'space-full', spaceType: 'free' }, 'Free space is full (20/20)'],
  [
    { reason: 'rate-limited', retryAfterMs: 61_000 },
    'Too many tries. Try again in 2 minutes.',
  ],
  [
    { reason: 'invalid-input', issue: 'text-too-long', maxLength: 30 },
    'Use 30 characters or fewer.',
  ],
])('%j reads %j', (details, expected) => {
  expect(formatError(createI18n('en').t, details)).toBe(expected);
});
