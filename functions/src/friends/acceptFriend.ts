import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { confirmFriendship } from './friendAccess';
import { loadPair } from './friendships';

export function acceptFriend(
  backend: Backend,
  { callerId, userId }: UserRequest<'acceptFriend'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const { caller, other, friendship } = await loadPair(
      unit,
      callerId,
      userId,
    );
    if (friendship?.status === 'accepted') return;

    const isIncomingRequest =
      friendship?.status === 'pending' && friendship.addresseeId === callerId;
    if (!other || !isIncomingRequest) {
      throw new AppError({ reason: 'request-missing' });
    }
    confirmFriendship(unit, caller, other);
  });
}
