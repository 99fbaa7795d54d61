import { decodeCallToken } from '@/domain/callToken';
import { parseIceServers } from '@/functions/src/spaces/iceServers';
import {
  advanceTime,
  backend,
  clock,
  db,
  expectRefusal,
  getOutcome,
  readDocument,
  runSweep,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import {
  createGroup,
  createGroupOfSize,
  enterAll,
  getSortedIds,
  listPresentIds,
  saveRoom,
} from './support/users';

describe('with two friends', () => {
  let aiko;
  let ben;
  let spaceId;
  beforeEach(async () => {
    [aiko, ben] = await createGroup('Aiko', 'Ben');
    spaceId = aiko.freeSpaceId;
  });

  function readRow(user) {
    return readDocument(`spaces/${spaceId}/presence/${user.id}`);
  }

  describe('enterSpace', () => {
    test('writes the presence row and its copies', async () => {
      const { entryId } = await ben.enter(spaceId, { muted: true });
      expect(await readRow(ben)).toMatchObject({
        entryId,
        muted: true,
        goal: '',
        goalDone: false,
      });
      await expectInvariants();
    });

    test('returns a call token for the entry, without ICE servers by default', async () => {
      const { callToken, entryId, serverTimeMs } = await ben.enter(spaceId);
      expect(serverTimeMs).toBe(clock.nowMs);
      expect(decodeCallToken(callToken)).toEqual({
        spaceId,
        userId: ben.id,
        entryId,
        iceServers: [],
      });
    });

    test('issues a TURN credential without revealing the shared secret', async () => {
      backend.config.getIceServers = () => [
        { urls: ['turn:turn.test'], sharedSecret: 'top-secret' },
      ];
      const { callToken } = await ben.enter(spaceId);
      expect(decodeCallToken(callToken).iceServers[0].credential).toBeTruthy();
      expect(callToken).not.toContain('top-secret');
    });

    test('writes no presence row when ICE_SERVERS is invalid', async () => {
      backend.config.getIceServers = () => parseIceServers('{');
      await expect(ben.enter(spaceId)).rejects.toThrow('ICE_SERVERS');
      expect(await listPresentIds(spaceId)).toEqual([]);
    });

    test('refuses a missing space as no-access', () =>
      expectRefusal(ben.enter('missing'), 'no-access'));

    test('changes nothing when an entryId is repeated', async () => {
      const { entryId } = await ben.enter(spaceId);
      const row = await readRow(ben);
      clock.nowMs += 1000;
      await ben.enter(spaceId, { entryId, muted: true });
      expect(await readRow(ben)).toEqual(row);
    });

    test('transfers the row and its goal to a second device', async () => {
      const firstEntry = await ben.enter(spaceId);
      await ben.setGoal('Chapter 2');
      const { entryId } = await ben.enter(spaceId);

      expect(await readRow(ben)).toMatchObject({ entryId, goal: 'Chapter 2' });
      await expectRefusal(ben.call('heartbeat', firstEntry), 'not-present');
      await expectInvariants();
    });

    test("replaces the caller's own expired row", async () => {
      await ben.enter(spaceId);
      clock.nowMs += 61_000;
      await ben.enter(spaceId);
      expect((await readRow(ben)).joinedAt.toMillis()).toBe(clock.nowMs);
      await expectInvariants();
    });

    test('leaves the previous space', async () => {
      await ben.enter(spaceId);
      await ben.enter(ben.freeSpaceId);
      expect(await listPresentIds(spaceId)).toEqual([]);
      await expectInvariants();
    });
  });

  describe('heartbeat', () => {
    test('renews a row that is exactly 60 s old', async () => {
      await ben.enter(spaceId);
      clock.nowMs += 60_000;
      expect(await ben.sendHeartbeat()).toEqual({ serverTimeMs: clock.nowMs });
      expect((await readRow(ben)).lastSeenAt.toMillis()).toBe(clock.nowMs);
    });

    test('does not revive a row after 90 s in the background', async () => {
      await ben.enter(spaceId);
      clock.nowMs += 90_000;
      await expectRefusal(ben.sendHeartbeat(), 'not-present');
    });

    test('does not recreate a row after leaving', async () => {
      await ben.enter(spaceId);
      await ben.leave();
      await expectRefusal(ben.sendHeartbeat(), 'not-present');
    });

    test('does not write the space document', async () => {
      await ben.enter(spaceId);
      const before = await db.doc(`spaces/${spaceId}`).get();
      clock.nowMs += 20_000;
      await ben.sendHeartbeat();
      const after = await db.doc(`spaces/${spaceId}`).get();
      expect(after.updateTime).toEqual(before.updateTime);
    });
  });

  describe('leaveSpace', () => {
    test("removes only the caller's row", async () => {
      await enterAll(spaceId, [aiko, ben]);
      await ben.leave();
      expect(await listPresentIds(spaceId)).toEqual([aiko.id]);
      await expectInvariants();
    });

    test('ignores a superseded entryId', async () => {
      const firstEntry = await ben.enter(spaceId);
      await ben.enter(spaceId);
      await ben.call('leaveSpace', firstEntry);
      expect(await listPresentIds(spaceId)).toEqual([ben.id]);
    });

    test("ignores another occupant's entryId", async () => {
      await aiko.call('leaveSpace', await ben.enter(spaceId));
      expect(await listPresentIds(spaceId)).toEqual([ben.id]);
    });
  });

  test('the sweep removes only rows older than 60 s', async () => {
    await ben.enter(spaceId);
    clock.nowMs += 1;
    await aiko.enter(spaceId);
    clock.nowMs += 60_000;
    await runSweep();
    expect(await listPresentIds(spaceId)).toEqual([aiko.id]);
    await expectInvariants();
  });

  test('the sweep settles the other spaces when one fails', async () => {
    await aiko.enter(spaceId);
    await ben.enter(ben.freeSpaceId);
    await db.doc(`users/${aiko.id}`).delete();
    clock.nowMs += 61_000;
    await expect(runSweep()).rejects.toThrow('Sweep failed for 1 of 2 spaces');
    expect(await listPresentIds(ben.freeSpaceId)).toEqual([]);
  });
});

describe('a Room at 6/6', () => {
  let occupants;
  let newcomer;
  let spaceId;
  beforeEach(async () => {
    const users = await createGroupOfSize(7);
    spaceId = await saveRoom(users[0], users.slice(1));
    occupants = users.slice(0, 6);
    newcomer = users[6];
    await enterAll(spaceId, occupants);
  });

  test('refuses a seventh friend, who stays in their current call', async () => {
    await newcomer.enter(newcomer.freeSpaceId);
    await expect(newcomer.enter(spaceId)).rejects.toMatchObject({
      message: 'Room is full (6/6)',
      details: { reason: 'space-full', spaceType: 'room' },
    });
    expect(await listPresentIds(newcomer.freeSpaceId)).toEqual([newcomer.id]);
  });

  test('admits the newcomer when one heartbeat is 61 s old', async () => {
    await advanceTime(61_000, { silentUsers: [occupants[0]] });
    await newcomer.enter(spaceId);
    expect(await listPresentIds(spaceId)).toEqual(
      getSortedIds([...occupants.slice(1), newcomer]),
    );
  });

  test("admits an occupant's second device", async () => {
    expect(await getOutcome(occupants[1].enter(spaceId))).toBe('ok');
  });
});

test('a Free space refuses the twenty-first friend', async () => {
  const [owner, ...friends] = await createGroupOfSize(21);
  await enterAll(owner.freeSpaceId, friends);
  await expect(owner.enter(owner.freeSpaceId)).rejects.toMatchObject({
    message: 'Free space is full (20/20)',
    details: { reason: 'space-full', spaceType: 'free' },
  });
});
