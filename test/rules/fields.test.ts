import {
  addDoc,
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { MAX_SIGNAL_PAYLOAD_LENGTH } from '@/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createSignal, isAllowed } from './support/environment';

/** Defines one test per case: `write(db, fields)` as the owner is allowed or denied. */
function testFields(write, { allowed, denied }) {
  test.each(Object.entries(allowed))('allows %s', async (_name, fields) => {
    expect(await isAllowed('owner', (db) => write(db, fields))).toBe(true);
  });
  test.each(Object.entries(denied))('denies %s', async (_name, fields) => {
    expect(await isAllowed('owner', (db) => write(db, fields))).toBe(false);
  });
}

function createUpdater(path) {
  return (db, fields) => updateDoc(doc(db, path), fields);
}

describe('a presence update', () => {
  testFields(createUpdater('spaces/room/presence/owner'), {
    allowed: {
      'all three fields with the current entryId': {
        entryId: 'owner-entry',
        muted: true,
        goal: 'Chapter 2',
        goalDone: true,
      },
    },
    denied: {
      'a superseded entryId': { entryId: 'old-entry', muted: true },
      'a forged lastSeenAt': { lastSeenAt: serverTimestamp() },
      'a forged joinedAt': { joinedAt: Timestamp.fromMillis(0) },
      'a forged userId': { userId: 'friend' },
      'an extra field': { isOwner: true },
      'a removed field': { muted: deleteField() },
      'a string for muted': { muted: 'yes' },
      'a number for goalDone': { goalDone: 1 },
      'null for goal': { goal: null },
    },
  });
});

describe('a focus record update', () => {
  testFields(createUpdater('users/owner/focusRecords/session'), {
    allowed: { goalDone: { goalDone: true } },
    denied: {
      'a forged attendedMs': { goalDone: true, attendedMs: HOUR_MS },
      'a changed goal': { goal: 'Other' },
      'an extra field': { isBest: true },
      'a string for goalDone': { goalDone: 'yes' },
    },
  });
});

describe('a notifyPrefs update', () => {
  testFields(createUpdater('notifyPrefs/owner'), {
    allowed: {
      'muting a user': { mutedFriendIds: arrayUnion('friend', 'a-b_C9') },
      'unmuting a user': { mutedFriendIds: arrayRemove('friend') },
      'quiet hours across midnight': { quietStart: '23:00', quietEnd: '07:00' },
      'no quiet hours': { quietStart: null, quietEnd: null },
      'a zone with three parts': { timeZone: 'America/Argentina/Buenos_Aires' },
      'a zone with an offset': { timeZone: 'Etc/GMT+9' },
      'a language': { language: 'en' },
    },
    denied: {
      'equal quiet times': { quietStart: '22:00', quietEnd: '22:00' },
      'only one quiet time': { quietStart: '22:00' },
      'the time 24:00': { quietStart: '24:00', quietEnd: '07:00' },
      'a forged throttle': { 'lastNotifiedAt.room': Timestamp.now() },
      'a forged userId': { userId: 'friend' },
      'an extra field': { isPremium: true },
      'a removed field': { quietStart: deleteField() },
      'an unsupported language': { language: 'fr' },
      'an empty zone': { timeZone: '' },
      'a string for enabled': { enabled: 'yes' },
      'a string for mutedFriendIds': { mutedFriendIds: 'friend' },
      'a map in mutedFriendIds': { mutedFriendIds: [{ id: 'friend' }] },
      'a 1 MB muted user ID': { mutedFriendIds: ['a'.repeat(1_000_000)] },
      '2,001 muted users': { mutedFriendIds: Array(2001).fill('friend') },
    },
  });

  test.each(['deleted', 'deleting'])(
    'is denied to the %s account',
    async (role) => {
      const update = createUpdater(`notifyPrefs/${role}`);
      expect(
        await isAllowed(role, (db) => update(db, { enabled: false })),
      ).toBe(false);
    },
  );
});

describe('a new signal', () => {
  const getExpiry = (delayMs) => Timestamp.fromMillis(Date.now() + delayMs);
  async function sendSignal(db, fields) {
    await addDoc(collection(db, 'spaces/room/signals'), {
      ...createSignal('owner', 'friend'),
      ...fields,
    });
  }

  testFields(sendSignal, {
    allowed: {
      'the longest payload': { payload: 'x'.repeat(MAX_SIGNAL_PAYLOAD_LENGTH) },
      'an expiry in 59 minutes': { expiresAt: getExpiry(59 * MINUTE_MS) },
    },
    denied: {
      'a forged sender': createSignal('friend', 'owner'),
      'a superseded senderEntryId': { senderEntryId: 'old-entry' },
      'a superseded addresseeEntryId': { addresseeEntryId: 'old-entry' },
      'an absent addressee': createSignal('owner', 'stranger'),
      'the sender as addressee': createSignal('owner', 'owner'),
      'a longer payload': {
        payload: 'x'.repeat(MAX_SIGNAL_PAYLOAD_LENGTH + 1),
      },
      'a map for payload': { payload: {} },
      'an expiry in 2 hours': { expiresAt: getExpiry(2 * HOUR_MS) },
      'null for expiresAt': { expiresAt: null },
      'an extra field': { isTrusted: true },
    },
  });

  test('is denied to a sender who is not present', async () => {
    const signal = createSignal('stranger', 'owner');
    expect(await isAllowed('stranger', (db) => sendSignal(db, signal))).toBe(
      false,
    );
  });
});

describe('a device token', () => {
  function setToken(db, { token = 'new', ...fields }) {
    return setDoc(doc(db, 'deviceTokens', token), {
      userId: 'owner',
      token,
      platform: 'android',
      updatedAt: serverTimestamp(),
      ...fields,
    });
  }

  testFields(setToken, {
    allowed: { 'a new token': {}, 'a refresh': { token: 'token' } },
    denied: {
      'a forged userId': { userId: 'friend' },
      'an unknown platform': { platform: 'web' },
      'a client time': { updatedAt: Timestamp.fromMillis(0) },
      'an extra field': { topic: 'all' },
    },
  });

  test('cannot be taken over by another user', async () => {
    const takeOver = (db) => setToken(db, { token: 'token', userId: 'friend' });
    expect(await isAllowed('friend', takeOver)).toBe(false);
  });

  test('cannot be registered by a deleted account', async () => {
    const register = (db) => setToken(db, { userId: 'deleted' });
    expect(await isAllowed('deleted', register)).toBe(false);
  });

  test('can be deleted again at sign-out after account deletion', async () => {
    const unregister = (db) => deleteDoc(doc(db, 'deviceTokens/missing'));
    expect(await isAllowed('deleted', unregister)).toBe(true);
  });
});
