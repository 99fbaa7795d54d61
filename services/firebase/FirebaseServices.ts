import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. */
export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
