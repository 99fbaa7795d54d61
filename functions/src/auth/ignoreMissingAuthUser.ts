/** A rejection handler that turns Auth's `user-not-found` error into null. */
export function ignoreMissingAuthUser(error: { code?: unknown }): null {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}
