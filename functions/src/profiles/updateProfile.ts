import type { Backend, UserRequest } from '../common/Backend';
import { consumeRateLimit } from '../common/rateLimits';
import { UnitOfWork } from '../common/UnitOfWork';
import { queryFriendships } from '../friends/friendships';
import { getSpaceRef, queryOwnedSpaces } from '../spaces/spaces';
import { deleteAvatar, storeAvatar } from './avatars';
import { getUserRef, loadCaller, toProfile } from './users';

/** Rewrites the profile and its live copies. Focus records and alerts are snapshots. */
export function updateProfile(
  backend: Backend,
  { callerId, displayName, avatarBase64 }: UserRequest<'updateProfile'>,
): Promise<void> {
  const { db, config } = backend;
  return UnitOfWork.run(backend, async (unit) => {
    const caller = await loadCaller(unit, callerId);
    await consumeRateLimit(unit, 'profileUpdates', callerId);

    const profile = toProfile(caller);
    if (displayName !== undefined) profile.displayName = displayName;
    if (avatarBase64 !== undefined) {
      if (caller.avatarUrl) deleteAvatar(unit, caller.avatarUrl);
      profile.avatarUrl =
        avatarBase64 === null
          ? null
          : storeAvatar(unit, config, callerId, avatarBase64);
    }
    unit.update(getUserRef(db, callerId), profile);

    const [friendships, ownedSpaces] = await Promise.all([
      unit.query(queryFriendships(db, callerId)),
      unit.query(queryOwnedSpaces(db, callerId).select()),
    ]);
    for (const friendship of friendships) {
      if (!(callerId in friendship.data().profiles)) continue;
      unit.update(friendship.ref, { [`profiles.${callerId}`]: profile });
    }
    for (const { ref } of ownedSpaces) unit.update(ref, { owner: profile });
    if (caller.currentSpaceId) {
      unit.update(getSpaceRef(db, caller.currentSpaceId), {
        [`occupants.${callerId}.displayName`]: profile.displayName,
        [`occupants.${callerId}.avatarUrl`]: profile.avatarUrl,
      });
    }
  });
}
