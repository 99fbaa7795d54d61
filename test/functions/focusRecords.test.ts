import { MINUTE_MS } from '@/domain/time';
import { advanceTime, db, runSweep } from './support/backend';
import {
  createGroup,
  enterAll,
  readFocusRecord,
  saveRoom,
} from './support/users';

let aiko;
let ben;
let chie;
let spaceId;
let sessionId;
beforeEach(async () => {
  [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
  spaceId = await saveRoom(aiko, [ben, chie]);
  await enterAll(spaceId, [aiko, ben]);
  await advanceMinutes(3);
  sessionId = await aiko.startFocus();
});

function advanceMinutes(minuteCount, options) {
  return advanceTime(minuteCount * MINUTE_MS, options);
}

async function readAttendedMinutes(user) {
  return (await readFocusRecord(user, sessionId)).attendedMs / MINUTE_MS;
}

async function readCompanionNames(user) {
  const { companions } = await readFocusRecord(user, sessionId);
  return Object.values(companions)
    .map(({ displayName }) => displayName)
    .sort();
}

describe('attended time', () => {
  test('counts only the work phases of a finished session', async () => {
    await advanceMinutes(130);
    await aiko.stopFocus(sessionId);
    expect(await readAttendedMinutes(ben)).toBe(100);
  });

  test('starts at entry for a late joiner', async () => {
    await advanceMinutes(27);
    await chie.enter(spaceId);
    await advanceMinutes(13);
    await aiko.stopFocus(sessionId);
    expect(await readAttendedMinutes(chie)).toBe(10);
  });

  test('adds up the stays around an absence', async () => {
    await advanceMinutes(5);
    await ben.leave();
    await advanceMinutes(10);
    await ben.enter(spaceId);
    await advanceMinutes(7);
    await aiko.stopFocus(sessionId);
    expect(await readAttendedMinutes(ben)).toBe(12);
  });

  test('is counted once across a change of device', async () => {
    await advanceMinutes(5);
    await ben.enter(spaceId);
    await advanceMinutes(5);
    await aiko.stopFocus(sessionId);
    expect(await readAttendedMinutes(ben)).toBe(10);
  });

  test('does not grow after the session ended', async () => {
    await advanceMinutes(5);
    await aiko.stopFocus(sessionId);
    await advanceMinutes(5);
    await ben.leave();
    expect(await readAttendedMinutes(ben)).toBe(5);
  });

  test.each([
    ['the sweep', () => runSweep()],
    ['a stop', () => aiko.stopFocus(sessionId)],
    ['a late leaveSpace', () => ben.leave()],
    ['a new entry', () => ben.enter(spaceId)],
  ])(
    'ends at the last heartbeat of a row expired before %s',
    async (_cause, settle) => {
      await advanceMinutes(8);
      await advanceMinutes(4, { silentUsers: [ben] });
      await settle();
      expect(await readAttendedMinutes(ben)).toBe(8);
    },
  );

  test.each([
    ['entering another space', () => ben.enter(ben.freeSpaceId)],
    ['unfriending', () => aiko.unfriend(ben)],
    ['an access edit', () => saveRoom(aiko, [], { spaceId })],
    ['Room deletion', () => aiko.call('deleteRoom', { spaceId })],
    ["deletion of the owner's account", () => aiko.call('deleteAccount')],
  ])('is credited after %s', async (_cause, removeBen) => {
    await advanceMinutes(6);
    await removeBen();
    expect(await readAttendedMinutes(ben)).toBe(6);
  });
});

describe('a record', () => {
  test('is committed together with the ended focus copy', async () => {
    await advanceMinutes(1);
    await aiko.stopFocus(sessionId);
    const [space, record] = await db.getAll(
      db.doc(`spaces/${spaceId}`),
      db.doc(`users/${ben.id}/focusRecords/${sessionId}`),
    );
    expect(record.updateTime).toEqual(space.updateTime);
  });

  test('does not exist while the first stay lasts', async () => {
    await advanceMinutes(1);
    await ben.leave();
    expect(await readFocusRecord(aiko, sessionId)).toBeUndefined();
  });

  test('is not written for a row last seen before the start', async () => {
    await aiko.stopFocus(sessionId);
    await advanceTime(30_000, { silentUsers: [ben] });
    const nextSessionId = await aiko.startFocus();
    await advanceMinutes(1, { silentUsers: [ben] });
    await runSweep();
    expect(await readFocusRecord(ben, nextSessionId)).toBeUndefined();
  });

  test('keeps the goal across a re-entry without one', async () => {
    await ben.setGoal('Chapter 2', true);
    await ben.leave();
    await ben.enter(spaceId);
    await aiko.stopFocus(sessionId);
    expect(await readFocusRecord(ben, sessionId)).toMatchObject({
      goal: 'Chapter 2',
      goalDone: true,
    });
  });

  test('lists a companion who left earlier', async () => {
    await advanceMinutes(5);
    await ben.leave();
    await advanceMinutes(5);
    await chie.enter(spaceId);
    await advanceMinutes(5);
    await aiko.stopFocus(sessionId);
    expect(await readCompanionNames(aiko)).toEqual(['Ben', 'Chie']);
  });

  test('omits a participant who never overlapped with its user', async () => {
    await advanceMinutes(5);
    await ben.leave();
    await chie.enter(spaceId);
    await advanceMinutes(5);
    await aiko.stopFocus(sessionId);
    expect(await readCompanionNames(chie)).toEqual(['Aiko']);
  });

  test('is not rewritten by a rename', async () => {
    await advanceMinutes(5);
    await aiko.stopFocus(sessionId);
    await aiko.call('updateProfile', { displayName: 'Ai' });
    await saveRoom(aiko, [ben], { spaceId, name: 'Renamed' });
    expect(await readFocusRecord(ben, sessionId)).toMatchObject({
      spaceName: 'Thesis',
      companions: { [aiko.id]: { displayName: 'Aiko' } },
    });
  });

  test('names a Free space after its owner', async () => {
    await ben.enter(aiko.freeSpaceId);
    const freeSessionId = await ben.startFocus();
    await ben.leave();
    expect(await readFocusRecord(ben, freeSessionId)).toMatchObject({
      spaceType: 'free',
      spaceName: 'Aiko',
    });
  });
});
