export interface DemoAccount {
  userId: string;
  displayName: string;
}

/** Derives a stable user ID, so that a stored session survives a new seed. */
export function getDemoAccount(displayName: string): DemoAccount {
  return { userId: displayName.toLowerCase(), displayName };
}

/** The accounts that the dev panel signs in with one tap. Taro has no friends. */
export const SIGN_IN_ACCOUNTS = ['Hana', 'Kai', 'Taro'].map(getDemoAccount);
