import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';
import { AndroidTimePicker } from './AndroidTimePicker';
import { createForegroundSignal } from './createForegroundSignal';
import { createLinkEmitter } from './createLinkEmitter';
import { createLocalNotifications } from './createLocalNotifications';
import { createOnlineSignal } from './createOnlineSignal';
import type { Device, SignInProvider } from './Device';
import { interceptBack } from './interceptBack';
import { IosTimePicker } from './IosTimePicker';
import { microphonePermission } from './microphonePermission';
import { playHaptic } from './playHaptic';
import { portableAdapters } from './portableAdapters';

const KEEP_AWAKE_TAG = 'call';

/** Subscribes to OS events for the lifetime of the process, so call it once. */
export function createDevice(signInProviders: SignInProvider[]): Device {
  const isIos = Platform.OS === 'ios';
  return {
    ...portableAdapters,
    platform: isIos ? 'ios' : 'android',
    isOnline: createOnlineSignal(),
    isForeground: createForegroundSignal(),
    microphone: microphonePermission,
    notifications: createLocalNotifications(),
    signInProviders,
    playHaptic,
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
    setKeepAwake(isAwake) {
      if (isAwake) void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      else void deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
    shareText: async (message) => void (await Share.share({ message })),
    openSystemSettings: () => Linking.openSettings(),
    onLink: createLinkEmitter().subscribe,
    interceptBack,
    TimePicker: isIos ? IosTimePicker : AndroidTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
