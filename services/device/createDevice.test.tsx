import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform, Share } from 'react-native';
import { AndroidTimePicker } from './AndroidTimePicker';
import { createDevice } from './createDevice';
import { IosTimePicker } from './IosTimePicker';

jest.mock('./createLocalNotifications', () => ({
  createLocalNotifications: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied' }),
}));

Linking.getInitialURL.mockResolvedValue(null);
const device = createDevice([]);

test("selects the platform's time picker", () => {
  const pickers = { ios: IosTimePicker, android: AndroidTimePicker };
  expect(device.TimePicker).toBe(pickers[Platform.OS]);
});

test('reports the microphone permission before and after the prompt', async () => {
  expect(await device.microphone.getStatus()).toBe('undetermined');
  expect(await device.microphone.request()).toBe('denied');
});

test('releases the keep-awake tag that it activated', () => {
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    activateKeepAwakeAsync.mock.lastCall[0],
  );
});

test('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await device.shareText('R&D');
  expect(Share.share).toHaveBeenCalledWith({ message: 'R&D' });
});
