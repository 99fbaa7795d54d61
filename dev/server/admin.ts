import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '@/dev/ports';

/** Returns the variables that point the Admin SDK at the emulators at `PORT_OFFSET`. */
export function getEmulatorEnvironment() {
  const ports = getPorts();
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Returns the Admin SDK, connected to the emulators. */
export function getAdmin() {
  if (getApps().length === 0) {
    Object.assign(process.env, getEmulatorEnvironment());
    initializeApp({ projectId: PROJECT_ID });
  }
  return { auth: getAuth(), firestore: getFirestore() };
}
