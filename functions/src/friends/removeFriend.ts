import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { revokeMutualAccess } from './friendAccess';
import { loadPair } from './friendships';

/** Declines or cancels a request, or ends a friendship. It never lifts a block. */
export function removeFriend(
  backend: Backend,
  { callerId, userId }: UserRequest<'removeFriend'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const { friendship, friendshipRef } = await loadPair(
      unit,
      callerId,
      userId,
    );
    if (!friendship || friendship.status === 'blocked') return;

    unit.delete(friendshipRef);
    if (friendship.status === 'accepted') {
      await revokeMutualAccess(unit, callerId, userId);
    }
  });
}
