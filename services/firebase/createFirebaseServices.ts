import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/callables';
import type { FirebaseServices } from './FirebaseServices';

export function createFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseServices {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, {
      // By default, documents without a listener stay in memory until they reach 40 MB.
      localCache: memoryLocalCache({
        garbageCollector: memoryEagerGarbageCollector(),
      }),
    }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
