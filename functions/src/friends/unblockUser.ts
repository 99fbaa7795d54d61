import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { loadPair } from './friendships';

/** Lifts only the caller's own block, and does not restore the friendship. */
export function unblockUser(
  backend: Backend,
  { callerId, userId }: UserRequest<'unblockUser'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const { friendship, friendshipRef } = await loadPair(
      unit,
      callerId,
      userId,
    );
    if (!friendship?.blockedByIds.includes(callerId)) return;

    const blockedByIds = friendship.blockedByIds.filter(
      (id) => id !== callerId,
    );
    if (blockedByIds.length === 0) unit.delete(friendshipRef);
    else
      unit.update(friendshipRef, { blockedByIds, visibleToIds: blockedByIds });
  });
}
