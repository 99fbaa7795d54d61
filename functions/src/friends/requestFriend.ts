import { Timestamp } from 'firebase-admin/firestore';
import type { CallableResponse } from '@/domain/callables';
import { AppError } from '@/domain/errors';
import { MAX_FRIENDSHIP_COUNT } from '@/domain/limits';
import type { Backend, UserRequest } from '../common/Backend';
import { getCollection } from '../common/collections';
import { consumeRateLimit } from '../common/rateLimits';
import { UnitOfWork } from '../common/UnitOfWork';
import { loadCaller, toProfile } from '../profiles/users';
import { confirmFriendship } from './friendAccess';
import { loadPair } from './friendships';

/** Commits separately from the request, so that a miss counts against the rate limit. */
function lookUpFriendCode(
  backend: Backend,
  { callerId, friendCode }: UserRequest<'requestFriend'>,
) {
  return UnitOfWork.run(backend, async (unit) => {
    await loadCaller(unit, callerId);
    await consumeRateLimit(unit, 'friendCodeLookups', callerId);
    const friendCodes = getCollection(unit.db, 'friendCodes');
    return (await unit.get(friendCodes.doc(friendCode)))?.userId;
  });
}

async function assertBelowFriendLimit(unit: UnitOfWork, userId: string) {
  const friendshipCount = await unit.count(
    getCollection(unit.db, 'friendships')
      .where('visibleToIds', 'array-contains', userId)
      .where('status', 'in', ['pending', 'accepted']),
  );
  if (friendshipCount >= MAX_FRIENDSHIP_COUNT) {
    throw new AppError({ reason: 'friend-limit' });
  }
}

export async function requestFriend(
  backend: Backend,
  request: UserRequest<'requestFriend'>,
): Promise<CallableResponse<'requestFriend'>> {
  const { callerId } = request;
  const otherId = await lookUpFriendCode(backend, request);
  if (!otherId) throw new AppError({ reason: 'friend-code-unknown' });
  if (otherId === callerId) throw new AppError({ reason: 'friend-code-own' });

  return UnitOfWork.run(backend, async (unit) => {
    const { caller, other, friendship, friendshipRef } = await loadPair(
      unit,
      callerId,
      otherId,
    );
    if (friendship?.blockedByIds.includes(callerId)) {
      throw new AppError({ reason: 'friend-blocked' });
    }
    // A blocked user is not told: the blocker's code looks unknown.
    if (!other || friendship?.status === 'blocked') {
      throw new AppError({ reason: 'friend-code-unknown' });
    }
    if (
      friendship?.status === 'pending' &&
      friendship.requesterId === otherId
    ) {
      confirmFriendship(unit, caller, other);
      return { status: 'accepted' };
    }
    if (friendship) return { status: friendship.status };

    await assertBelowFriendLimit(unit, callerId);
    await assertBelowFriendLimit(unit, otherId);
    unit.set(friendshipRef, {
      requesterId: callerId,
      addresseeId: otherId,
      status: 'pending',
      visibleToIds: [callerId, otherId],
      blockedByIds: [],
      profiles: { [callerId]: toProfile(caller), [otherId]: toProfile(other) },
      createdAt: Timestamp.fromMillis(unit.nowMs),
    });
    return { status: 'pending' };
  });
}
