import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { connectFirebase } from '@/dev/connectFirebase';
import { FIREBASE_OPTIONS, getPorts, LOOPBACK_HOST } from '@/dev/ports';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@/domain/callables';
import type { PresenceDocument } from '@/domain/documents';
import type { Language } from '@/domain/language';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/limits';
import { getAdmin } from './admin';
import { logError } from './lifecycle';

type PresenceFields = Partial<
  Pick<PresenceDocument<unknown>, 'muted' | 'goal' | 'goalDone'>
>;

export interface AccountOptions {
  userId?: string;
  email?: string;
}

export interface UserOptions extends AccountOptions {
  language?: Language;
  timeZone?: string;
  avatarBase64?: string;
}

export type HeadlessAccount = Awaited<ReturnType<typeof createHeadlessAccount>>;
export type HeadlessUser = Awaited<ReturnType<typeof createHeadlessUser>>;

/** Creates an Auth user without a profile, and a client without UI that is signed in as it. */
export async function createHeadlessAccount({
  userId = randomUUID(),
  email = `${userId}@example.com`,
}: AccountOptions = {}) {
  const adminAuth = getAdmin().auth;
  await adminAuth.createUser({ uid: userId, email, emailVerified: true });
  const app = initializeApp(FIREBASE_OPTIONS, userId);
  const firebase = connectFirebase(app, {
    host: LOOPBACK_HOST,
    ports: getPorts(),
    persistence: inMemoryPersistence,
  });
  await signInWithCustomToken(
    firebase.auth,
    await adminAuth.createCustomToken(userId),
  );

  let entry: { spaceId: string; entryId: string } | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  /** Calls a callable as this user. A refusal rejects with `error.details.reason`. */
  async function call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) {
    const { data } = await httpsCallable(firebase.functions, name)(request);
    return data as CallableResponse<Name>;
  }

  function getEntry() {
    if (!entry) throw new Error(`User "${userId}" has not entered a space.`);
    return entry;
  }

  function stopHeartbeat() {
    clearInterval(heartbeatTimer);
  }

  function sendHeartbeat() {
    call('heartbeat', getEntry()).catch((error) => {
      // A refusal means that the server removed the presence row.
      if (error.details?.reason) stopHeartbeat();
      else logError(`heartbeat of user "${userId}" failed: ${error.message}`);
    });
  }

  async function updatePresence(fields: PresenceFields) {
    const { spaceId } = getEntry();
    await updateDoc(
      doc(firebase.firestore, 'spaces', spaceId, 'presence', userId),
      fields,
    );
  }

  /** Enters `spaceId` and sends heartbeats until `leaveSpace`, `stopHeartbeat` or `dispose`. */
  async function enterSpace(
    spaceId: string,
    { muted = false, ...goalFields }: PresenceFields = {},
  ) {
    const newEntry = { spaceId, entryId: randomUUID() };
    await call('enterSpace', { ...newEntry, muted });
    stopHeartbeat();
    entry = newEntry;
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (goalFields.goal) await updatePresence(goalFields);
  }

  async function leaveSpace() {
    stopHeartbeat();
    await call('leaveSpace', getEntry());
    entry = undefined;
  }

  async function dispose() {
    stopHeartbeat();
    await deleteApp(app);
  }

  return {
    userId,
    email,
    firebase,
    call,
    enterSpace,
    leaveSpace,
    updatePresence,
    stopHeartbeat,
    dispose,
  };
}

/** Creates a headless account and its profile. */
export async function createHeadlessUser(
  displayName: string,
  {
    language = 'en',
    timeZone = 'UTC',
    avatarBase64,
    ...accountOptions
  }: UserOptions = {},
) {
  const account = await createHeadlessAccount(accountOptions);
  const profile = await account.call('createProfile', {
    displayName,
    language,
    timeZone,
    avatarBase64,
  });
  return { ...account, ...profile, displayName };
}

/** Creates an accepted friendship between `user` and each of `friends`. */
export async function addFriends(
  user: HeadlessUser,
  friends: HeadlessUser[],
): Promise<void> {
  for (const friend of friends) {
    await friend.call('requestFriend', { friendCode: user.friendCode });
    await user.call('acceptFriend', { userId: friend.userId });
  }
}

/** Creates a Room for `allowedUsers`, who must be friends of `owner`, and returns its space ID. */
export async function createRoom(
  owner: HeadlessUser,
  name: string,
  allowedUsers: HeadlessUser[] = [],
): Promise<string> {
  const allowedUserIds = allowedUsers.map((user) => user.userId);
  const { spaceId } = await owner.call('saveRoom', { name, allowedUserIds });
  return spaceId;
}
