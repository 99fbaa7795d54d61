import { getFriendshipId } from '@/domain/ids';
import { MAX_FRIENDSHIP_COUNT } from '@/domain/limits';
import { HOUR_MS } from '@/domain/time';
import { RATE_LIMITS } from '@/functions/src/common/rateLimits';
import {
  advanceTime,
  db,
  expectRefusal,
  getOutcome,
  listIds,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import {
  createGroup,
  createUser,
  enterAll,
  getSortedIds,
  listPresentIds,
  makeFriends,
  readFriendship,
  readSpace,
  saveRoom,
} from './support/users';

describe('between strangers', () => {
  let aiko;
  let ben;
  beforeEach(async () => {
    [aiko, ben] = await Promise.all([createUser('Aiko'), createUser('Ben')]);
  });

  test('a request grants no access until it is accepted', async () => {
    expect(await aiko.requestFriend(ben)).toEqual({ status: 'pending' });
    await expectRefusal(aiko.enter(ben.freeSpaceId), 'no-access');
  });

  test('accepting opens both Free spaces', async () => {
    await makeFriends(aiko, ben);
    expect(await getOutcome(aiko.enter(ben.freeSpaceId))).toBe('ok');
    expect(await getOutcome(ben.enter(aiko.freeSpaceId))).toBe('ok');
  });

  test('a code is accepted in lower case with a hyphen', async () => {
    const friendCode = ben.friendCode.toLowerCase().replace(/^..../, '$&-');
    expect(await aiko.requestFriend({ friendCode })).toEqual({
      status: 'pending',
    });
  });

  test('a repeated request stays pending', async () => {
    await aiko.requestFriend(ben);
    expect(await aiko.requestFriend(ben)).toEqual({ status: 'pending' });
  });

  test('crossed requests become one accepted friendship', async () => {
    await aiko.requestFriend(ben);
    expect(await ben.requestFriend(aiko)).toEqual({ status: 'accepted' });
    expect(await listIds('friendships')).toHaveLength(1);
    await expectInvariants();
  });

  test('the own code is refused', () =>
    expectRefusal(aiko.requestFriend(aiko), 'friend-code-own'));

  test('look-ups of unknown codes count against the rate limit', async () => {
    jest.replaceProperty(RATE_LIMITS, 'friendCodeLookups', [
      { maxCount: 1, windowMs: HOUR_MS },
    ]);
    await expectRefusal(
      aiko.requestFriend({ friendCode: '00000000' }),
      'friend-code-unknown',
    );
    await expectRefusal(aiko.requestFriend(ben), 'rate-limited');
  });

  test('the requester cannot accept their own request', async () => {
    await aiko.requestFriend(ben);
    await expectRefusal(aiko.acceptFriend(ben), 'request-missing');
  });

  test('a cancelled request cannot be accepted', async () => {
    await aiko.requestFriend(ben);
    await aiko.unfriend(ben);
    await expectRefusal(ben.acceptFriend(aiko), 'request-missing');
  });

  test('declining deletes the request', async () => {
    await aiko.requestFriend(ben);
    await ben.unfriend(aiko);
    expect(await readFriendship(aiko, ben)).toBeUndefined();
  });

  test('a user at the friend limit can neither send nor receive a request', async () => {
    const batch = db.batch();
    for (let index = 0; index < MAX_FRIENDSHIP_COUNT; index++) {
      const otherId = `other${index}`;
      batch.set(db.doc(`friendships/${getFriendshipId(aiko.id, otherId)}`), {
        status: index % 2 ? 'pending' : 'accepted',
        visibleToIds: [aiko.id, otherId],
      });
    }
    await batch.commit();

    await expectRefusal(aiko.requestFriend(ben), 'friend-limit');
    await expectRefusal(ben.requestFriend(aiko), 'friend-limit');
  });

  test('blocking oneself is invalid input', () =>
    expectRefusal(aiko.block(aiko), 'invalid-input'));

  describe('after a block', () => {
    beforeEach(() => aiko.block(ben));

    test('only the blocker sees the friendship', async () => {
      expect((await readFriendship(aiko, ben)).visibleToIds).toEqual([aiko.id]);
    });

    test('the code of the blocker looks unknown', () =>
      expectRefusal(ben.requestFriend(aiko), 'friend-code-unknown'));

    test('the blocker is reminded of the block', () =>
      expectRefusal(aiko.requestFriend(ben), 'friend-blocked'));

    test('the blocked user cannot lift it', async () => {
      await ben.unblock(aiko);
      await ben.unfriend(aiko);
      expect((await readFriendship(aiko, ben)).blockedByIds).toEqual([aiko.id]);
    });

    test('unblocking deletes the friendship', async () => {
      await aiko.unblock(ben);
      expect(await readFriendship(aiko, ben)).toBeUndefined();
    });

    test('unblocking keeps the block of the other user', async () => {
      await ben.block(aiko);
      await aiko.unblock(ben);
      expect(await readFriendship(aiko, ben)).toMatchObject({
        status: 'blocked',
        visibleToIds: [ben.id],
      });
    });
  });
});

describe.each(['unfriend', 'block'])('%s', (action) => {
  test('ends access and presence in both directions', async () => {
    const [aiko, ben] = await createGroup('Aiko', 'Ben');
    const roomId = await saveRoom(aiko, [ben]);
    await ben.enter(roomId);
    await aiko.enter(ben.freeSpaceId);

    await aiko[action](ben);

    expect(await listPresentIds(roomId)).toEqual([]);
    expect(await listPresentIds(ben.freeSpaceId)).toEqual([]);
    expect((await readSpace(roomId)).memberIds).toEqual([aiko.id]);
    await expectInvariants();
  });

  test('by the owner keeps the owner in their own call', async () => {
    const [aiko, ben] = await createGroup('Aiko', 'Ben');
    await enterAll(aiko.freeSpaceId, [aiko, ben]);
    await aiko[action](ben);
    expect(await listPresentIds(aiko.freeSpaceId)).toEqual([aiko.id]);
  });
});

test('a new friendship does not restore Room access', async () => {
  const [aiko, ben] = await createGroup('Aiko', 'Ben');
  const roomId = await saveRoom(aiko, [ben]);
  await ben.unfriend(aiko);
  await makeFriends(aiko, ben);
  await expectRefusal(ben.enter(roomId), 'no-access');
});

describe('a block between two guests', () => {
  let owner;
  let ben;
  let chie;
  beforeEach(async () => {
    [owner, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
  });

  test('takes the blocker out of their shared call', async () => {
    await enterAll(owner.freeSpaceId, [owner, ben, chie]);
    await ben.block(chie);
    expect(await listPresentIds(owner.freeSpaceId)).toEqual(
      getSortedIds([owner, chie]),
    );
  });

  test.each([
    ['blocker', () => [chie, ben]],
    ['blocked user', () => [ben, chie]],
  ])('refuses the %s as the later entrant', async (_role, getOrder) => {
    const [first, second] = getOrder();
    await ben.block(chie);
    await first.enter(owner.freeSpaceId);
    await expectRefusal(second.enter(owner.freeSpaceId), 'space-unavailable');
  });

  test('does not count an expired row', async () => {
    await ben.block(chie);
    await ben.enter(owner.freeSpaceId);
    await advanceTime(61_000, { silentUsers: [ben] });
    expect(await getOutcome(chie.enter(owner.freeSpaceId))).toBe('ok');
  });
});

describe('blocking a stranger', () => {
  test('copies the profile of a guest whom the blocker can see', async () => {
    const [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
    await chie.enter(aiko.freeSpaceId);

    await ben.block(chie);

    expect((await readFriendship(ben, chie)).profiles).toEqual({
      [chie.id]: { displayName: 'Chie', avatarUrl: null },
    });
  });

  test('reveals no profile for a bare member ID, also after a rename', async () => {
    const [, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');

    await ben.block(chie);
    await chie.call('updateProfile', { displayName: 'Chie T' });

    expect((await readFriendship(ben, chie)).profiles).toEqual({});
  });
});
