import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { consumeRateLimit } from '../common/rateLimits';
import { UnitOfWork } from '../common/UnitOfWork';
import { toProfile } from '../profiles/users';
import { isUserPresent, loadOccupancy } from '../spaces/occupancy';
import { settleOccupancy } from '../spaces/settleOccupancy';
import { getSpaceRef } from '../spaces/spaces';
import { revokeMutualAccess } from './friendAccess';
import { loadPair } from './friendships';

/** Takes the blocker out of a third person's space in which both are present. */
async function leaveSharedCall(
  unit: UnitOfWork,
  spaceId: string,
  { callerId, userId }: UserRequest<'blockUser'>,
): Promise<void> {
  const space = await unit.get(getSpaceRef(unit.db, spaceId));
  // In a space that one of them owns, the guest loses access instead.
  if (!space || [callerId, userId].includes(space.ownerId)) return;

  const occupancy = await loadOccupancy(unit, spaceId, space);
  await settleOccupancy(unit, occupancy, {
    leavingUserIds: isUserPresent(occupancy, userId) ? [callerId] : [],
  });
}

/** Whether `viewerId` can see the occupants of `spaceId`, and so their profiles. */
async function canViewSpace(
  unit: UnitOfWork,
  spaceId: string | null,
  viewerId: string,
): Promise<boolean> {
  if (!spaceId) return false;
  const space = await unit.get(getSpaceRef(unit.db, spaceId));
  return space?.memberIds.includes(viewerId) ?? false;
}

/** Needs no friendship, since the guests of one space may be strangers to each other. */
export async function blockUser(
  backend: Backend,
  request: UserRequest<'blockUser'>,
): Promise<void> {
  const { callerId, userId } = request;
  if (userId === callerId) {
    throw new AppError(
      { reason: 'invalid-input' },
      'Invalid input at "userId": equals the ID of the caller',
    );
  }

  await UnitOfWork.run(backend, async (unit) => {
    const { caller, other, friendship, friendshipRef } = await loadPair(
      unit,
      callerId,
      userId,
    );
    if (!other || friendship?.blockedByIds.includes(callerId)) return;
    await consumeRateLimit(unit, 'blocks', callerId);

    // A block must not turn an opaque member ID into a name.
    const isOtherVisible = await canViewSpace(
      unit,
      other.currentSpaceId,
      callerId,
    );
    const blockedByIds = [...(friendship?.blockedByIds ?? []), callerId];
    unit.set(friendshipRef, {
      requesterId: callerId,
      addresseeId: userId,
      createdAt: Timestamp.fromMillis(unit.nowMs),
      ...friendship,
      status: 'blocked',
      visibleToIds: blockedByIds,
      blockedByIds,
      profiles: {
        ...friendship?.profiles,
        ...(isOtherVisible && { [userId]: toProfile(other) }),
      },
    });
    if (friendship?.status === 'accepted') {
      await revokeMutualAccess(unit, callerId, userId);
    }
    const { currentSpaceId } = caller;
    if (currentSpaceId && currentSpaceId === other.currentSpaceId) {
      await leaveSharedCall(unit, currentSpaceId, request);
    }
  });
}
