import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { FRIEND_CODE_ALPHABET } from '@/domain/codes';
import { AppError } from '@/domain/errors';
import { FRIEND_CODE_LENGTH } from '@/domain/limits';
import { ignoreMissingAuthUser } from '../auth/ignoreMissingAuthUser';
import type { Backend, UserRequest } from '../common/Backend';
import { getCollection } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';
import { createSpace } from '../spaces/spaces';
import { storeAvatar } from './avatars';
import { assertActiveCaller, getUserRef } from './users';

async function reserveFriendCode(
  unit: UnitOfWork,
  userId: string,
): Promise<string> {
  const friendCode = Array.from({ length: FRIEND_CODE_LENGTH }, () =>
    FRIEND_CODE_ALPHABET.charAt(randomInt(FRIEND_CODE_ALPHABET.length)),
  ).join('');
  const friendCodeRef = getCollection(unit.db, 'friendCodes').doc(friendCode);
  if (await unit.get(friendCodeRef)) return reserveFriendCode(unit, userId);

  unit.set(friendCodeRef, { userId });
  return friendCode;
}

/** Idempotent: an existing profile is returned unchanged. */
export async function createProfile(
  backend: Backend,
  request: UserRequest<'createProfile'>,
) {
  const { db, auth, config } = backend;
  const { callerId, displayName, language, timeZone, avatarBase64 } = request;
  // An ID token stays valid for up to an hour after its account is deleted.
  if (!(await auth.getUser(callerId).catch(ignoreMissingAuthUser))) {
    throw new AppError({ reason: 'unauthenticated' });
  }

  return UnitOfWork.run(backend, async (unit) => {
    const userRef = getUserRef(db, callerId);
    const existingUser = await unit.get(userRef);
    if (existingUser) {
      assertActiveCaller(existingUser);
      const { friendCode, freeSpaceId } = existingUser;
      return { friendCode, freeSpaceId };
    }

    const avatarUrl = avatarBase64
      ? storeAvatar(unit, config, callerId, avatarBase64)
      : null;
    const profile = { displayName, avatarUrl };
    const friendCode = await reserveFriendCode(unit, callerId);
    const freeSpaceId = getCollection(db, 'spaces').doc().id;
    createSpace(unit, freeSpaceId, {
      type: 'free',
      name: '',
      ownerId: callerId,
      owner: profile,
    });
    unit.set(userRef, {
      ...profile,
      friendCode,
      freeSpaceId,
      currentSpaceId: null,
      createdAt: Timestamp.fromMillis(unit.nowMs),
    });
    unit.set(getCollection(db, 'notifyPrefs').doc(callerId), {
      userId: callerId,
      enabled: true,
      mutedFriendIds: [],
      quietStart: null,
      quietEnd: null,
      timeZone,
      language,
      lastNotifiedAt: {},
    });
    return { friendCode, freeSpaceId };
  });
}
