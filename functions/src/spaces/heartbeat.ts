import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { Backend, UserRequest } from '../common/Backend';
import { UnitOfWork } from '../common/UnitOfWork';
import { isRowLive } from './occupancy';
import { getPresenceRef } from './spaces';

/** Touches only the caller's row, whose existence implies a profile and access. */
export async function heartbeat(
  backend: Backend,
  { callerId, spaceId, entryId }: UserRequest<'heartbeat'>,
) {
  await UnitOfWork.run(backend, async (unit) => {
    const presenceRef = getPresenceRef(unit.db, spaceId, callerId);
    const row = await unit.get(presenceRef);
    if (row?.entryId !== entryId || !isRowLive(row, unit.nowMs)) {
      throw new AppError({ reason: 'not-present' });
    }
    unit.update(presenceRef, { lastSeenAt: Timestamp.fromMillis(unit.nowMs) });
  });
  return { serverTimeMs: backend.clock.now() };
}
