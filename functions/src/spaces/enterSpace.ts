import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { encodeCallToken } from '@/domain/callToken';
import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { getCollection, type Space } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';
import { getFriendshipRef } from '../friends/friendships';
import { getUserRef, toProfile } from '../profiles/users';
import { issueIceServers } from './iceServers';
import { isUserPresent, loadOccupancy, type Occupancy } from './occupancy';
import { removeFromSpace, settleOccupancy } from './settleOccupancy';
import {
  assertAccessible,
  getPresenceRef,
  getSpaceRef,
  loadCallerAndSpace,
} from './spaces';

type EntryRequest = UserRequest<'enterSpace'>;

const SPACE_TYPE_LABELS = { room: 'Room', free: 'Free space' };

/** The guests in `space` with whom `userId` has a block, in either direction. */
async function loadBlockedGuestIds(
  unit: UnitOfWork,
  space: Space,
  userId: string,
): Promise<string[]> {
  // A block involving the owner already removes the membership.
  if (userId === space.ownerId) return [];
  const guestIds = Object.keys(space.occupants).filter(
    (occupantId) => occupantId !== userId && occupantId !== space.ownerId,
  );
  const friendships = await unit.getAll(
    guestIds.map((guestId) => getFriendshipRef(unit.db, userId, guestId)),
  );
  return guestIds.filter(
    (_, index) => friendships[index]?.status === 'blocked',
  );
}

function assertBelowCapacity({ space, liveRows }: Occupancy): void {
  if (liveRows.length < space.capacity) return;
  throw new AppError(
    { reason: 'space-full', spaceType: space.type },
    `${SPACE_TYPE_LABELS[space.type]} is full (${space.capacity}/${space.capacity})`,
  );
}

/** Assigns `request.entryId` to the caller's live row, which keeps its `goal` and `joinedAt`. */
function replaceEntry(unit: UnitOfWork, request: EntryRequest): void {
  const { callerId, spaceId, entryId, muted } = request;
  unit.update(getPresenceRef(unit.db, spaceId, callerId), {
    entryId,
    muted,
    lastSeenAt: Timestamp.fromMillis(unit.nowMs),
  });
  unit.update(getSpaceRef(unit.db, spaceId), {
    [`occupants.${callerId}.entryId`]: entryId,
  });
}

async function addOccupant(unit: UnitOfWork, request: EntryRequest) {
  const { db } = unit;
  const { callerId, spaceId, entryId, muted } = request;
  const { caller, space } = await loadCallerAndSpace(unit, callerId, spaceId);
  assertAccessible(space, callerId);
  const [occupancy, blockedGuestIds] = await Promise.all([
    loadOccupancy(unit, spaceId, space),
    loadBlockedGuestIds(unit, space, callerId),
  ]);

  if (isUserPresent(occupancy, callerId)) {
    const isRepeat = space.occupants[callerId]?.entryId === entryId;
    if (!isRepeat) replaceEntry(unit, request);
    return;
  }
  assertBelowCapacity(occupancy);
  if (blockedGuestIds.some((guestId) => isUserPresent(occupancy, guestId))) {
    throw new AppError({ reason: 'space-unavailable' });
  }

  if (caller.currentSpaceId && caller.currentSpaceId !== spaceId) {
    await removeFromSpace(unit, caller.currentSpaceId, callerId);
  }
  const { isFocusRunning } = await settleOccupancy(unit, occupancy);

  const joinedAt = Timestamp.fromMillis(unit.nowMs);
  unit.set(getPresenceRef(db, spaceId, callerId), {
    spaceId,
    userId: callerId,
    entryId,
    muted,
    goal: '',
    goalDone: false,
    joinedAt,
    lastSeenAt: joinedAt,
  });
  unit.update(getSpaceRef(db, spaceId), {
    [`occupants.${callerId}`]: { ...toProfile(caller), entryId, joinedAt },
  });
  unit.update(getUserRef(db, callerId), { currentSpaceId: spaceId });
  if (isFocusRunning && space.focus) {
    unit.update(getCollection(db, 'focusSessions').doc(space.focus.sessionId), {
      participantIds: FieldValue.arrayUnion(callerId),
    });
  }
}

export async function enterSpace(backend: Backend, request: EntryRequest) {
  const { callerId: userId, spaceId, entryId } = request;
  // Read first, so that an invalid setting fails before the presence row is written.
  const iceServerConfigs = backend.config.getIceServers();
  await UnitOfWork.run(backend, (unit) => addOccupant(unit, request));

  const serverTimeMs = backend.clock.now();
  const callToken = encodeCallToken({
    spaceId,
    userId,
    entryId,
    iceServers: issueIceServers(iceServerConfigs, userId, serverTimeMs),
  });
  return { callToken, serverTimeMs };
}
