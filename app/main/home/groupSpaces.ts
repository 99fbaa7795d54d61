import type { Space } from '@/domain/models';

export interface SpaceGroups {
  /** Friends' spaces with somebody in them. */
  working: Space[];
  /** The Free space, then occupied Rooms, then empty Rooms. */
  own: Space[];
  /** Friends' empty spaces, newest first. */
  vacant: Space[];
}

export function isOccupied(space: Space): boolean {
  return space.occupants.length > 0;
}

function getOwnRank(space: Space): number {
  if (space.type === 'free') return 0;
  return isOccupied(space) ? 1 : 2;
}

/** Omits deleted spaces. Occupant counts do not affect the order, so a card does not move during a tap. */
export function groupSpaces(spaces: Space[], userId: string): SpaceGroups {
  const liveSpaces = spaces
    .filter((space) => !space.isDeleted)
    .sort((a, b) => a.createdAtMs - b.createdAtMs);
  const friendSpaces = liveSpaces.filter(
    (space) => space.owner.userId !== userId,
  );
  return {
    working: friendSpaces.filter(isOccupied),
    own: liveSpaces
      .filter((space) => space.owner.userId === userId)
      .sort((a, b) => getOwnRank(a) - getOwnRank(b)),
    vacant: friendSpaces.filter((space) => !isOccupied(space)).reverse(),
  };
}
