import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { DOCUMENTS, getAllowedRoles, ROLES } from './support/environment';

const OWNER = ['owner'];
const MEMBERS = ['owner', 'friend'];

/**
 * The roles that may run each operation; an absent operation is denied to all.
 * `list` is the unfiltered collection, and `changes` is the update attempted.
 */
const MATRIX = {
  'users/owner': { get: OWNER, changes: { displayName: 'New' } },
  'users/owner/focusRecords/session': {
    get: OWNER,
    list: OWNER,
    update: OWNER,
    changes: { goalDone: true },
  },
  'users/owner/alerts/alert': {
    get: OWNER,
    list: OWNER,
    delete: OWNER,
    changes: { body: 'New' },
  },
  'friendships/friend_owner': { get: MEMBERS, changes: { status: 'pending' } },
  'friendships/blocked_owner': { get: OWNER, changes: { status: 'accepted' } },
  'spaces/room': { get: MEMBERS, changes: { memberIds: ROLES } },
  'spaces/tombstone': { get: MEMBERS, changes: { deletedAt: null } },
  'spaces/room/access/friend': {
    get: OWNER,
    list: OWNER,
    changes: { userId: 'stranger' },
  },
  'spaces/room/presence/owner': {
    get: MEMBERS,
    list: MEMBERS,
    update: OWNER,
    changes: { entryId: 'owner-entry', muted: true },
  },
  'spaces/room/signals/signal': {
    get: OWNER,
    create: ['friend'],
    delete: OWNER,
    changes: { payload: 'new' },
  },
  'focusSessions/session': { get: MEMBERS, changes: { state: 'stopped' } },
  'notifyPrefs/owner': {
    get: OWNER,
    update: OWNER,
    changes: { enabled: false },
  },
  'deviceTokens/token': {
    get: OWNER,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
    changes: { updatedAt: serverTimestamp() },
    newFields: { token: 'token-new', updatedAt: serverTimestamp() },
  },
  'signInCodes/hash': { changes: { attemptCount: 0 } },
  'friendCodes/K7QM4XRD': { changes: { userId: 'stranger' } },
  'avatars/avatar': { changes: { userId: 'stranger' } },
  'rateLimits/hash': { changes: { requestTimesMs: [] } },
  'unknown/owner': { changes: { userId: 'stranger' } },
};

describe.each(Object.entries(MATRIX))('%s', (path, row) => {
  const operations = {
    get: (db) => getDocFromServer(doc(db, path)),
    list: (db) => getDocsFromServer(doc(db, path).parent),
    create: (db) =>
      setDoc(doc(db, `${path}-new`), { ...DOCUMENTS[path], ...row.newFields }),
    update: (db) => updateDoc(doc(db, path), row.changes),
    delete: (db) => deleteDoc(doc(db, path)),
  };

  test.each(Object.keys(operations).map((name) => [name, row[name] ?? []]))(
    '%s is allowed to %j',
    async (name, expectedRoles) => {
      expect(await getAllowedRoles(operations[name])).toEqual(expectedRoles);
    },
  );
});

test.each([
  ['spaces', [where('memberIds', 'array-contains', 'owner')]],
  ['friendships', [where('visibleToIds', 'array-contains', 'owner')]],
  ['users/owner/focusRecords', [orderBy('startedAt', 'desc')]],
  ['users/owner/alerts', [orderBy('createdAt')]],
  [
    'spaces/room/signals',
    [
      where('addresseeId', '==', 'owner'),
      where('addresseeEntryId', '==', 'owner-entry'),
    ],
  ],
])("only the owner may run the app's query on %s", async (path, filters) => {
  const runQuery = (db) =>
    getDocsFromServer(query(collection(db, path), ...filters));
  expect(await getAllowedRoles(runQuery)).toEqual(OWNER);
});

test.each(['presence', 'signals', 'access', 'alerts', 'focusRecords'])(
  'nobody may query the collection group %s',
  async (name) => {
    const runQuery = (db) => getDocsFromServer(collectionGroup(db, name));
    expect(await getAllowedRoles(runQuery)).toEqual([]);
  },
);

test('a missing space is denied like an inaccessible one', async () => {
  const readSpace = (db) => getDocFromServer(doc(db, 'spaces/missing'));
  expect(await getAllowedRoles(readSpace)).toEqual([]);
});

test('a user without a profile may read that it is missing', async () => {
  const readUser = (db) => getDocFromServer(doc(db, 'users/deleted'));
  expect(await getAllowedRoles(readUser)).toEqual(['deleted']);
});

test.each([
  ['users', 'users/owner'],
  ['notifyPrefs', 'notifyPrefs/owner'],
  ['spaces/tombstone/access', 'spaces/room/access/friend'],
  ['spaces/tombstone/presence', 'spaces/room/presence/owner'],
])(
  'nobody may write their own document in %s',
  async (parent, templatePath) => {
    const writeOwnDocument = (db, role) =>
      setDoc(doc(db, parent, role), {
        ...DOCUMENTS[templatePath],
        userId: role,
        role: 'admin',
      });
    expect(await getAllowedRoles(writeOwnDocument)).toEqual([]);
  },
);
