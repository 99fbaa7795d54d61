import * as z from 'zod/v3';

/** A user, space, session or entry ID that is safe as a path segment and a map key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export function getFriendshipId(userIdA: string, userIdB: string): string {
  return [userIdA, userIdB].sort().join('_');
}
