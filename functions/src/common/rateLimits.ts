import {
  FieldValue,
  type Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@/domain/limits';
import { HOUR_MS } from '@/domain/time';
import { getCollection } from './collections';
import { hashText } from './hashText';
import type { UnitOfWork } from './UnitOfWork';

/** Sliding windows; a request must fit every window of its limit. */
export const RATE_LIMITS = {
  codesPerEmail: [
    { maxCount: 1, windowMs: SIGN_IN_CODE_RESEND_INTERVAL_MS },
    { maxCount: 5, windowMs: HOUR_MS },
  ],
  // Mobile carriers put many subscribers behind one IP address.
  codesPerIpAddress: [{ maxCount: 200, windowMs: HOUR_MS }],
  friendCodeLookups: [{ maxCount: 60, windowMs: HOUR_MS }],
  blocks: [{ maxCount: 60, windowMs: HOUR_MS }],
  roomCreations: [{ maxCount: 60, windowMs: HOUR_MS }],
  profileUpdates: [{ maxCount: 60, windowMs: HOUR_MS }],
};
type RateLimitName = keyof typeof RATE_LIMITS;

function getRateLimitRef(db: Firestore, name: RateLimitName, subject: string) {
  return getCollection(db, 'rateLimits').doc(hashText(`${name}:${subject}`));
}

/**
 * Counts one request by `subject`, provided that `unit` commits.
 * @throws AppError with reason `rate-limited` and `retryAfterMs`.
 */
export async function consumeRateLimit(
  unit: UnitOfWork,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { nowMs } = unit;
  const windows = RATE_LIMITS[name];
  const reference = getRateLimitRef(unit.db, name, subject);
  const requestTimesMs = (await unit.get(reference))?.requestTimesMs ?? [];

  const retryAfterMs = Math.max(
    ...windows.map(
      ({ maxCount, windowMs }) =>
        (requestTimesMs.at(-maxCount) ?? -Infinity) + windowMs - nowMs,
    ),
  );
  if (retryAfterMs > 0) {
    throw new AppError(
      { reason: 'rate-limited', retryAfterMs },
      `Rate limit "${name}" exceeded; retry after ${retryAfterMs} ms`,
    );
  }

  const retentionMs = Math.max(...windows.map(({ windowMs }) => windowMs));
  unit.set(reference, {
    requestTimesMs: [...requestTimesMs, nowMs].filter(
      (timeMs) => timeMs > nowMs - retentionMs,
    ),
    expiresAt: Timestamp.fromMillis(nowMs + retentionMs),
  });
}

/** Uncounts the request that `subject` made at `requestTimeMs`. */
export async function refundRateLimit(
  db: Firestore,
  name: RateLimitName,
  subject: string,
  requestTimeMs: number,
): Promise<void> {
  await getRateLimitRef(db, name, subject).update({
    requestTimesMs: FieldValue.arrayRemove(requestTimeMs),
  });
}
