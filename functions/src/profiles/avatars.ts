import type { BackendConfig } from '../common/Backend';
import { getCollection } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';
import { sanitizeAvatar } from './sanitizeAvatar';

/** The last segment of an avatar's URL or path. */
export function getAvatarId(avatarUrl: string): string {
  return avatarUrl.slice(avatarUrl.lastIndexOf('/') + 1);
}

/** Stores the image under a new random ID and returns its URL. */
export function storeAvatar(
  unit: UnitOfWork,
  config: BackendConfig,
  userId: string,
  avatarBase64: string,
): string {
  const avatarRef = getCollection(unit.db, 'avatars').doc();
  unit.set(avatarRef, { userId, jpeg: sanitizeAvatar(avatarBase64) });
  return `${config.getAvatarBaseUrl()}/${avatarRef.id}`;
}

export function deleteAvatar(unit: UnitOfWork, avatarUrl: string): void {
  unit.delete(getCollection(unit.db, 'avatars').doc(getAvatarId(avatarUrl)));
}
