import { isPresenceExpired } from '@/domain/presence';
import type { Presence, Space } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import { getPresenceRef } from './spaces';

/** A space and its presence rows as read at the start of a transaction. */
export interface Occupancy {
  spaceId: string;
  space: Space;
  /** Includes the expired rows. */
  rows: Presence[];
  liveRows: Presence[];
}

export function isRowLive(row: Presence, nowMs: number): boolean {
  return !isPresenceExpired(row.lastSeenAt.toMillis(), nowMs);
}

export function isUserPresent(occupancy: Occupancy, userId: string): boolean {
  return occupancy.liveRows.some((row) => row.userId === userId);
}

export async function loadOccupancy(
  unit: UnitOfWork,
  spaceId: string,
  space: Space,
): Promise<Occupancy> {
  const documents = await unit.getAll(
    Object.keys(space.occupants).map((userId) =>
      getPresenceRef(unit.db, spaceId, userId),
    ),
  );
  const rows = documents.filter((row) => row !== undefined);
  const liveRows = rows.filter((row) => isRowLive(row, unit.nowMs));
  return { spaceId, space, rows, liveRows };
}
