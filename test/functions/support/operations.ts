/**
 * An in-memory model of access and presence. Each operation updates the model,
 * calls the backend, and returns the pending result with the expected outcome.
 */
import { getFriendshipId } from '@/domain/ids';
import { MINUTE_MS } from '@/domain/time';
import { advanceTime, runSweep } from './backend';
import { createGroupOfSize, enterAll, readSpace, saveRoom } from './users';

export const USER_COUNT = 9;
const ROOM_CAPACITY = 6;

/** Starts with a full Room whose owner is a friend of everyone. */
export async function createWorld() {
  const users = await createGroupOfSize(USER_COUNT);
  const [owner, ...friends] = users;
  const room = { id: await saveRoom(owner, friends), owner, guests: friends };
  const world = {
    users,
    spaces: [
      room,
      ...users.map((user) => ({ id: user.freeSpaceId, owner: user })),
    ],
    friendshipIds: new Set(
      friends.map(({ id }) => getFriendshipId(id, owner.id)),
    ),
    blockKeys: new Set(),
    getOccupants: (space) => users.filter((user) => user.space === space),
  };
  await enterAll(room.id, users.slice(0, ROOM_CAPACITY));
  for (const user of users.slice(0, ROOM_CAPACITY)) user.space = room;
  return world;
}

function areFriends(world, userA, userB) {
  return world.friendshipIds.has(getFriendshipId(userA.id, userB.id));
}

function hasBlocked(world, blocker, user) {
  return world.blockKeys.has(`${blocker.id}>${user.id}`);
}

function hasBlockBetween(world, userA, userB) {
  return hasBlocked(world, userA, userB) || hasBlocked(world, userB, userA);
}

function isMember(world, user, { owner, guests }) {
  return (
    user === owner || (guests?.includes(user) ?? areFriends(world, user, owner))
  );
}

function evictIneligible(world) {
  for (const user of world.users) {
    const { space } = user;
    if (space && (space.isDeleted || !isMember(world, user, space))) {
      user.space = undefined;
    }
  }
}

function endFriendship(world, userA, userB) {
  world.friendshipIds.delete(getFriendshipId(userA.id, userB.id));
  for (const space of world.spaces) {
    space.guests &&= space.guests.filter((guest) =>
      areFriends(world, guest, space.owner),
    );
  }
  evictIneligible(world);
}

function predictEntry(world, user, space) {
  const others = world.getOccupants(space).filter((other) => other !== user);
  if (!isMember(world, user, space)) return 'no-access';
  if (space.isDeleted) return 'space-deleted';
  if (space.guests && others.length >= ROOM_CAPACITY) return 'space-full';
  return others.some((other) => hasBlockBetween(world, user, other))
    ? 'space-unavailable'
    : 'ok';
}

function predictRequest(world, user, target) {
  if (user === target) return 'friend-code-own';
  if (hasBlocked(world, user, target)) return 'friend-blocked';
  return hasBlocked(world, target, user) ? 'friend-code-unknown' : 'ok';
}

function expectSuccess(result) {
  return { expected: 'ok', result };
}

async function toggleFocus(user) {
  const { focus } = await readSpace(user.space.id);
  if (focus?.state === 'running') await user.stopFocus(focus.sessionId);
  else await user.startFocus({ workMin: 5, breakMin: 1, cycles: 2 });
}

/** Deletes the first Room and puts a new one with the same guests in its position. */
async function replaceRoom(world) {
  const [room] = world.spaces;
  await room.owner.call('deleteRoom', { spaceId: room.id });
  const id = await saveRoom(room.owner, room.guests);
  world.spaces.unshift({ ...room, id });
  room.isDeleted = true;
  evictIneligible(world);
}

export const OPERATIONS = {
  enter: {
    weight: 20,
    run(world, user, targetIndex) {
      const space = world.spaces[targetIndex];
      const expected = predictEntry(world, user, space);
      if (expected === 'ok') user.space = space;
      return { expected, result: user.enter(space.id) };
    },
  },
  leave: {
    weight: 2,
    run(_world, user) {
      const result = user.space ? user.leave() : Promise.resolve();
      user.space = undefined;
      return expectSuccess(result);
    },
  },
  expire: {
    weight: 4,
    run(_world, user) {
      user.space = undefined;
      return expectSuccess(
        advanceTime(7 * MINUTE_MS, { silentUsers: [user] }).then(runSweep),
      );
    },
  },
  toggleFocus: {
    weight: 6,
    run: (_world, user) =>
      expectSuccess(user.space ? toggleFocus(user) : Promise.resolve()),
  },
  befriend: {
    weight: 5,
    run(world, user, targetIndex) {
      const target = world.users[targetIndex];
      const expected = predictRequest(world, user, target);
      if (expected === 'ok') {
        world.friendshipIds.add(getFriendshipId(user.id, target.id));
      }
      const request = user.requestFriend(target);
      return {
        expected,
        result: request.then(() => target.acceptFriend(user)),
      };
    },
  },
  unfriend: {
    weight: 2,
    run(world, user, targetIndex) {
      const target = world.users[targetIndex];
      endFriendship(world, user, target);
      return expectSuccess(user.unfriend(target));
    },
  },
  toggleBlock: {
    weight: 3,
    run(world, user, targetIndex) {
      const target = world.users[targetIndex];
      const blockKey = `${user.id}>${target.id}`;
      if (user === target) {
        return { expected: 'invalid-input', result: user.block(target) };
      }
      if (world.blockKeys.delete(blockKey)) {
        return expectSuccess(user.unblock(target));
      }
      world.blockKeys.add(blockKey);
      endFriendship(world, user, target);
      if (user.space === target.space) user.space = undefined;
      return expectSuccess(user.block(target));
    },
  },
  editRoom: {
    weight: 3,
    run(world, excludedUser) {
      const [room] = world.spaces;
      room.guests = world.users.filter(
        (user) => user !== excludedUser && areFriends(world, user, room.owner),
      );
      evictIneligible(world);
      return expectSuccess(
        saveRoom(room.owner, room.guests, { spaceId: room.id }),
      );
    },
  },
  replaceRoom: { weight: 1, run: (world) => expectSuccess(replaceRoom(world)) },
  rename: {
    weight: 2,
    run: (_world, user, targetIndex) =>
      expectSuccess(
        user.call('updateProfile', { displayName: `Name ${targetIndex}` }),
      ),
  },
};
