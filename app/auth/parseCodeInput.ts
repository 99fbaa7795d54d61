import { normalizeCode } from '@/domain/codes';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';

const COMPLETE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/**
 * Returns the digits to show after the input changed from `previousCode` to
 * `text`. A pasted or autofilled code replaces any digits typed before it.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const normalizedText = normalizeCode(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  return (
    COMPLETE_CODE.exec(insertedText)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
