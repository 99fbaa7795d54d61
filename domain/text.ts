import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/v3';
import {
  MAX_CODE_UNITS_PER_GRAPHEME,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_GOAL_LENGTH,
  MAX_ROOM_NAME_LENGTH,
} from './limits';

/** Controls, lone surrogates, line separators, bidirectional overrides and isolates. */
const UNSUPPORTED_CHARACTER =
  /[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u;
/** Excludes spaces, format characters, marks and the blank Hangul and Braille fillers. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const LATIN_DIACRITIC = /[\u0300-\u036F]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Zs}+/gu, ' ')
    .trim();
}

/** The length that limits apply to: grapheme clusters after normalisation. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name);
  return firstGrapheme.toUpperCase();
}

/** Folds case, width, diacritics, kana script and whitespace for substring search. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC, '')
    .replace(KATAKANA, (character) =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    )
    .replace(/\s/g, '')
    .toLowerCase();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .transform(normalizeText)
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
        countGraphemes(text) <= maxLength,
      { message: 'text-too-long', params: { maxLength } },
    )
    .refine(
      (text) => !UNSUPPORTED_CHARACTER.test(text),
      'text-unsupported-character',
    );
}

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).refine(
    (text) => VISIBLE_CHARACTER.test(text),
    'text-empty',
  );
}

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);
export const roomNameSchema = createNameSchema(MAX_ROOM_NAME_LENGTH);
/** The empty string means no goal. */
export const goalSchema = createTextSchema(MAX_GOAL_LENGTH);
