import { randomUUID } from 'node:crypto';
import { getFriendshipId } from '@/domain/ids';
import { auth, callFunction, db, listIds, readDocument } from './backend';

/** Creates an Auth user without a profile. */
export async function createAccount(properties = {}) {
  const { uid: id } = await auth.createUser(properties);
  let entry;
  const account = {
    id,
    call: (name, data = null) => callFunction(name, data, { userId: id }),
    async enter(spaceId, fields = {}) {
      const newEntry = { spaceId, entryId: randomUUID(), ...fields };
      const response = await account.call('enterSpace', {
        muted: false,
        ...newEntry,
      });
      entry = newEntry;
      return { ...newEntry, ...response };
    },
    leave: () => account.call('leaveSpace', entry),
    sendHeartbeat: () => account.call('heartbeat', entry),
    setGoal: (goal, goalDone = false) =>
      db
        .doc(`spaces/${entry.spaceId}/presence/${id}`)
        .update({ goal, goalDone }),
    /** Starts 4 x (25 + 5) minutes in the current space and returns the session ID. */
    async startFocus(settings = {}) {
      const { sessionId } = await account.call('startFocus', {
        spaceId: entry.spaceId,
        workMin: 25,
        breakMin: 5,
        cycles: 4,
        ...settings,
      });
      return sessionId;
    },
    stopFocus: (sessionId) =>
      account.call('stopFocus', { spaceId: entry.spaceId, sessionId }),
    block: (user) => account.call('blockUser', { userId: user.id }),
    unblock: (user) => account.call('unblockUser', { userId: user.id }),
    unfriend: (user) => account.call('removeFriend', { userId: user.id }),
    requestFriend: ({ friendCode }) =>
      account.call('requestFriend', { friendCode }),
    acceptFriend: (user) => account.call('acceptFriend', { userId: user.id }),
  };
  return account;
}

export async function createUser(displayName, { email, ...fields } = {}) {
  const account = await createAccount({ email });
  const profile = await account.call('createProfile', {
    displayName,
    language: 'en',
    timeZone: 'UTC',
    ...fields,
  });
  return { ...account, ...profile };
}

export async function makeFriends(userA, userB) {
  await userA.requestFriend(userB);
  await userB.acceptFriend(userA);
}

/** Creates users who are all friends of the first one, and strangers to each other. */
export async function createGroup(...displayNames) {
  const users = await Promise.all(displayNames.map((name) => createUser(name)));
  for (const friend of users.slice(1)) await makeFriends(friend, users[0]);
  return users;
}

export function createGroupOfSize(userCount) {
  return createGroup(
    ...Array.from({ length: userCount }, (_, index) => `User ${index}`),
  );
}

export async function saveRoom(owner, allowedUsers, fields = {}) {
  const { spaceId } = await owner.call('saveRoom', {
    name: 'Thesis',
    allowedUserIds: allowedUsers.map((user) => user.id),
    ...fields,
  });
  return spaceId;
}

export async function enterAll(spaceId, users) {
  for (const user of users) await user.enter(spaceId);
}

export function getSortedIds(users) {
  return users.map((user) => user.id).sort();
}

export function readSpace(spaceId) {
  return readDocument(`spaces/${spaceId}`);
}

export function readFriendship(userA, userB) {
  return readDocument(`friendships/${getFriendshipId(userA.id, userB.id)}`);
}

export function readFocusRecord(user, sessionId) {
  return readDocument(`users/${user.id}/focusRecords/${sessionId}`);
}

/** Sorted like `getSortedIds`. */
export function listPresentIds(spaceId) {
  return listIds(`spaces/${spaceId}/presence`);
}
