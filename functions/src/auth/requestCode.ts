import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { CallableRequest } from '@/domain/callables';
import { AppError } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '@/domain/limits';
import type { Backend } from '../common/Backend';
import { consumeRateLimit, refundRateLimit } from '../common/rateLimits';
import { UnitOfWork } from '../common/UnitOfWork';
import { formatSignInMail } from './formatSignInMail';
import { getSignInCodeRef, hashWithKey } from './signInCodes';

export async function requestCode(
  backend: Backend,
  request: CallableRequest<'requestCode'> & { ipAddress: string },
): Promise<void> {
  const { email, language, ipAddress } = request;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const codeRef = getSignInCodeRef(backend, email);
  const ipAddressHash = hashWithKey(backend, ipAddress);

  const requestTimeMs = await UnitOfWork.run(backend, async (unit) => {
    await consumeRateLimit(unit, 'codesPerEmail', codeRef.id);
    await consumeRateLimit(unit, 'codesPerIpAddress', ipAddressHash);
    return unit.nowMs;
  });

  try {
    await backend.mailSender.send({
      to: email,
      ...formatSignInMail(code, language),
    });
  } catch (error) {
    logger.error('Sending a sign-in code failed', error);
    await refundRateLimit(
      backend.db,
      'codesPerEmail',
      codeRef.id,
      requestTimeMs,
    );
    throw new AppError({ reason: 'mail-failed' });
  }

  // Stored after sending: a refunded request must not grant more guesses or
  // invalidate the previous code.
  await codeRef.set({
    codeHash: hashWithKey(backend, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(requestTimeMs + SIGN_IN_CODE_TTL_MS),
  });
}
