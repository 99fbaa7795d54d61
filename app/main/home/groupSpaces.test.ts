import {
  buildOccupant,
  buildOwnFreeSpace,
  buildSpace,
  USER,
} from '@/test/fakes/models';
import { groupSpaces } from './groupSpaces';

const occupants = [buildOccupant('Mio')];

function groupSpaceIds(spaces) {
  return Object.fromEntries(
    Object.entries(groupSpaces(spaces, USER.userId)).map(([name, group]) => [
      name,
      group.map(({ spaceId }) => spaceId),
    ]),
  );
}

test('each space is in exactly one group', () => {
  expect(
    groupSpaceIds([
      buildSpace({ spaceId: 'occupied', occupants }),
      buildSpace({ spaceId: 'empty' }),
      buildOwnFreeSpace({ spaceId: 'own', occupants }),
    ]),
  ).toEqual({ working: ['occupied'], own: ['own'], vacant: ['empty'] });
});

test('deleted spaces are omitted', () => {
  expect(
    groupSpaceIds([
      buildSpace({ isDeleted: true }),
      buildSpace({ isDeleted: true, owner: USER }),
    ]),
  ).toEqual({ working: [], own: [], vacant: [] });
});

test('own spaces are ordered Free space, occupied Rooms, empty Rooms', () => {
  const { own } = groupSpaceIds([
    buildSpace({ spaceId: 'newer', owner: USER, createdAtMs: 2 }),
    buildSpace({ spaceId: 'older', owner: USER, createdAtMs: 1 }),
    buildSpace({ spaceId: 'occupied', owner: USER, createdAtMs: 3, occupants }),
    buildOwnFreeSpace({ spaceId: 'free', createdAtMs: 4 }),
  ]);

  expect(own).toEqual(['free', 'occupied', 'older', 'newer']);
});

test('vacant spaces are ordered newest first', () => {
  const { vacant } = groupSpaceIds([
    buildSpace({ spaceId: 'older', createdAtMs: 1 }),
    buildSpace({ spaceId: 'newer', createdAtMs: 2 }),
  ]);

  expect(vacant).toEqual(['newer', 'older']);
});
