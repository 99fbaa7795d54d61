/**
 * Loads `firestore.rules` into a project of its own and seeds one world: `owner`
 * and `friend` are present in `spaces/room`, `stranger` is unrelated, `blocked`
 * is blocked by `owner`, and `deleted` holds a token but has no profile.
 */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, Timestamp, writeBatch } from 'firebase/firestore';
import { MINUTE_MS } from '@/domain/time';

export const ROLES = [
  'owner',
  'friend',
  'stranger',
  'blocked',
  'deleted',
  'signedOut',
];

export function createSignal(senderId, addresseeId) {
  return {
    senderId,
    senderEntryId: `${senderId}-entry`,
    addresseeId,
    addresseeEntryId: `${addresseeId}-entry`,
    payload: '{}',
    expiresAt: Timestamp.fromMillis(Date.now() + MINUTE_MS),
  };
}

function createPresenceRow(userId) {
  return {
    spaceId: 'room',
    userId,
    entryId: `${userId}-entry`,
    muted: false,
    goal: '',
    goalDone: false,
    joinedAt: Timestamp.now(),
    lastSeenAt: Timestamp.now(),
  };
}

function createNotifyPref(userId) {
  return {
    userId,
    enabled: true,
    mutedFriendIds: [],
    quietStart: null,
    quietEnd: null,
    timeZone: 'Asia/Tokyo',
    language: 'ja',
    lastNotifiedAt: {},
  };
}

export const DOCUMENTS = {
  'users/owner': { displayName: 'Owner', currentSpaceId: 'room' },
  'users/friend': { displayName: 'Friend', currentSpaceId: 'room' },
  'users/stranger': { displayName: 'Stranger', currentSpaceId: null },
  'users/blocked': { displayName: 'Blocked', currentSpaceId: null },
  'users/deleting': { displayName: 'Deleting', isDeleting: true },
  'users/owner/focusRecords/session': {
    startedAt: Timestamp.now(),
    attendedMs: MINUTE_MS,
    goal: 'Chapter 2',
    goalDone: false,
  },
  'users/owner/alerts/alert': { body: 'Text', createdAt: Timestamp.now() },
  'friendships/friend_owner': {
    status: 'accepted',
    visibleToIds: ['owner', 'friend'],
  },
  'friendships/blocked_owner': { status: 'blocked', visibleToIds: ['owner'] },
  'spaces/room': {
    ownerId: 'owner',
    memberIds: ['owner', 'friend'],
    capacity: 6,
    deletedAt: null,
  },
  'spaces/tombstone': {
    ownerId: 'owner',
    memberIds: ['owner', 'friend'],
    deletedAt: Timestamp.now(),
  },
  'spaces/room/access/friend': { spaceId: 'room', userId: 'friend' },
  'spaces/room/presence/owner': createPresenceRow('owner'),
  'spaces/room/presence/friend': createPresenceRow('friend'),
  'spaces/room/signals/signal': createSignal('friend', 'owner'),
  'focusSessions/session': { spaceId: 'room', state: 'running' },
  'notifyPrefs/owner': createNotifyPref('owner'),
  'notifyPrefs/deleted': createNotifyPref('deleted'),
  'notifyPrefs/deleting': createNotifyPref('deleting'),
  'deviceTokens/token': {
    userId: 'owner',
    token: 'token',
    platform: 'ios',
    updatedAt: Timestamp.now(),
  },
  'signInCodes/hash': { codeHash: 'hash', attemptCount: 5 },
  'friendCodes/K7QM4XRD': { userId: 'owner' },
  'avatars/avatar': { userId: 'owner' },
  'rateLimits/hash': { requestTimesMs: [1] },
  'unknown/owner': { userId: 'owner' },
};

let environment;
const clientsByRole = new Map();

async function seedDocuments() {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [documentPath, data] of Object.entries(DOCUMENTS)) {
      batch.set(doc(db, documentPath), data);
    }
    await batch.commit();
  });
}

beforeAll(async () => {
  // The SDK logs every denied write as a warning.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      rules: readFileSync(
        path.join(__dirname, '../../../firestore.rules'),
        'utf8',
      ),
    },
  });
  await seedDocuments();
});
afterAll(() => environment.cleanup());

function getClient(role) {
  if (!clientsByRole.has(role)) {
    const context =
      role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role);
    clientsByRole.set(role, context.firestore());
  }
  return clientsByRole.get(role);
}

/** Runs `operation(db, role)` as `role`, and restores the seed after an allowed write. */
export async function isAllowed(role, operation) {
  try {
    const snapshot = await operation(getClient(role), role);
    if (!snapshot) await seedDocuments();
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export async function getAllowedRoles(operation) {
  const allowedRoles = [];
  for (const role of ROLES) {
    if (await isAllowed(role, operation)) allowedRoles.push(role);
  }
  return allowedRoles;
}
