import { Platform } from 'react-native';
import { createSignInProviders } from './createSignInProviders';

const APPLE = { EXPO_PUBLIC_APPLE_SIGN_IN: 'true' };
const GOOGLE_WEB = { EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web' };
const GOOGLE_IOS = { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios' };

afterEach(() => {
  jest.restoreAllMocks();
  for (const name of Object.keys({ ...APPLE, ...GOOGLE_WEB, ...GOOGLE_IOS })) {
    delete process.env[name];
  }
});

// Google's library is not mocked: evaluating it without its native module would throw.
test.each([
  ['ios', {}, []],
  ['ios', { ...APPLE, ...GOOGLE_WEB }, ['apple']],
  ['ios', { ...APPLE, ...GOOGLE_WEB, ...GOOGLE_IOS }, ['apple', 'google']],
  ['android', { ...APPLE, ...GOOGLE_IOS }, []],
  ['android', GOOGLE_WEB, ['google']],
])('%s with %j offers %j', (platform, environment, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(process.env, environment);
  expect(createSignInProviders({}).map(({ id }) => id)).toEqual(expected);
});
