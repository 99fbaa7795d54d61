import { getAttendance } from '@/domain/attendance';
import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { SPACE_CAPACITY } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';

export const USER = {
  ...buildPerson('Hana'),
  friendCode: 'K7QM4XRD',
  freeSpaceId: 'hana-free',
};

/** The user ID is `displayName` in lower case. */
export function buildPerson(displayName) {
  return { userId: displayName.toLowerCase(), displayName, avatarUrl: null };
}

export function buildContact(displayName, relation = 'friend') {
  return { ...buildPerson(displayName), relation };
}

export function buildOccupant(displayName) {
  return { ...buildPerson(displayName), entryId: `${displayName}-entry` };
}

/** An empty Room of Mio's that allows `USER`, unless `overrides` says otherwise. */
export function buildSpace(overrides = {}) {
  const type = overrides.type ?? 'room';
  return {
    spaceId: 'room',
    owner: buildPerson('Mio'),
    type,
    name: type === 'room' ? 'Manga club' : '',
    capacity: SPACE_CAPACITY[type],
    allowedUserIds: type === 'room' ? [USER.userId] : [],
    occupants: [],
    focus: null,
    createdAtMs: 0,
    isDeleted: false,
    ...overrides,
  };
}

export function buildOwnFreeSpace(overrides = {}) {
  return buildSpace({
    spaceId: USER.freeSpaceId,
    type: 'free',
    owner: buildPerson(USER.displayName),
    ...overrides,
  });
}

/** A running session of 4 × (25 + 5) minutes that started `elapsedMs` ago. */
export function buildFocusSession({ elapsedMs = 0, ...overrides } = {}) {
  return {
    sessionId: 'session',
    startedBy: 'mio',
    startedAtMs: Date.now() - elapsedMs,
    workMin: 25,
    breakMin: 5,
    cycles: 4,
    state: 'running',
    endedAtMs: null,
    stoppedBy: null,
    ...overrides,
  };
}

export function buildPresence(userId, overrides = {}) {
  return {
    userId,
    muted: false,
    goal: '',
    goalDone: false,
    lastSeenAtMs: Date.now(),
    ...overrides,
  };
}

/** A record of 4 × (25 + 5) minutes in Mio's Room, attended for its first `durationMin` minutes. */
export function buildFocusRecord({
  durationMin = 120,
  startedAtMs = Date.now() - durationMin * MINUTE_MS,
  ...overrides
} = {}) {
  const record = {
    ...DEFAULT_FOCUS_SETTINGS,
    sessionId: `session-${startedAtMs}`,
    startedAtMs,
    spaceType: 'room',
    spaceOwnerId: 'mio',
    spaceName: 'Manga club',
    intervals: [
      { startMs: startedAtMs, endMs: startedAtMs + durationMin * MINUTE_MS },
    ],
    goal: '',
    goalDone: false,
    companions: [],
    ...overrides,
  };
  const attendedMs = getAttendance(record, record.intervals).workMs;
  return { ...record, attendedMs };
}
