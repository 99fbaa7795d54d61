import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { AppError, ErrorReason } from '@/domain/errors';

const CODES_BY_REASON: Record<ErrorReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  'profile-missing': 'failed-precondition',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'mail-failed': 'unavailable',
  'code-invalid': 'invalid-argument',
  'code-expired': 'failed-precondition',
  'code-exhausted': 'resource-exhausted',
  'friend-code-unknown': 'not-found',
  'friend-code-own': 'invalid-argument',
  'friend-blocked': 'failed-precondition',
  'friend-limit': 'resource-exhausted',
  'request-missing': 'not-found',
  'not-friend': 'failed-precondition',
  'no-access': 'permission-denied',
  'space-full': 'resource-exhausted',
  'space-deleted': 'not-found',
  'space-unavailable': 'failed-precondition',
  'not-present': 'failed-precondition',
  'focus-running': 'already-exists',
  network: 'unavailable',
  unknown: 'unknown',
};

export function toHttpsError({ details, message }: AppError): HttpsError {
  return new HttpsError(CODES_BY_REASON[details.reason], message, details);
}
