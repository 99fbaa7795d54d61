import fc from 'fast-check';
import { doc, updateDoc } from 'firebase/firestore';
import { MAX_CODE_UNITS_PER_GRAPHEME, MAX_GOAL_LENGTH } from '@/domain/limits';
import { goalSchema } from '@/domain/text';
import { isAllowed } from './support/environment';

function isGoalAllowed(goal) {
  return isAllowed('owner', (db) =>
    updateDoc(doc(db, 'spaces/room/presence/owner'), { goal }),
  );
}

/** Graphemes whose count the rules can determine. */
const COUNTED_GRAPHEMES = [
  'a',
  'é',
  'Ж',
  'あ',
  'ー',
  '縁',
  '한',
  '🍵',
  '👩‍🎨',
  '👍🏽',
  '👨‍👩‍👧‍👦',
  '1️⃣',
];
const OTHER_GRAPHEMES = ['🇯🇵', '❤️‍🔥', '🏴󠁧󠁢󠁥󠁮󠁧󠁿', 'ｶﾞ', 'क्षि', 'น้ำ', '𠮷', '\u0600a'];

test.each([...COUNTED_GRAPHEMES, ...OTHER_GRAPHEMES])(
  'allows 60 times %s, like goalSchema',
  async (grapheme) => {
    const goal = goalSchema.parse(grapheme.repeat(MAX_GOAL_LENGTH));
    expect(await isGoalAllowed(goal)).toBe(true);
  },
);

test.each(COUNTED_GRAPHEMES)('denies 61 times %s', async (grapheme) => {
  expect(await isGoalAllowed(grapheme.repeat(MAX_GOAL_LENGTH + 1))).toBe(false);
});

test('denies more code units than goalSchema allows', async () => {
  const markCount = MAX_GOAL_LENGTH * MAX_CODE_UNITS_PER_GRAPHEME;
  expect(await isGoalAllowed(`a${'\u0301'.repeat(markCount)}`)).toBe(false);
});

test.each(['\n', '\u0000', '\u2028', '\u202E', '\u2066'])(
  'denies the character %j',
  async (character) =>
    expect(await isGoalAllowed(`a${character}b`)).toBe(false),
);

test('allows random text that goalSchema accepts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: 'grapheme',
        minLength: 58,
        maxLength: MAX_GOAL_LENGTH,
      }),
      async (text) => {
        const { success, data: goal } = goalSchema.safeParse(text);
        fc.pre(success);
        expect(await isGoalAllowed(goal)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 15 },
  ));
