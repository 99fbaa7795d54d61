import type { UnitOfWork } from '../common/UnitOfWork';
import { grantMemberships, revokeMemberships } from '../spaces/membership';
import { queryOwnedSpaces } from '../spaces/spaces';
import { getFriendshipRef } from './friendships';

interface FreeSpaceOwner {
  id: string;
  freeSpaceId: string;
}

/** Accepts a pending friendship and opens each user's Free space to the other. */
export function confirmFriendship(
  unit: UnitOfWork,
  userA: FreeSpaceOwner,
  userB: FreeSpaceOwner,
): void {
  unit.update(getFriendshipRef(unit.db, userA.id, userB.id), {
    status: 'accepted',
  });
  grantMemberships(unit, userA.freeSpaceId, 'free', [userB.id]);
  grantMemberships(unit, userB.freeSpaceId, 'free', [userA.id]);
}

async function revokeGuest(unit: UnitOfWork, ownerId: string, guestId: string) {
  const spaces = await unit.query(
    queryOwnedSpaces(unit.db, ownerId).where(
      'memberIds',
      'array-contains',
      guestId,
    ),
  );
  for (const space of spaces) {
    await revokeMemberships(unit, space.id, space.data(), [guestId]);
  }
}

/** Removes each user from the other's spaces, including a call in progress. */
export async function revokeMutualAccess(
  unit: UnitOfWork,
  userIdA: string,
  userIdB: string,
): Promise<void> {
  await revokeGuest(unit, userIdA, userIdB);
  await revokeGuest(unit, userIdB, userIdA);
}
