import type { ErrorDetails, ErrorReason } from '@/domain/errors';

const RETRYABLE_REASONS: ErrorReason[] = ['network', 'mail-failed', 'unknown'];

/** Whether the same input may succeed on another attempt. */
export function isRetryable(error: ErrorDetails | null): boolean {
  return error !== null && RETRYABLE_REASONS.includes(error.reason);
}
