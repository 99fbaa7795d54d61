import type { FirebaseOptions } from 'firebase/app';

/** Reads the build's Firebase settings. Throws an error that names every missing variable. */
export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines only literal `process.env.NAME` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY:
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
    EXPO_PUBLIC_FIREBASE_APP_ID:
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See .env.example.`,
    );
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
