import { Filter, type Firestore } from 'firebase-admin/firestore';
import { getFriendshipId } from '@/domain/ids';
import { getCollection } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import {
  assertActiveCaller,
  getUserRef,
  isActiveUser,
} from '../profiles/users';

export function getFriendshipRef(
  db: Firestore,
  userIdA: string,
  userIdB: string,
) {
  return getCollection(db, 'friendships').doc(
    getFriendshipId(userIdA, userIdB),
  );
}

/** Every friendship of `userId`, including blocks that are hidden from them. */
export function queryFriendships(db: Firestore, userId: string) {
  return getCollection(db, 'friendships').where(
    Filter.or(
      Filter.where('requesterId', '==', userId),
      Filter.where('addresseeId', '==', userId),
    ),
  );
}

/** Reads two users and their friendship; `other` is null without an active profile. */
export async function loadPair(
  unit: UnitOfWork,
  callerId: string,
  otherId: string,
) {
  const friendshipRef = getFriendshipRef(unit.db, callerId, otherId);
  const [caller, other, friendship] = await unit.getAll([
    getUserRef(unit.db, callerId),
    getUserRef(unit.db, otherId),
    friendshipRef,
  ]);
  assertActiveCaller(caller);
  return {
    caller: { ...caller, id: callerId },
    other: isActiveUser(other) ? { ...other, id: otherId } : null,
    friendship,
    friendshipRef,
  };
}
