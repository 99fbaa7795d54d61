import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { loadOccupancy } from './occupancy';
import { settleOccupancy } from './settleOccupancy';
import { getSpaceRef } from './spaces';

/** Changes nothing unless `entryId` is the caller's current entry in the space. */
export function leaveSpace(
  backend: Backend,
  { callerId, spaceId, entryId }: UserRequest<'leaveSpace'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const space = await unit.get(getSpaceRef(unit.db, spaceId));
    if (!space || space.occupants[callerId]?.entryId !== entryId) return;

    const occupancy = await loadOccupancy(unit, spaceId, space);
    await settleOccupancy(unit, occupancy, { leavingUserIds: [callerId] });
  });
}
