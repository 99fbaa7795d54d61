import { getAttendance } from '@/domain/attendance';
import { getFriendshipId } from '@/domain/ids';
import { SPACE_CAPACITY } from '@/domain/limits';
import { db } from './backend';

const COLLECTION_NAMES = [
  'users',
  'friendships',
  'spaces',
  'access',
  'presence',
  'focusSessions',
  'focusRecords',
];

async function loadState() {
  const entries = COLLECTION_NAMES.map(async (name) => {
    const { docs } = await db.collectionGroup(name).get();
    return [name, docs.map((doc) => ({ id: doc.id, ...doc.data() }))];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function getProfile(state, userId) {
  const { displayName, avatarUrl } = state.users.find(
    ({ id }) => id === userId,
  );
  return { displayName, avatarUrl };
}

function getStatus(state, userIdA, userIdB) {
  const friendshipId = getFriendshipId(userIdA, userIdB);
  return state.friendships.find(({ id }) => id === friendshipId)?.status;
}

function filterBySpace(documents, space) {
  return documents.filter(({ spaceId }) => spaceId === space.id);
}

function expectMembersMatchSources(state, space) {
  const friendIds = state.users
    .map(({ id }) => id)
    .filter((id) => getStatus(state, space.ownerId, id) === 'accepted');
  const accessIds = filterBySpace(state.access, space).map(({ id }) => id);
  const guestIds = space.type === 'room' ? accessIds : friendIds;
  expect(friendIds).toEqual(expect.arrayContaining(accessIds));
  expect([...space.memberIds].sort()).toEqual(
    [space.ownerId, ...guestIds].sort(),
  );
  expect(space.owner).toEqual(getProfile(state, space.ownerId));
}

function expectOccupantsMatchRows(state, space) {
  const rows = filterBySpace(state.presence, space);
  const maxRowCount = space.deletedAt ? 0 : SPACE_CAPACITY[space.type];
  expect(rows.length).toBeLessThanOrEqual(maxRowCount);
  for (const { id: userId } of rows) {
    expect(space.memberIds).toContain(userId);
    const statuses = rows.map((row) => getStatus(state, userId, row.id));
    expect(statuses).not.toContain('blocked');
  }
  expect(space.occupants).toEqual(
    Object.fromEntries(
      rows.map(({ id, entryId, joinedAt }) => [
        id,
        { ...getProfile(state, id), entryId, joinedAt },
      ]),
    ),
  );
}

function expectFocusMatchesSession(state, space) {
  const sessions = filterBySpace(state.focusSessions, space);
  const runningIds = sessions
    .filter((session) => session.state === 'running')
    .map(({ id }) => id);
  const isRunning = space.focus?.state === 'running';
  expect(runningIds).toEqual(isRunning ? [space.focus.sessionId] : []);
  if (!space.focus) return;

  const { sessionId, ...copiedFields } = space.focus;
  const session = sessions.find(({ id }) => id === sessionId);
  expect(session).toMatchObject(copiedFields);
  if (isRunning) {
    const occupantIds = Object.keys(space.occupants);
    expect(occupantIds).not.toEqual([]);
    expect(session.participantIds).toEqual(expect.arrayContaining(occupantIds));
  }
}

function expectFriendshipMatchesUsers(state, friendship) {
  const { requesterId, addresseeId, status, blockedByIds } = friendship;
  const userIds = [requesterId, addresseeId];
  expect(blockedByIds.length > 0).toBe(status === 'blocked');
  expect(friendship.visibleToIds).toEqual(
    status === 'blocked' ? blockedByIds : userIds,
  );
  const copiedIds = userIds.filter(
    (id) => status !== 'blocked' || id in friendship.profiles,
  );
  expect(friendship.profiles).toEqual(
    Object.fromEntries(copiedIds.map((id) => [id, getProfile(state, id)])),
  );
}

/** Checks capacity, eligibility and uniqueness, and that each copy equals its source. */
export async function expectInvariants() {
  const state = await loadState();
  for (const space of state.spaces) {
    if (space.deletedAt) expect(filterBySpace(state.access, space)).toEqual([]);
    else expectMembersMatchSources(state, space);
    expectOccupantsMatchRows(state, space);
    expectFocusMatchesSession(state, space);
  }
  for (const { id, currentSpaceId } of state.users) {
    const spaceIds = state.presence
      .filter((row) => row.id === id)
      .map((row) => row.spaceId);
    expect(spaceIds).toEqual(currentSpaceId ? [currentSpaceId] : []);
  }
  for (const friendship of state.friendships) {
    expectFriendshipMatchesUsers(state, friendship);
  }
  for (const record of state.focusRecords) {
    const schedule = { ...record, startedAtMs: record.startedAt.toMillis() };
    const { workMs } = getAttendance(schedule, record.intervals);
    expect(record.attendedMs).toBe(workMs);
  }
}
