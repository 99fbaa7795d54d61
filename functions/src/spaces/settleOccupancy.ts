import { FieldValue } from 'firebase-admin/firestore';
import type { UnitOfWork } from '../common/UnitOfWork';
import { settleFocusSession } from '../focus/settleFocusSession';
import { getUserRef } from '../profiles/users';
import { loadOccupancy, type Occupancy } from './occupancy';
import { getPresenceRef, getSpaceRef } from './spaces';

interface OccupancyChange {
  leavingUserIds?: string[];
  /** The occupant who asks to end the running focus session. */
  stoppedBy?: string;
}

/**
 * The only code that removes occupants. It removes `leavingUserIds` and every
 * expired row, updates the copies, credits focus time, and ends the session if
 * it is stopped, overdue or empty. Call it at most once per space and `unit`.
 */
export async function settleOccupancy(
  unit: UnitOfWork,
  occupancy: Occupancy,
  { leavingUserIds = [], stoppedBy }: OccupancyChange = {},
): Promise<{ isFocusRunning: boolean }> {
  const { db, nowMs } = unit;
  const { spaceId, rows, liveRows } = occupancy;
  const stays = rows.map((row) => {
    const isLive = liveRows.includes(row);
    return {
      row,
      isEnding: !isLive || leavingUserIds.includes(row.userId),
      endMs: isLive ? nowMs : row.lastSeenAt.toMillis(),
    };
  });

  for (const { row } of stays.filter(({ isEnding }) => isEnding)) {
    unit.delete(getPresenceRef(db, spaceId, row.userId));
    unit.update(getUserRef(db, row.userId), { currentSpaceId: null });
    unit.update(getSpaceRef(db, spaceId), {
      [`occupants.${row.userId}`]: FieldValue.delete(),
    });
  }
  return settleFocusSession(unit, occupancy, stays, stoppedBy ?? null);
}

export async function removeFromSpace(
  unit: UnitOfWork,
  spaceId: string,
  userId: string,
): Promise<void> {
  const space = await unit.get(getSpaceRef(unit.db, spaceId));
  if (!space) return;
  await settleOccupancy(unit, await loadOccupancy(unit, spaceId, space), {
    leavingUserIds: [userId],
  });
}
