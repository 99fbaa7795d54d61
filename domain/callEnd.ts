import type { Entry, Space } from './models';

export type CallEndReason =
  | 'space-deleted'
  | 'no-access'
  /** The user entered a space on another device. */
  | 'replaced'
  | 'expired'
  | 'connection-lost';

export function hasEntry(space: Space | undefined, entry: Entry): boolean {
  return Boolean(
    space?.occupants.some(({ entryId }) => entryId === entry.entryId),
  );
}

/** Explains why `entry` is no longer in `spaces`, the spaces that `userId` may enter. */
export function getEvictionReason(
  spaces: Space[],
  userId: string,
  entry: Entry,
): CallEndReason {
  const space = spaces.find(({ spaceId }) => spaceId === entry.spaceId);
  if (!space) return 'no-access';
  if (space.isDeleted) return 'space-deleted';
  const hasOtherEntry = spaces.some(({ occupants }) =>
    occupants.some(
      (occupant) =>
        occupant.userId === userId && occupant.entryId !== entry.entryId,
    ),
  );
  return hasOtherEntry ? 'replaced' : 'expired';
}
