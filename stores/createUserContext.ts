import type { KeyValueStorage } from '@/services/device/Device';
import { createStoredValue } from '@/services/storedValue';
import type { AppContext, UserContext } from './context';
import { createLifetime } from './lifetime';

const USERS_KEY_PREFIX = 'engawa/users/';

/**
 * Removes the stored values of every user except `retainedUserId`. It goes by
 * key, because an account can also be deleted while the app is not running.
 */
export async function removeUserValues(
  storage: KeyValueStorage,
  retainedUserId: string | undefined,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(USERS_KEY_PREFIX) &&
      !(
        retainedUserId &&
        key.startsWith(`${USERS_KEY_PREFIX}${retainedUserId}/`)
      ),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export function createUserContext(
  appContext: AppContext,
  userId: string,
): UserContext {
  const lifetime = createLifetime();
  return {
    ...appContext,
    userId,
    database: appContext.backend.openDatabase(userId),
    lifetime,
    createUserValue(name, schema) {
      const storedValue = createStoredValue(
        appContext.device.storage,
        `${USERS_KEY_PREFIX}${userId}/${name}`,
        schema,
      );
      return {
        ...storedValue,
        // A request that settles after sign-out must not store the value again.
        async save(value) {
          if (!lifetime.hasEnded()) await storedValue.save(value);
        },
      };
    },
  };
}
