import type { FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/callables';
import type { FirebaseServices } from '@/services/firebase/FirebaseServices';
import type { Ports } from './ports';

interface ConnectionOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
}

/** Creates the client SDK instances of `app`, connected to the emulators. */
export function connectFirebase(
  app: FirebaseApp,
  { host, ports, persistence }: ConnectionOptions,
): FirebaseServices {
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
