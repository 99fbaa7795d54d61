import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import type { User } from '../common/collections';
import { hashText } from '../common/hashText';
import { consumeRateLimit } from '../common/rateLimits';
import { UnitOfWork } from '../common/UnitOfWork';
import { toProfile } from '../profiles/users';
import { grantMemberships, revokeMemberships } from './membership';
import {
  assertAccessible,
  assertOwnRoom,
  createSpace,
  getSpaceRef,
  loadCallerAndSpace,
} from './spaces';

const ROOM_ID_LENGTH = 24;

/** The same caller and `requestId` always give the same ID. */
function deriveRoomId({ callerId, requestId }: UserRequest<'saveRoom'>) {
  const digest = hashText(`${callerId}:${requestId ?? randomUUID()}`);
  return digest.slice(0, ROOM_ID_LENGTH);
}

async function assertFriends(unit: UnitOfWork, owner: User, userIds: string[]) {
  // The members of a Free space are its owner and the owner's accepted friends.
  const freeSpace = await unit.get(getSpaceRef(unit.db, owner.freeSpaceId));
  const eligibleIds = new Set(freeSpace?.memberIds);
  if (!userIds.every((userId) => eligibleIds.has(userId))) {
    throw new AppError({ reason: 'not-friend' });
  }
}

export function saveRoom(backend: Backend, request: UserRequest<'saveRoom'>) {
  const { callerId, name, allowedUserIds } = request;
  const spaceId = request.spaceId ?? deriveRoomId(request);
  const memberIds = [...new Set([callerId, ...allowedUserIds])];

  return UnitOfWork.run(backend, async (unit) => {
    const { caller, space: storedRoom } = await loadCallerAndSpace(
      unit,
      callerId,
      spaceId,
    );
    let room = storedRoom;
    if (!room && !request.spaceId) {
      await consumeRateLimit(unit, 'roomCreations', callerId);
      room = createSpace(unit, spaceId, {
        type: 'room',
        name,
        ownerId: callerId,
        owner: toProfile(caller),
      });
    }
    assertOwnRoom(room, callerId);
    assertAccessible(room, callerId);
    await assertFriends(unit, caller, memberIds);

    const previousIds = room.memberIds;
    const addedIds = memberIds.filter((id) => !previousIds.includes(id));
    const removedIds = previousIds.filter((id) => !memberIds.includes(id));
    unit.update(getSpaceRef(unit.db, spaceId), { name });
    grantMemberships(unit, spaceId, 'room', addedIds);
    await revokeMemberships(unit, spaceId, room, removedIds);
    return { spaceId };
  });
}
