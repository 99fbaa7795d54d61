import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { PRESENCE_TTL_MS } from '@/domain/limits';
import { DAY_MS } from '@/domain/time';
import { deleteMatches } from '../common/bulkWrites';
import {
  getCollection,
  getCollectionGroup,
  getSubcollection,
} from '../common/collections';
import { splitIntoChunks } from '../common/splitIntoChunks';
import { UnitOfWork } from '../common/UnitOfWork';
import { getSessionEndMs } from '../focus/schedule';
import { loadOccupancy } from './occupancy';
import { settleOccupancy } from './settleOccupancy';
import { getSpaceRef } from './spaces';

export const TOMBSTONE_TTL_MS = DAY_MS;
const MAX_CONCURRENT_TASKS = 25;

/** The spaces that have an expired presence row or an overdue focus session. */
async function findUnsettledSpaceIds(db: Firestore, nowMs: number) {
  const [expiredRows, runningSessions] = await Promise.all([
    getCollectionGroup(db, 'presence')
      .where('lastSeenAt', '<', Timestamp.fromMillis(nowMs - PRESENCE_TTL_MS))
      .get(),
    getCollection(db, 'focusSessions').where('state', '==', 'running').get(),
  ]);
  const overdueSessions = runningSessions.docs.filter(
    (session) => getSessionEndMs(session.data()) <= nowMs,
  );
  const snapshots = [...expiredRows.docs, ...overdueSessions];
  return [...new Set(snapshots.map((snapshot) => snapshot.data().spaceId))];
}

async function findExpiredTombstoneIds(db: Firestore, nowMs: number) {
  const { docs } = await getCollection(db, 'spaces')
    .where('deletedAt', '<', Timestamp.fromMillis(nowMs - TOMBSTONE_TTL_MS))
    .select()
    .get();
  return docs.map(({ id }) => id);
}

function settleSpace(db: Firestore, spaceId: string, nowMs: number) {
  return UnitOfWork.run({ db, clock: { now: () => nowMs } }, async (unit) => {
    const space = await unit.get(getSpaceRef(db, spaceId));
    if (!space) return;
    await settleOccupancy(unit, await loadOccupancy(unit, spaceId, space));
  });
}

async function purgeTombstone(db: Firestore, spaceId: string) {
  await deleteMatches(
    getCollection(db, 'focusSessions').where('spaceId', '==', spaceId),
  );
  await deleteMatches(getSubcollection(db, spaceId, 'signals'));
  await getSpaceRef(db, spaceId).delete();
}

/**
 * Removes expired presence rows, ends overdue focus sessions and purges
 * tombstones, as of `nowMs`.
 * @throws AggregateError after all spaces were attempted, if any of them failed.
 */
export async function sweepSpaces(db: Firestore, nowMs: number): Promise<void> {
  const [unsettledIds, tombstoneIds] = await Promise.all([
    findUnsettledSpaceIds(db, nowMs),
    findExpiredTombstoneIds(db, nowMs),
  ]);
  const tasks = [
    ...unsettledIds.map((spaceId) => () => settleSpace(db, spaceId, nowMs)),
    ...tombstoneIds.map((spaceId) => () => purgeTombstone(db, spaceId)),
  ];

  const errors: unknown[] = [];
  for (const chunk of splitIntoChunks(tasks, MAX_CONCURRENT_TASKS)) {
    await Promise.all(
      chunk.map((runTask) => runTask().catch((error) => errors.push(error))),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `Sweep failed for ${errors.length} of ${tasks.length} spaces; first error: ${String(errors[0])}`,
    );
  }
}
