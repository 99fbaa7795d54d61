import type { Auth } from 'firebase/auth';
import { TextInput } from 'react-native';
import * as z from 'zod/v3';
import { createBufferedEmitter } from '@/services/device/createBufferedEmitter';
import { createSignal } from '@/services/device/createSignal';
import type { Device, Permission } from '@/services/device/Device';
import { portableAdapters } from '@/services/device/portableAdapters';
import { BrowserTimePicker } from './BrowserTimePicker';
import {
  createEmulatorProviders,
  DEFAULT_PROVIDER_EMAIL,
} from './createEmulatorProviders';
import type { DeviceControls, PermissionName } from './DeviceControls';

const permissionSchema = z
  .enum(['undetermined', 'granted', 'denied'])
  .default('undetermined');
const launchOptionsSchema = z.object({
  microphone: permissionSchema,
  notifications: permissionSchema,
  link: z.string().optional(),
  tappedSpaceId: z.string().optional(),
  providerEmail: z.string().default(DEFAULT_PROVIDER_EMAIL),
  platform: z.enum(['ios', 'android']).default('ios'),
});

/** The portable adapters plus stand-ins that `window.engawaDevice` controls. */
export function createBrowserDevice(auth: Auth): Device {
  const options = launchOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );

  const isOnline = createSignal(navigator.onLine);
  window.addEventListener('online', () => isOnline.setValue(true));
  window.addEventListener('offline', () => isOnline.setValue(false));
  const isForeground = createSignal(true);

  const linkEmitter = createBufferedEmitter();
  if (options.link) linkEmitter.emit(options.link);
  const tapEmitter = createBufferedEmitter();
  if (options.tappedSpaceId) tapEmitter.emit(options.tappedSpaceId);

  const controls: DeviceControls = {
    permissions: {
      microphone: options.microphone,
      notifications: options.notifications,
    },
    promptResult: 'granted',
    providerEmail: options.providerEmail,
    setForeground: isForeground.setValue,
    setOnline: isOnline.setValue,
    openLink: linkEmitter.emit,
    tapNotification(index) {
      const [notification] = controls.presentedNotifications.splice(index, 1);
      if (!notification) {
        throw new RangeError(`presentedNotifications has no index ${index}`);
      }
      isForeground.setValue(true);
      tapEmitter.emit(notification.spaceId);
    },
    presentedNotifications: [],
    scheduledNotifications: [],
    playedChimes: [],
    playedHaptics: [],
    announcements: [],
    copiedTexts: [],
    sharedTexts: [],
    revokedProviderIds: [],
    openedSettingsCount: 0,
    isKeptAwake: false,
  };
  window.engawaDevice = controls;

  function createPermission(name: PermissionName): Permission {
    return {
      getStatus: async () => controls.permissions[name],
      async request() {
        if (controls.permissions[name] === 'undetermined') {
          controls.permissions[name] = controls.promptResult;
        }
        return controls.permissions[name];
      },
    };
  }

  return {
    ...portableAdapters,
    platform: options.platform,
    isOnline,
    isForeground,
    microphone: createPermission('microphone'),
    notifications: {
      permission: createPermission('notifications'),
      async present(notification) {
        if (controls.permissions.notifications !== 'granted') return;
        controls.presentedNotifications.push(notification);
      },
      async replaceScheduled(notifications) {
        controls.scheduledNotifications = notifications;
      },
      async dismissAll() {
        controls.presentedNotifications = [];
      },
      onOpen: tapEmitter.subscribe,
    },
    signInProviders: createEmulatorProviders(auth, {
      getEmail: () => controls.providerEmail,
      onRevoke: (providerId) => controls.revokedProviderIds.push(providerId),
    }),
    async playChime(chime) {
      await portableAdapters.playChime(chime);
      controls.playedChimes.push(chime);
    },
    playHaptic: (kind) => controls.playedHaptics.push(kind),
    announce: (message) => controls.announcements.push(message),
    setKeepAwake(isAwake) {
      controls.isKeptAwake = isAwake;
    },
    async copyText(text) {
      await portableAdapters.copyText(text);
      controls.copiedTexts.push(text);
    },
    async shareText(text) {
      controls.sharedTexts.push(text);
    },
    async openSystemSettings() {
      controls.openedSettingsCount += 1;
    },
    onLink: linkEmitter.subscribe,
    // A browser has no hardware back button.
    interceptBack: () => () => {},
    TimePicker: BrowserTimePicker,
    // BottomSheetTextInput throws on blur in a browser.
    SheetTextInput: TextInput,
  };
}
