import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { isUserPresent, loadOccupancy } from '../spaces/occupancy';
import { settleOccupancy } from '../spaces/settleOccupancy';
import { assertAccessible, loadCallerAndSpace } from '../spaces/spaces';

/** Idempotent, because every occupant calls it when the last cycle ends. */
export function stopFocus(
  backend: Backend,
  { callerId, spaceId, sessionId }: UserRequest<'stopFocus'>,
): Promise<void> {
  return UnitOfWork.run(backend, async (unit) => {
    const { space } = await loadCallerAndSpace(unit, callerId, spaceId);
    assertAccessible(space, callerId);
    const { focus } = space;
    if (focus?.sessionId !== sessionId || focus.state !== 'running') return;

    const occupancy = await loadOccupancy(unit, spaceId, space);
    if (!isUserPresent(occupancy, callerId)) {
      throw new AppError({ reason: 'not-present' });
    }
    await settleOccupancy(unit, occupancy, { stoppedBy: callerId });
  });
}
