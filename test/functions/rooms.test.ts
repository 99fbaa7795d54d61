import { DAY_MS, HOUR_MS } from '@/domain/time';
import { RATE_LIMITS } from '@/functions/src/common/rateLimits';
import {
  clock,
  expectRefusal,
  getOutcome,
  listIds,
  runSweep,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import {
  createGroup,
  createUser,
  enterAll,
  listPresentIds,
  readSpace,
  saveRoom,
} from './support/users';

let aiko;
let ben;
let chie;
let spaceId;
beforeEach(async () => {
  [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
  spaceId = await saveRoom(aiko, [ben], { requestId: 'request1' });
});

describe('saveRoom', () => {
  test('creates a Room with capacity 6 and an access row per friend', async () => {
    expect(await readSpace(spaceId)).toMatchObject({
      type: 'room',
      name: 'Thesis',
      capacity: 6,
      memberIds: [aiko.id, ben.id],
    });
    expect(await listIds(`spaces/${spaceId}/access`)).toEqual([ben.id]);
  });

  test('leaves out a friend who is not on the list', () =>
    expect(chie.enter(spaceId)).rejects.toMatchObject({
      code: 'permission-denied',
      message: 'No access',
    }));

  test('saves a repeated requestId to the same Room', async () => {
    expect(await saveRoom(aiko, [ben], { requestId: 'request1' })).toBe(
      spaceId,
    );
  });

  test("gives another user's equal requestId its own Room", async () => {
    expect(await saveRoom(ben, [], { requestId: 'request1' })).not.toBe(
      spaceId,
    );
  });

  test('ignores duplicates and the owner in the list', async () => {
    await saveRoom(aiko, [ben, aiko, ben], { spaceId });
    expect(await listIds(`spaces/${spaceId}/access`)).toEqual([ben.id]);
  });

  test('ends the presence of a friend who is removed from the list', async () => {
    await enterAll(spaceId, [aiko, ben]);
    await saveRoom(aiko, [chie], { spaceId });
    expect(await listPresentIds(spaceId)).toEqual([aiko.id]);
    await expectInvariants();
  });

  test('renames the Room', async () => {
    await saveRoom(aiko, [ben], { spaceId, name: ' R&D ' });
    expect((await readSpace(spaceId)).name).toBe('R&D');
  });

  test('refuses a name of 31 characters', () =>
    expectRefusal(
      saveRoom(aiko, [], { name: 'あ'.repeat(31) }),
      'invalid-input',
      {
        maxLength: 30,
      },
    ));

  test('refuses a user whose request is still pending', async () => {
    const stranger = await createUser('Dan');
    await stranger.requestFriend(aiko);
    await expectRefusal(saveRoom(aiko, [stranger]), 'not-friend');
  });

  test('rate-limits creation but not editing', async () => {
    jest.replaceProperty(RATE_LIMITS, 'roomCreations', [
      { maxCount: 1, windowMs: HOUR_MS },
    ]);
    await expectRefusal(saveRoom(aiko, []), 'rate-limited');
    expect(await getOutcome(saveRoom(aiko, [], { spaceId }))).toBe('ok');
  });
});

describe.each([
  ['saveRoom', (user, id) => saveRoom(user, [], { spaceId: id })],
  ['deleteRoom', (user, id) => user.call('deleteRoom', { spaceId: id })],
])('%s refuses', (_name, changeRoom) => {
  test('a member who is not the owner', () =>
    expectRefusal(changeRoom(ben, spaceId), 'no-access'));

  test('a Free space', () =>
    expectRefusal(changeRoom(aiko, aiko.freeSpaceId), 'no-access'));

  test('a missing space', () =>
    expectRefusal(changeRoom(aiko, 'missing'), 'no-access'));
});

describe('after deleteRoom', () => {
  beforeEach(async () => {
    await enterAll(spaceId, [aiko, ben]);
    await ben.startFocus();
    await aiko.call('deleteRoom', { spaceId });
  });

  test('the tombstone keeps its members and has no occupants', async () => {
    const tombstone = await readSpace(spaceId);
    expect(tombstone.deletedAt.toMillis()).toBe(clock.nowMs);
    expect(tombstone.memberIds).toEqual([aiko.id, ben.id]);
    await expectInvariants();
  });

  test('a member is told of the deletion, anyone else is not', async () => {
    await expectRefusal(ben.enter(spaceId), 'space-deleted');
    await expectRefusal(chie.enter(spaceId), 'no-access');
  });

  test('saving does not restore the Room', () =>
    expectRefusal(saveRoom(aiko, [ben], { spaceId }), 'space-deleted'));

  test('a repeated deletion succeeds', async () => {
    expect(await getOutcome(aiko.call('deleteRoom', { spaceId }))).toBe('ok');
  });

  test('the sweep purges the tombstone and its sessions after a day', async () => {
    clock.nowMs += DAY_MS;
    await runSweep();
    expect(await readSpace(spaceId)).toBeDefined();

    clock.nowMs += 1;
    await runSweep();
    expect(await readSpace(spaceId)).toBeUndefined();
    expect(await listIds('focusSessions')).toEqual([]);
  });
});
