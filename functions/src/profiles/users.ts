import type { Firestore } from 'firebase-admin/firestore';
import type { Profile } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import { getCollection, type User } from '../common/collections';
import type { UnitOfWork } from '../common/UnitOfWork';

export function getUserRef(db: Firestore, userId: string) {
  return getCollection(db, 'users').doc(userId);
}

/** False once account deletion has started, so that no new copy of the profile is made. */
export function isActiveUser(user: User | undefined): user is User {
  return user !== undefined && !user.isDeleting;
}

export function assertActiveCaller(
  caller: User | undefined,
): asserts caller is User {
  if (!isActiveUser(caller)) throw new AppError({ reason: 'profile-missing' });
}

export async function loadCaller(
  unit: UnitOfWork,
  callerId: string,
): Promise<User> {
  const caller = await unit.get(getUserRef(unit.db, callerId));
  assertActiveCaller(caller);
  return caller;
}

export function toProfile({ displayName, avatarUrl }: Profile): Profile {
  return { displayName, avatarUrl };
}
