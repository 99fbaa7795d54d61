import { parseCodeInput } from './parseCodeInput';

test.each([
  ['a typed digit is appended', '48', '4', '48'],
  ['a deleted digit is removed', '4', '48', '4'],
  ['a letter is ignored', '48a', '48', '48'],
  ['a seventh digit is ignored', '4829137', '482913', '482913'],
  ['full-width digits are folded', '０１２　３４５', '', '012345'],
  ['a hyphen is ignored', '482-913', '', '482913'],
  ['a pasted code replaces typed digits', '12482913', '12', '482913'],
  ['an autofilled code may start with typed digits', '482913', '48', '482913'],
  ['a pasted sentence yields its code', 'For 10 min: 482913.', '', '482913'],
])('%s', (_title, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
