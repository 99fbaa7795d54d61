import { ignoreMissingAuthUser } from '../auth/ignoreMissingAuthUser';
import type { Backend } from '../common/Backend';
import { deleteMatches } from '../common/bulkWrites';
import { getCollection, getSubcollection } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';
import { queryFriendships } from '../friends/friendships';
import { markSpaceDeleted, revokeMemberships } from '../spaces/membership';
import { removeFromSpace } from '../spaces/settleOccupancy';
import { getSpaceRef, queryOwnedSpaces } from '../spaces/spaces';
import { DELETED_USER_ID, eraseReferences } from './eraseReferences';
import { getUserRef } from './users';

const SPACES_PER_TRANSACTION = 100;

/** After this commit no callable makes a new copy of the user's profile. */
function deactivateUser(backend: Backend, userId: string) {
  return UnitOfWork.run(backend, async (unit) => {
    const userRef = getUserRef(unit.db, userId);
    const user = await unit.get(userRef);
    if (!user) return;

    unit.update(userRef, { isDeleting: true });
    unit.delete(getCollection(unit.db, 'friendCodes').doc(user.friendCode));
    if (user.currentSpaceId) {
      await removeFromSpace(unit, user.currentSpaceId, userId);
    }
  });
}

/** Leaves anonymous tombstones, from which guests learn that the space was deleted. */
async function deleteOwnedSpaces(backend: Backend, userId: string) {
  const { docs } = await queryOwnedSpaces(backend.db, userId).select().get();
  for (const { id: spaceId } of docs) {
    await UnitOfWork.run(backend, async (unit) => {
      const spaceRef = getSpaceRef(unit.db, spaceId);
      const space = await unit.get(spaceRef);
      if (!space) return;

      await markSpaceDeleted(unit, spaceId, space);
      unit.update(spaceRef, {
        name: '',
        ownerId: DELETED_USER_ID,
        owner: { displayName: '', avatarUrl: null },
        memberIds: space.memberIds.filter((memberId) => memberId !== userId),
      });
    });
  }
}

/** Repeats until no space matches, since a friend may be saving a Room meanwhile. */
async function leaveFriendsSpaces(backend: Backend, userId: string) {
  const memberSpaces = getCollection(backend.db, 'spaces')
    .where('memberIds', 'array-contains', userId)
    .limit(SPACES_PER_TRANSACTION);
  let spaceCount;
  do {
    spaceCount = await UnitOfWork.run(backend, async (unit) => {
      const spaces = await unit.query(memberSpaces);
      for (const space of spaces) {
        await revokeMemberships(unit, space.id, space.data(), [userId]);
      }
      return spaces.length;
    });
  } while (spaceCount > 0);
}

/**
 * Every step is idempotent and the profile goes last, so that after a failure
 * the app still shows Settings and the user can repeat the call.
 */
export async function deleteAccount(
  backend: Backend,
  { callerId }: { callerId: string },
): Promise<void> {
  const { db, auth } = backend;
  await deactivateUser(backend, callerId);
  await deleteMatches(queryFriendships(db, callerId));
  await deleteOwnedSpaces(backend, callerId);
  await leaveFriendsSpaces(backend, callerId);
  await eraseReferences(backend, callerId);

  await Promise.all([
    deleteMatches(getCollection(db, 'avatars').where('userId', '==', callerId)),
    deleteMatches(
      getCollection(db, 'deviceTokens').where('userId', '==', callerId),
    ),
    deleteMatches(getSubcollection(db, callerId, 'focusRecords')),
    deleteMatches(getSubcollection(db, callerId, 'alerts')),
  ]);
  await db
    .batch()
    .delete(getCollection(db, 'notifyPrefs').doc(callerId))
    .delete(getUserRef(db, callerId))
    .commit();
  await auth.deleteUser(callerId).catch(ignoreMissingAuthUser);
}
