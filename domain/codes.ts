import * as z from 'zod/v3';
import type { InputIssue } from './errors';
import { FRIEND_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';

/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const MAX_EMAIL_LENGTH = 254;
/** Whitespace, format characters, dashes, and the long vowel mark that a Japanese keyboard types for "-". */
const SEPARATOR = /[\s\p{Cf}\p{Pd}\u2212\u30FC]/gu;

/** Folds the width and case of a typed code and removes its separators. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR, '').toUpperCase();
}

/** Groups a friend code for display: "K7QM 4XRD". */
export function formatFriendCode(friendCode: string): string {
  const groupLength = FRIEND_CODE_LENGTH / 2;
  return `${friendCode.slice(0, groupLength)} ${friendCode.slice(groupLength)}`;
}

export const emailSchema = z
  .string()
  .transform((text) => text.normalize('NFKC').trim().toLowerCase())
  .pipe(z.string().max(MAX_EMAIL_LENGTH, 'email-invalid'))
  .pipe(z.string().email('email-invalid'));

function createCodeSchema(pattern: RegExp, issue: InputIssue) {
  return z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(pattern, issue));
}

export const signInCodeSchema = createCodeSchema(
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
  'sign-in-code-format',
);

export const friendCodeSchema = createCodeSchema(
  new RegExp(`^[A-Z0-9]{${FRIEND_CODE_LENGTH}}$`),
  'friend-code-format',
);
