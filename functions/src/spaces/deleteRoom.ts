import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { markSpaceDeleted } from './membership';
import { assertOwnRoom, loadCallerAndSpace } from './spaces';

export function deleteRoom(
  backend: Backend,
  { callerId, spaceId }: UserRequest<'deleteRoom'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const { space } = await loadCallerAndSpace(unit, callerId, spaceId);
    assertOwnRoom(space, callerId);
    await markSpaceDeleted(unit, spaceId, space);
  });
}
