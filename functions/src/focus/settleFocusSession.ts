import { Timestamp } from 'firebase-admin/firestore';
import type { FocusCopy } from '@/domain/documents';
import { SECOND_MS } from '@/domain/time';
import { getCollection } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import type { Occupancy } from '../spaces/occupancy';
import { getSpaceRef } from '../spaces/spaces';
import { creditAttendance, type Stay } from './creditAttendance';
import { getSessionEndMs } from './schedule';

/** How far ahead of the server a client's clock may be when it reports the finish. */
export const FINISH_TOLERANCE_MS = 3 * SECOND_MS;

type Focus = FocusCopy<Timestamp>;

interface SessionEnd {
  state: 'stopped' | 'finished';
  endedAtMs: number;
  stoppedBy: string | null;
}

/** Returns null when the session keeps running. */
function getSessionEnd(
  focus: Focus,
  stays: Stay[],
  stoppedBy: string | null,
): SessionEnd | null {
  const lastOccupiedMs = Math.max(
    focus.startedAt.toMillis(),
    ...stays.map(({ endMs }) => endMs),
  );
  const scheduledEndMs = getSessionEndMs(focus);
  const toleranceMs = stoppedBy ? FINISH_TOLERANCE_MS : 0;
  if (lastOccupiedMs + toleranceMs >= scheduledEndMs) {
    return { state: 'finished', endedAtMs: scheduledEndMs, stoppedBy: null };
  }
  if (stoppedBy || stays.every(({ isEnding }) => isEnding)) {
    return { state: 'stopped', endedAtMs: lastOccupiedMs, stoppedBy };
  }
  return null;
}

function endFocusSession(
  unit: UnitOfWork,
  spaceId: string,
  focus: Focus,
  { state, endedAtMs, stoppedBy }: SessionEnd,
): void {
  const fields = { state, endedAt: Timestamp.fromMillis(endedAtMs), stoppedBy };
  const sessions = getCollection(unit.db, 'focusSessions');
  unit.update(sessions.doc(focus.sessionId), fields);
  unit.update(getSpaceRef(unit.db, spaceId), {
    focus: { ...focus, ...fields },
  });
}

/**
 * Ends the running session if it is overdue, stopped or about to be empty, and
 * credits every stay that ends, with the session or before it.
 */
export async function settleFocusSession(
  unit: UnitOfWork,
  { spaceId, space }: Occupancy,
  stays: Stay[],
  stoppedBy: string | null,
): Promise<{ isFocusRunning: boolean }> {
  const { focus } = space;
  if (focus?.state !== 'running') return { isFocusRunning: false };

  const sessionEnd = getSessionEnd(focus, stays, stoppedBy);
  if (!sessionEnd) {
    await creditAttendance(unit, space, focus, stays);
    return { isFocusRunning: true };
  }

  endFocusSession(unit, spaceId, focus, sessionEnd);
  const finalStays = stays.map(({ row, endMs }) => ({
    row,
    endMs: Math.min(endMs, sessionEnd.endedAtMs),
    isEnding: true,
  }));
  await creditAttendance(unit, space, focus, finalStays);
  return { isFocusRunning: false };
}
