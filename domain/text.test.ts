import { parseInput } from './parseInput';
import { displayNameSchema, getInitial, goalSchema, toSearchKey } from './text';

function getRefusal(schema, input) {
  try {
    return parseInput(schema, input);
  } catch (error) {
    return error.details;
  }
}

test.each([
  ['  Hana ', 'Hana'],
  ['\u3000山田\u3000\u3000花\u3000', '山田 花'],
  ['Rene\u0301', 'René'],
  ["O'Neil <b>", "O'Neil <b>"],
  ['👩‍🎨'.repeat(20), '👩‍🎨'.repeat(20)],
])('the name %j is accepted as %j', (input, expected) => {
  expect(parseInput(displayNameSchema, input)).toBe(expected);
});

test.each([
  ['', 'text-empty'],
  [' \u3000', 'text-empty'],
  ['\u200B\u3164', 'text-empty'],
  ['👩‍🎨'.repeat(21), 'text-too-long'],
  [`x${'\u0301'.repeat(400)}`, 'text-too-long'],
  ['Ha\nna', 'text-unsupported-character'],
  ['\u202EHana', 'text-unsupported-character'],
  ['Hana\uD83D', 'text-unsupported-character'],
])('invalid name %# is refused', (input, issue) => {
  expect(getRefusal(displayNameSchema, input)).toMatchObject({ issue });
});

test('a refusal for length names the limit', () => {
  expect(getRefusal(goalSchema, 'a'.repeat(61))).toEqual({
    reason: 'invalid-input',
    issue: 'text-too-long',
    maxLength: 60,
  });
});

test('a blank goal means no goal', () => {
  expect(parseInput(goalSchema, '  ')).toBe('');
});

test('the initial of a name is its whole first grapheme', () => {
  expect(getInitial('👩‍🎨 Mio')).toBe('👩‍🎨');
});

test.each([
  ['ＨＡＮＡ', 'hana'],
  ['José', 'jose'],
  ['ﾊﾞﾅﾅ', 'ばなな'],
  ['山田 花', '山田花'],
])('%s and %s have the same search key', (first, second) => {
  expect(toSearchKey(first)).toBe(toSearchKey(second));
});
