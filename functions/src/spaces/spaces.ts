import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { SPACE_CAPACITY } from '@/domain/limits';
import {
  getCollection,
  getSubcollection,
  type Space,
  type User,
} from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import { assertActiveCaller, getUserRef } from '../profiles/users';

export function getSpaceRef(db: Firestore, spaceId: string) {
  return getCollection(db, 'spaces').doc(spaceId);
}

export function getPresenceRef(db: Firestore, spaceId: string, userId: string) {
  return getSubcollection(db, spaceId, 'presence').doc(userId);
}

export function queryOwnedSpaces(db: Firestore, ownerId: string) {
  return getCollection(db, 'spaces').where('ownerId', '==', ownerId);
}

/** Creates an empty space whose only member is its owner. */
export function createSpace(
  unit: UnitOfWork,
  spaceId: string,
  fields: Pick<Space, 'type' | 'name' | 'ownerId' | 'owner'>,
): Space {
  const space: Space = {
    ...fields,
    capacity: SPACE_CAPACITY[fields.type],
    memberIds: [fields.ownerId],
    occupants: {},
    focus: null,
    createdAt: Timestamp.fromMillis(unit.nowMs),
    deletedAt: null,
  };
  unit.set(getSpaceRef(unit.db, spaceId), space);
  return space;
}

/** Reads the caller and the space in one round trip; the space may be missing. */
export async function loadCallerAndSpace(
  unit: UnitOfWork,
  callerId: string,
  spaceId: string,
): Promise<{ caller: User; space: Space | undefined }> {
  const [caller, space] = await unit.getAll([
    getUserRef(unit.db, callerId),
    getSpaceRef(unit.db, spaceId),
  ]);
  assertActiveCaller(caller);
  return { caller, space };
}

/** A missing space is refused like an inaccessible one, so that IDs cannot be probed. */
export function assertAccessible(
  space: Space | undefined,
  userId: string,
): asserts space is Space {
  if (!space?.memberIds.includes(userId)) {
    throw new AppError({ reason: 'no-access' }, 'No access');
  }
  if (space.deletedAt) {
    throw new AppError({ reason: 'space-deleted' }, 'This room was deleted');
  }
}

export function assertOwnRoom(
  space: Space | undefined,
  userId: string,
): asserts space is Space {
  if (space?.type !== 'room' || space.ownerId !== userId) {
    throw new AppError({ reason: 'no-access' }, 'No access');
  }
}
