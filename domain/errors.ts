/** Why an input was rejected. Schemas in `domain/` use these as issue messages. */
export const INPUT_ISSUES = [
  'text-empty',
  'text-too-long',
  'text-unsupported-character',
  'email-invalid',
  'sign-in-code-format',
  'friend-code-format',
  'avatar-invalid',
  'avatar-too-large',
  'quiet-hours-equal',
] as const;
export type InputIssue = (typeof INPUT_ISSUES)[number];

/** Why the server refused a request; sent as `HttpsError.details.reason`. */
export const REFUSAL_REASONS = [
  'unauthenticated',
  'profile-missing',
  'invalid-input',
  'rate-limited',
  'mail-failed',
  'code-invalid',
  'code-expired',
  'code-exhausted',
  'friend-code-unknown',
  'friend-code-own',
  'friend-blocked',
  'friend-limit',
  'request-missing',
  'not-friend',
  'no-access',
  'space-full',
  'space-deleted',
  'space-unavailable',
  'not-present',
  'focus-running',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** `network` and `unknown` originate on the client. */
export type ErrorReason = RefusalReason | 'network' | 'unknown';

export interface ErrorDetails {
  reason: ErrorReason;
  /** With `invalid-input`, when the cause is one that a user can correct. */
  issue?: InputIssue;
  /** With the issue `text-too-long`. */
  maxLength?: number;
  /** With `space-full`. */
  spaceType?: 'room' | 'free';
  /** With `rate-limited`. */
  retryAfterMs?: number;
  /** With `code-invalid`. */
  remainingAttempts?: number;
}

/** A failure that the app can explain to the user from `details`. */
export class AppError extends Error {
  constructor(
    readonly details: ErrorDetails,
    message: string = `Request failed with reason "${details.reason}"`,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError ? error.details : { reason: 'unknown' };
}
