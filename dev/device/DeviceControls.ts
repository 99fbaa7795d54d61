import type {
  Chime,
  LocalNotification,
  PermissionStatus,
  ScheduledNotification,
  SignInProvider,
} from '@/services/device/Device';

export type PermissionName = 'microphone' | 'notifications';

/**
 * `window.engawaDevice`: drives and observes the browser's device stand-ins.
 *
 * Query parameters set the state at launch:
 *
 * | Parameter | Value |
 * |---|---|
 * | `microphone`, `notifications` | `undetermined` (default), `granted` or `denied` |
 * | `link` | The URL that launched the app, such as `engawa://space/abc` |
 * | `tappedSpaceId` | The space of the notification that launched the app |
 * | `providerEmail` | The initial `providerEmail` |
 * | `platform` | `ios` (default) or `android` |
 *
 * `isOnline` follows the browser, and so Playwright's `setOffline`.
 */
export interface DeviceControls {
  /** Assignable. A request changes `undetermined` to `promptResult` and keeps any other status. */
  permissions: Record<PermissionName, PermissionStatus>;
  /** Assignable: the user's response to a permission prompt. Initially `granted`. */
  promptResult: 'granted' | 'denied';
  /** Assignable: the identity that Apple and Google assert. Null cancels sign-in and revocation. */
  providerEmail: string | null;

  /** The app is in the foreground until this is called; tab visibility has no effect. */
  setForeground(isForeground: boolean): void;
  /** Changes `isOnline` without the browser's events, which the Firestore SDK lacks on a phone. */
  setOnline(isOnline: boolean): void;
  openLink(url: string): void;
  /** Taps `presentedNotifications[index]`, which also brings the app to the foreground. */
  tapNotification(index: number): void;

  /** The notification centre. Empty unless the permission is granted. */
  presentedNotifications: LocalNotification[];
  /** The latest `replaceScheduled` argument. These never fire. */
  scheduledNotifications: ScheduledNotification[];
  playedChimes: Chime[];
  playedHaptics: string[];
  announcements: string[];
  copiedTexts: string[];
  sharedTexts: string[];
  revokedProviderIds: SignInProvider['id'][];
  openedSettingsCount: number;
  isKeptAwake: boolean;
}

declare global {
  interface Window {
    engawaDevice: DeviceControls;
  }
}
