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

/**
 * Explains why `entry` is no longer in `spaces`, the spaces that `userId` may
 * enter. `requestedEntry` is the latest entry that this device requested.
 */
export function getEvictionReason(
  spaces: Space[],
  userId: string,
  entry: Entry,
  requestedEntry: Entry | null,
): CallEndReason {
  const space = spaces.find(({ spaceId }) => spaceId === entry.spaceId);
  if (!space) return 'no-access';
  if (space.isDeleted) return 'space-deleted';
  const replacement = spaces
    .flatMap(({ occupants }) => occupants)
    .find((each) => each.userId === userId && each.entryId !== entry.entryId);
  if (!replacement) return 'expired';
  // A request of this device that timed out, but succeeded on the server.
  return replacement.entryId === requestedEntry?.entryId
    ? 'connection-lost'
    : 'replaced';
}
