import * as logger from 'firebase-functions/logger';
import { ALERT_TTL_MS } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';
import { createInboxPushSender } from '@/functions/src/alerts/createInboxPushSender';
import {
  advanceTime,
  backend,
  clock,
  db,
  readDocument,
  triggerEntryAlerts,
} from './support/backend';
import { createGroup, getSortedIds, saveRoom } from './support/users';

jest.mock('firebase-functions/logger');

let aiko;
let ben;
let chie;
let roomId;
beforeEach(async () => {
  [aiko, ben, chie] = await createGroup("O'Neil", 'Ben', 'Chie');
  roomId = await saveRoom(aiko, [ben], { name: 'R&D' });
});

/** Enters, runs the trigger and returns the alerts that it sent. */
async function enterWithTrigger(user, spaceId) {
  await user.enter(spaceId);
  await triggerEntryAlerts(spaceId, user);
  return backend.pushSender.messages.splice(0);
}

async function getRecipientIds(user, spaceId) {
  const messages = await enterWithTrigger(user, spaceId);
  return messages.map(({ recipientId }) => recipientId).sort();
}

function updatePrefs(user, fields) {
  return db.doc(`notifyPrefs/${user.id}`).update(fields);
}

describe('recipients', () => {
  test('of a Room are its allowed friends', async () => {
    expect(await getRecipientIds(aiko, roomId)).toEqual([ben.id]);
  });

  test('of a Free space are the owner and all their friends', async () => {
    expect(await getRecipientIds(ben, aiko.freeSpaceId)).toEqual(
      getSortedIds([aiko, chie]),
    );
  });

  test('exclude someone who is present', async () => {
    await ben.enter(roomId);
    expect(await getRecipientIds(aiko, roomId)).toEqual([]);
  });

  test('include someone whose row expires before the trigger runs', async () => {
    await ben.enter(roomId);
    await aiko.enter(roomId);
    await advanceTime(61_000, { silentUsers: [ben] });
    await triggerEntryAlerts(roomId, aiko);
    expect(backend.pushSender.messages).toHaveLength(1);
  });

  test('exclude someone who turned alerts off', async () => {
    await updatePrefs(ben, { enabled: false });
    expect(await getRecipientIds(aiko, roomId)).toEqual([]);
  });

  test('exclude only those who muted the entrant', async () => {
    await updatePrefs(ben, { mutedFriendIds: [aiko.id] });
    await updatePrefs(chie, { mutedFriendIds: [ben.id] });
    expect(await getRecipientIds(aiko, aiko.freeSpaceId)).toEqual([chie.id]);
  });

  test.each([
    ['blocked the entrant', () => chie.block(ben)],
    ['is blocked by the entrant', () => ben.block(chie)],
  ])('exclude a guest who %s', async (_relation, block) => {
    await block();
    expect(await getRecipientIds(ben, aiko.freeSpaceId)).toEqual([aiko.id]);
  });

  test('are empty when the entrant has already left', async () => {
    await aiko.enter(roomId);
    await aiko.leave();
    await triggerEntryAlerts(roomId, aiko);
    expect(backend.pushSender.messages).toEqual([]);
  });
});

describe('quiet hours 23:00-07:00', () => {
  const QUIET_HOURS = { quietStart: '23:00', quietEnd: '07:00' };

  test.each([
    ['00:30', 0],
    ['07:00', 1],
  ])("at %s in the recipient's zone give %i alerts", async (time, count) => {
    await updatePrefs(ben, { ...QUIET_HOURS, timeZone: 'Asia/Tokyo' });
    clock.nowMs = Date.parse(`2027-03-02T${time}:00+09:00`);
    expect(await enterWithTrigger(aiko, roomId)).toHaveLength(count);
  });

  test('are read as UTC when the stored zone is unknown', async () => {
    await updatePrefs(ben, { ...QUIET_HOURS, timeZone: 'Nowhere/City' });
    clock.nowMs = Date.parse('2027-03-02T00:30:00Z');
    expect(await getRecipientIds(aiko, aiko.freeSpaceId)).toEqual([chie.id]);
  });
});

