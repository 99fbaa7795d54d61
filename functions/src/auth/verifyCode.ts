import { timingSafeEqual } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import type { CallableRequest } from '@/domain/callables';
import { AppError, type ErrorDetails } from '@/domain/errors';
import { SIGN_IN_CODE_MAX_ATTEMPTS } from '@/domain/limits';
import type { Backend } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { ignoreMissingAuthUser } from './ignoreMissingAuthUser';
import { getSignInCodeRef, hashWithKey } from './signInCodes';

/** Returns the refusal instead of throwing it, so that a wrong attempt is committed. */
function redeemCode(
  backend: Backend,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<ErrorDetails | null> {
  const codeRef = getSignInCodeRef(backend, email);
  const codeHash = Buffer.from(hashWithKey(backend, email, code));

  return UnitOfWork.run(backend, async (unit) => {
    const stored = await unit.get(codeRef);
    if (!stored || stored.expiresAt.toMillis() <= unit.nowMs) {
      return { reason: 'code-expired' };
    }
    if (stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
      return { reason: 'code-exhausted' };
    }
    if (timingSafeEqual(Buffer.from(stored.codeHash), codeHash)) {
      unit.delete(codeRef);
      return null;
    }

    const attemptCount = stored.attemptCount + 1;
    unit.update(codeRef, { attemptCount });
    const remainingAttempts = SIGN_IN_CODE_MAX_ATTEMPTS - attemptCount;
    return remainingAttempts > 0
      ? { reason: 'code-invalid', remainingAttempts }
      : { reason: 'code-exhausted' };
  });
}

async function getOrCreateUserId(auth: Auth, email: string): Promise<string> {
  const existingUser = await auth
    .getUserByEmail(email)
    .catch(ignoreMissingAuthUser);
  if (existingUser?.emailVerified) return existingUser.uid;

  if (existingUser) {
    // Someone else may hold the credentials of an unverified account. It keeps
    // its data but releases the address to the person who proved ownership.
    await auth.updateUser(existingUser.uid, {
      email: `${existingUser.uid}@unverified.invalid`,
    });
  }
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function verifyCode(
  backend: Backend,
  request: CallableRequest<'verifyCode'>,
) {
  const refusal = await redeemCode(backend, request);
  if (refusal) throw new AppError(refusal);

  const userId = await getOrCreateUserId(backend.auth, request.email);
  return { customToken: await backend.auth.createCustomToken(userId) };
}
