import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
// The presets have no usable mocks of these native modules.
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: async () => {},
  addNotificationResponseReceivedListener: () => {},
  getLastNotificationResponse: () => null,
}));

test('the production entry reaches Welcome without a network', async () => {
  global.fetch = jest.fn().mockRejectedValue(new Error('Network is disabled'));
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-engawa',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  });
  jest.requireActual('./index');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(
    await screen.findByText('Continue', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