describe('the throttle', () => {
  test.each([
    [10 * MINUTE_MS - 1, 0],
    [10 * MINUTE_MS, 1],
  ])('lets a re-entry after %i ms send %i alerts', async (delayMs, count) => {
    await enterWithTrigger(aiko, roomId);
    await aiko.leave();
    clock.nowMs += delayMs;
    expect(await enterWithTrigger(aiko, roomId)).toHaveLength(count);
  });

  test('applies per space', async () => {
    await enterWithTrigger(aiko, roomId);
    expect(await getRecipientIds(aiko, aiko.freeSpaceId)).toContain(ben.id);
  });

  test('is not started by a suppressed alert', async () => {
    await updatePrefs(ben, { enabled: false });
    await enterWithTrigger(aiko, roomId);
    await aiko.leave();
    await updatePrefs(ben, { enabled: true });
    expect(await getRecipientIds(aiko, roomId)).toEqual([ben.id]);
  });

  test('drops its lapsed entries', async () => {
    await enterWithTrigger(aiko, roomId);
    clock.nowMs += 10 * MINUTE_MS;
    await enterWithTrigger(aiko, aiko.freeSpaceId);
    const { lastNotifiedAt } = await readDocument(`notifyPrefs/${ben.id}`);
    expect(Object.keys(lastNotifiedAt)).toEqual([aiko.freeSpaceId]);
  });

  test('lets one of two concurrent copies of an event send', async () => {
    await aiko.enter(roomId);
    await Promise.all([1, 2].map(() => triggerEntryAlerts(roomId, aiko)));
    expect(backend.pushSender.messages).toHaveLength(1);
  });
});

describe('the text', () => {
  test.each([
    ['en', "O'Neil entered R&D"],
    ['ja', "O'Neilさんが「R&D」に入室しました"],
  ])('for a Room is unescaped in %s', async (language, body) => {
    await updatePrefs(ben, { language });
    expect(await enterWithTrigger(aiko, roomId)).toMatchObject([{ body }]);
  });

  test('names a Free space from the view of each recipient', async () => {
    const messages = await enterWithTrigger(ben, aiko.freeSpaceId);
    expect(messages).toMatchObject([
      { recipientId: aiko.id, body: 'Ben entered your Free space' },
      { recipientId: chie.id, body: "Ben entered O'Neil’s Free space" },
    ]);
  });
});

test('a failed send is logged and does not affect other recipients', async () => {
  backend.pushSender.failingRecipientIds.add(ben.id);
  expect(await getRecipientIds(aiko, aiko.freeSpaceId)).toEqual([chie.id]);
  expect(logger.error).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(Error),
    { recipientId: ben.id, spaceId: aiko.freeSpaceId },
  );
});

test('a failed claim is logged and does not affect the other transactions', async () => {
  const firstChunkIds = Array.from({ length: 100 }, (_, index) => `u${index}`);
  await db.doc('notifyPrefs/u0').set({ enabled: true });
  await aiko.enter(roomId);
  await db
    .doc(`spaces/${roomId}`)
    .update({ memberIds: [...firstChunkIds, aiko.id, ben.id] });

  await triggerEntryAlerts(roomId, aiko);

  expect(backend.pushSender.messages).toMatchObject([{ recipientId: ben.id }]);
  expect(logger.error).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(Error),
    { spaceId: roomId },
  );
});

test('the inbox sender writes an expiring alert without a device token', async () => {
  backend.pushSender = createInboxPushSender(db, clock);
  await aiko.enter(roomId);
  await triggerEntryAlerts(roomId, aiko);

  const [alert] = (await db.collection(`users/${ben.id}/alerts`).get()).docs;
  expect(alert.data()).toMatchObject({
    spaceId: roomId,
    body: "O'Neil entered R&D",
  });
  expect(alert.get('expiresAt').toMillis()).toBe(clock.nowMs + ALERT_TTL_MS);
});
