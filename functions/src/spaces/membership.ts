/** Keeps `access` rows, their `memberIds` copy and the occupants consistent. */
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getSubcollection, type Space } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import { loadOccupancy } from './occupancy';
import { settleOccupancy } from './settleOccupancy';
import { getSpaceRef } from './spaces';

export function grantMemberships(
  unit: UnitOfWork,
  spaceId: string,
  spaceType: Space['type'],
  userIds: string[],
): void {
  if (userIds.length === 0) return;
  unit.update(getSpaceRef(unit.db, spaceId), {
    memberIds: FieldValue.arrayUnion(...userIds),
  });
  if (spaceType !== 'room') return;
  const accessRows = getSubcollection(unit.db, spaceId, 'access');
  for (const userId of userIds) {
    unit.set(accessRows.doc(userId), { spaceId, userId });
  }
}

async function evictUsers(
  unit: UnitOfWork,
  spaceId: string,
  space: Space,
  userIds: string[],
): Promise<void> {
  if (space.type === 'room') {
    const accessRows = getSubcollection(unit.db, spaceId, 'access');
    for (const userId of userIds) unit.delete(accessRows.doc(userId));
  }
  if (userIds.some((userId) => userId in space.occupants)) {
    await settleOccupancy(unit, await loadOccupancy(unit, spaceId, space), {
      leavingUserIds: userIds,
    });
  }
}

/** Also ends the presence of `userIds` in the space. */
export async function revokeMemberships(
  unit: UnitOfWork,
  spaceId: string,
  space: Space,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  unit.update(getSpaceRef(unit.db, spaceId), {
    memberIds: FieldValue.arrayRemove(...userIds),
  });
  await evictUsers(unit, spaceId, space, userIds);
}

/** Keeps `memberIds`, so that the former members can read `deletedAt`. */
export async function markSpaceDeleted(
  unit: UnitOfWork,
  spaceId: string,
  space: Space,
): Promise<void> {
  if (space.deletedAt) return;
  unit.update(getSpaceRef(unit.db, spaceId), {
    deletedAt: Timestamp.fromMillis(unit.nowMs),
  });
  await evictUsers(unit, spaceId, space, space.memberIds);
}
