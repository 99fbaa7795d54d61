import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/callables';
import type { FirebaseServices } from './FirebaseServices';

export function createFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseServices {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
