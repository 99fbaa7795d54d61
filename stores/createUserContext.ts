import { createStoredValue } from '@/services/storedValue';
import type { AppContext, UserContext } from './context';
import { createLifetime } from './lifetime';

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
        `engawa/users/${userId}/${name}`,
        schema,
      );
      lifetime.add(() => void storedValue.remove());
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
