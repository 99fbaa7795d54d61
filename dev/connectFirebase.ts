import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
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
  const { auth, firestore, functions } = createFirebaseServices(
    app,
    persistence,
  );
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
