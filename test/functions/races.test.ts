import { MINUTE_MS } from '@/domain/time';
import { advanceTime, getOutcome, listIds } from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import {
  createGroup,
  createGroupOfSize,
  createUser,
  enterAll,
  listPresentIds,
  readFocusRecord,
  readFriendship,
  saveRoom,
} from './support/users';

afterEach(expectInvariants);

async function getSortedOutcomes(promises) {
  return (await Promise.all(promises.map(getOutcome))).sort();
}

test('exactly one of three simultaneous entries fills a Room at 5/6', async () => {
  const users = await createGroupOfSize(8);
  const spaceId = await saveRoom(users[0], users.slice(1));
  await enterAll(spaceId, users.slice(0, 5));

  const entries = users.slice(5).map((user) => user.enter(spaceId));

  expect(await getSortedOutcomes(entries)).toEqual([
    'ok',
    'space-full',
    'space-full',
  ]);
  expect(await listPresentIds(spaceId)).toHaveLength(6);
});

test('crossed simultaneous requests become one accepted friendship', async () => {
  const [aiko, ben] = [await createUser('Aiko'), await createUser('Ben')];
  await Promise.all([aiko.requestFriend(ben), ben.requestFriend(aiko)]);
  expect((await readFriendship(aiko, ben)).status).toBe('accepted');
});

describe('in a Room with two allowed friends', () => {
  let aiko;
  let ben;
  let chie;
  let spaceId;
  beforeEach(async () => {
    [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
    spaceId = await saveRoom(aiko, [ben, chie]);
  });

  test.each([
    ['unfriending', () => aiko.unfriend(ben)],
    ['Room deletion', () => aiko.call('deleteRoom', { spaceId })],
    ["deletion of the owner's account", () => aiko.call('deleteAccount')],
    ["deletion of the entrant's account", () => ben.call('deleteAccount')],
  ])('entry against %s leaves no presence row', async (_cause, endAccess) => {
    await Promise.all([getOutcome(ben.enter(spaceId)), endAccess()]);
    expect(await listPresentIds(spaceId)).toEqual([]);
  });

  test('entry against a block between guests leaves one of them present', async () => {
    await chie.enter(spaceId);
    await Promise.all([getOutcome(ben.enter(spaceId)), chie.block(ben)]);
    expect(await listPresentIds(spaceId)).toHaveLength(1);
  });

  test('two devices entering different spaces leave one presence row', async () => {
    const spaceIds = [spaceId, ben.freeSpaceId];
    await Promise.all(spaceIds.map((id) => ben.enter(id)));
    const presentIds = await Promise.all(spaceIds.map(listPresentIds));
    expect(presentIds.flat()).toEqual([ben.id]);
  });

  test('two simultaneous starts create one session', async () => {
    await enterAll(spaceId, [aiko, ben]);
    expect(
      await getSortedOutcomes([aiko.startFocus(), ben.startFocus()]),
    ).toEqual(['focus-running', 'ok']);
    expect(await listIds('focusSessions')).toHaveLength(1);
  });

  test('simultaneous reports of the finish credit the time once', async () => {
    await enterAll(spaceId, [aiko, ben]);
    const sessionId = await aiko.startFocus({ cycles: 1 });
    await advanceTime(30 * MINUTE_MS);
    await Promise.all([aiko.stopFocus(sessionId), ben.stopFocus(sessionId)]);
    const { attendedMs } = await readFocusRecord(ben, sessionId);
    expect(attendedMs).toBe(25 * MINUTE_MS);
  });
});
