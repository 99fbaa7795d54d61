import { readFirebaseOptions } from './readFirebaseOptions';

beforeEach(() => {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('EXPO_PUBLIC_FIREBASE_')) delete process.env[name];
  }
});

test('returns the trimmed settings', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key ',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  expect(readFirebaseOptions()).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('names every variable that is absent or blank', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: ' ',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  });
  expect(readFirebaseOptions).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
