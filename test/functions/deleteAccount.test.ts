import { WriteBatch } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@/domain/time';
import { createInboxPushSender } from '@/functions/src/alerts/createInboxPushSender';
import {
  advanceTime,
  auth,
  backend,
  callFunction,
  clock,
  db,
  expectRefusal,
  getOutcome,
  listIds,
  readDocument,
  triggerEntryAlerts,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import { JPEG } from './support/jpeg';
import {
  createUser,
  enterAll,
  listPresentIds,
  makeFriends,
  readFocusRecord,
  readSpace,
  saveRoom,
} from './support/users';

const NAME = 'Yoshiko Private';
const EMAIL = 'yoshiko@example.com';
const ROOM_NAME = 'Private Room';
const GOAL = 'Private goal';

let user;
let ben;
let chie;
let roomId;
let roomSessionId;
let personalValues;

/** Gives `user` a document or a copy in every collection. */
beforeEach(async () => {
  backend.pushSender = createInboxPushSender(db, clock);
  await callFunction('requestCode', { email: EMAIL, language: 'en' });
  user = await createUser(NAME, {
    email: EMAIL,
    avatarBase64: JPEG.toString('base64'),
  });
  [ben, chie] = await Promise.all([createUser('Ben'), createUser('Chie')]);
  await makeFriends(user, ben);
  await makeFriends(user, chie);
  await (await createUser('Dan')).block(user);
  await (await createUser('Eri')).requestFriend(user);

  roomId = await saveRoom(user, [ben, chie], { name: ROOM_NAME });
  await chie.enter(roomId);
  await triggerEntryAlerts(roomId, chie);
  await user.enter(roomId);
  roomSessionId = await user.startFocus();
  await advanceTime(MINUTE_MS);

  const friendRoomId = await saveRoom(ben, [user]);
  await enterAll(friendRoomId, [user, ben]);
  await user.setGoal(GOAL);
  const sessionId = await user.startFocus();
  await advanceTime(MINUTE_MS);
  await user.stopFocus(sessionId);
  await user.startFocus();
  await advanceTime(MINUTE_MS);

  const signals = db.collection(`spaces/${friendRoomId}/signals`);
  await signals.add({ senderId: user.id, addresseeId: ben.id });
  await signals.add({ senderId: ben.id, addresseeId: user.id });
  await db.doc('deviceTokens/token').set({ userId: user.id });
  await db.doc(`notifyPrefs/${ben.id}`).update({ mutedFriendIds: [user.id] });

  const [avatarId] = await listIds('avatars');
  personalValues = [
    NAME,
    EMAIL,
    ROOM_NAME,
    GOAL,
    user.id,
    user.friendCode,
    avatarId,
  ];
});

/** Returns the path and the content of every document below `parent`, as text. */
async function dumpDocuments(parent = db) {
  const lines = [];
  for (const collection of await parent.listCollections()) {
    const references = await collection.listDocuments();
    for (const snapshot of await db.getAll(...references)) {
      lines.push(`${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`);
    }
    lines.push(...(await Promise.all(references.map(dumpDocuments))).flat());
  }
  return lines;
}

async function findPersonalData() {
  return (await dumpDocuments()).filter((line) =>
    personalValues.some((value) => line.includes(value)),
  );
}

/** Makes the batch commit with index `failingIndex` reject. */
function failCommit(failingIndex) {
  const { commit } = WriteBatch.prototype;
  let commitIndex = 0;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function () {
    return commitIndex++ === failingIndex
      ? Promise.reject(new Error('Simulated outage'))
      : commit.call(this);
  });
}

test('a scan of the database finds no personal data', async () => {
  expect((await findPersonalData()).length).toBeGreaterThan(20);
  await user.call('deleteAccount');
  expect(await findPersonalData()).toEqual([]);
  await expectInvariants();
});

test('a stopped session no longer names its stopper', async () => {
  const { currentSpaceId } = await readDocument(`users/${user.id}`);
  await user.stopFocus((await readSpace(currentSpaceId)).focus.sessionId);
  await user.call('deleteAccount');
  expect((await readSpace(currentSpaceId)).focus.stoppedBy).toBe('deleted');
});

test('the Auth user is deleted', async () => {
  await user.call('deleteAccount');
  await expect(auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a guest is disconnected and can read the tombstone', async () => {
  await user.call('deleteAccount');
  const { deletedAt, memberIds } = await readSpace(roomId);
  expect(await listPresentIds(roomId)).toEqual([]);
  expect(deletedAt).not.toBeNull();
  expect(memberIds).toContain(chie.id);
});

test('a guest keeps their focus time, without the names', async () => {
  await user.call('deleteAccount');
  const record = await readFocusRecord(chie, roomSessionId);
  expect(record).toMatchObject({ attendedMs: 3 * MINUTE_MS, spaceName: '' });
  expect(record.companions).toEqual({});
});

test('a session that ends later does not copy the profile again', async () => {
  await user.call('deleteAccount');
  await ben.leave();
  expect(await findPersonalData()).toEqual([]);
});

test('a repeated call succeeds', async () => {
  await user.call('deleteAccount');
  expect(await getOutcome(user.call('deleteAccount'))).toBe('ok');
});

test.each([0, 3, 8])(
  'a second call completes a deletion that failed at batch %i',
  async (failingIndex) => {
    failCommit(failingIndex);
    await expect(user.call('deleteAccount')).rejects.toThrow('Simulated');
    expect(await readDocument(`users/${user.id}`)).toBeDefined();

    await user.call('deleteAccount');
    expect(await findPersonalData()).toEqual([]);
  },
);

test('an interrupted deletion allows no new activity', async () => {
  failCommit(0);
  await expect(user.call('deleteAccount')).rejects.toThrow('Simulated');
  await expectRefusal(user.enter(ben.freeSpaceId), 'profile-missing');
  await expectRefusal(ben.requestFriend(user), 'friend-code-unknown');
});
