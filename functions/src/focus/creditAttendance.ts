import type { Timestamp } from 'firebase-admin/firestore';
import { getAttendance, mergeIntervals } from '@/domain/attendance';
import type { FocusCopy, Profile } from '@/domain/documents';
import type { TimeInterval } from '@/domain/time';
import {
  type FocusRecord,
  getCollection,
  getSubcollection,
  type Presence,
  type Space,
} from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import { getUserRef, isActiveUser, toProfile } from '../profiles/users';
import { toSchedule } from './schedule';

/** An occupant's presence from `row.joinedAt` until `endMs`. */
export interface Stay {
  row: Presence;
  endMs: number;
  /** False when the occupant remains after `endMs`. */
  isEnding: boolean;
}

interface Participant {
  userId: string;
  /** Null when the account is deleted. */
  profile: Profile | null;
  /** Exists when an earlier stay in this session was credited. */
  record: FocusRecord | undefined;
  /** The credited stays and the current one. */
  intervals: TimeInterval[];
}

type Focus = FocusCopy<Timestamp>;

function getRecordRef({ db }: UnitOfWork, userId: string, focus: Focus) {
  return getSubcollection(db, userId, 'focusRecords').doc(focus.sessionId);
}

/** Everyone who is or was in the session. */
async function loadParticipants(
  unit: UnitOfWork,
  space: Space,
  focus: Focus,
  stays: Stay[],
): Promise<Participant[]> {
  const session = await unit.get(
    getCollection(unit.db, 'focusSessions').doc(focus.sessionId),
  );
  const occupantIds = stays.map(({ row }) => row.userId);
  const absentIds = (session?.participantIds ?? []).filter(
    (userId) => !occupantIds.includes(userId),
  );
  // Absent users come first, so that one index addresses both result arrays.
  const userIds = [...absentIds, ...occupantIds];
  const [records, absentUsers] = await Promise.all([
    unit.getAll(userIds.map((userId) => getRecordRef(unit, userId, focus))),
    unit.getAll(absentIds.map((userId) => getUserRef(unit.db, userId))),
  ]);

  return userIds.map((userId, index) => {
    const record = records[index];
    const user = absentUsers[index];
    const profile = isActiveUser(user) ? user : space.occupants[userId];
    const currentIntervals = stays
      .filter(({ row }) => row.userId === userId)
      .map(({ row, endMs }) => ({
        startMs: Math.max(row.joinedAt.toMillis(), focus.startedAt.toMillis()),
        endMs,
      }));
    return {
      userId,
      profile: profile ? toProfile(profile) : null,
      record,
      intervals: mergeIntervals([
        ...(record?.intervals ?? []),
        ...currentIntervals,
      ]),
    };
  });
}

function hasOverlap(first: TimeInterval[], second: TimeInterval[]): boolean {
  return first.some((a) =>
    second.some((b) => a.startMs < b.endMs && b.startMs < a.endMs),
  );
}

function getCompanions(self: Participant, participants: Participant[]) {
  const companions: Record<string, Profile> = {};
  for (const { userId, profile, intervals } of participants) {
    const isOther = userId !== self.userId;
    if (isOther && profile && hasOverlap(self.intervals, intervals)) {
      companions[userId] = profile;
    }
  }
  return companions;
}

/** Writes the focus record of each occupant whose stay is ending. */
export async function creditAttendance(
  unit: UnitOfWork,
  space: Space,
  focus: Focus,
  stays: Stay[],
): Promise<void> {
  const schedule = toSchedule(focus);
  // An expired row may have been last seen before the session started.
  const creditedRows = stays
    .filter(({ isEnding, endMs }) => isEnding && endMs >= schedule.startedAtMs)
    .map(({ row }) => row);
  if (creditedRows.length === 0) return;

  const participants = await loadParticipants(unit, space, focus, stays);
  for (const participant of participants) {
    const { userId, record, intervals } = participant;
    const row = creditedRows.find((candidate) => candidate.userId === userId);
    if (!row) continue;

    const companions = getCompanions(participant, participants);
    // A re-entry starts without a goal, which must not erase the earlier one.
    const { goal, goalDone } = row.goal || !record ? row : record;
    unit.set(getRecordRef(unit, userId, focus), {
      workMin: focus.workMin,
      breakMin: focus.breakMin,
      cycles: focus.cycles,
      startedAt: focus.startedAt,
      spaceType: space.type,
      spaceOwnerId: space.ownerId,
      spaceName: space.type === 'room' ? space.name : space.owner.displayName,
      intervals,
      attendedMs: getAttendance(schedule, intervals).workMs,
      goal,
      goalDone,
      companions,
      copiedUserIds: [...new Set([space.ownerId, ...Object.keys(companions)])],
    });
  }
}
