import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { getCollection } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';
import { isUserPresent, loadOccupancy } from '../spaces/occupancy';
import { settleOccupancy } from '../spaces/settleOccupancy';
import {
  assertAccessible,
  getSpaceRef,
  loadCallerAndSpace,
} from '../spaces/spaces';

export function startFocus(
  backend: Backend,
  { callerId, spaceId, workMin, breakMin, cycles }: UserRequest<'startFocus'>,
) {
  return UnitOfWork.run(backend, async (unit) => {
    const { space } = await loadCallerAndSpace(unit, callerId, spaceId);
    assertAccessible(space, callerId);
    const occupancy = await loadOccupancy(unit, spaceId, space);
    if (!isUserPresent(occupancy, callerId)) {
      throw new AppError({ reason: 'not-present' });
    }
    const { isFocusRunning } = await settleOccupancy(unit, occupancy);
    if (isFocusRunning) throw new AppError({ reason: 'focus-running' });

    const sessionRef = getCollection(unit.db, 'focusSessions').doc();
    const fields = {
      workMin,
      breakMin,
      cycles,
      startedBy: callerId,
      startedAt: Timestamp.fromMillis(unit.nowMs),
      state: 'running' as const,
      endedAt: null,
      stoppedBy: null,
    };
    unit.set(sessionRef, {
      ...fields,
      spaceId,
      participantIds: occupancy.liveRows.map(({ userId }) => userId),
    });
    unit.update(getSpaceRef(unit.db, spaceId), {
      focus: { ...fields, sessionId: sessionRef.id },
    });
    return { sessionId: sessionRef.id };
  });
}
