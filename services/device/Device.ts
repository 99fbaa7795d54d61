import type { AuthCredential } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { FocusSignal } from '@/domain/focusSettings';
import type { Language } from '@/domain/language';
import type { Unsubscribe } from '@/services/emitter';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the OS still allows one. */
  request(): Promise<PermissionStatus>;
}

/** A boolean that the OS reports. `subscribe` fires on change only. */
export interface DeviceSignal {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface SignInProvider {
  id: 'apple' | 'google';
  /** Resolves to null when the user cancels. */
  getCredential(): Promise<AuthCredential | null>;
  /** Revokes the app's grant at the provider. Resolves to false when the user cancels. */
  revokeAccess(): Promise<boolean>;
}

export interface LocalNotification {
  title: string;
  body?: string;
  /** The space that a tap opens. */
  spaceId: string;
}

export interface ScheduledNotification extends LocalNotification {
  delayMs: number;
  signal: FocusSignal;
}

export interface LocalNotifications {
  permission: Permission;
  present(notification: LocalNotification): Promise<void>;
  /** Replaces everything scheduled; an empty list cancels. Calls apply in order. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** Fires for each tap, including the one that launched the app. */
  onOpen(listener: (spaceId: string) => void): Unsubscribe;
}

export type Chime = 'work' | 'break' | 'finish';

export interface PickedAvatar {
  /** For the preview. */
  uri: string;
  /** An upright square JPEG within the avatar limits. */
  base64: string;
}

export interface TimePickerProps {
  /** 'HH:mm' */
  value: string;
  accessibilityLabel: string;
  onChange(value: string): void;
}

/** Everything that the app asks of the phone. */
export interface Device {
  platform: 'ios' | 'android';
  storage: KeyValueStorage;
  isOnline: DeviceSignal;
  isForeground: DeviceSignal;
  microphone: Permission;
  notifications: LocalNotifications;
  /** Only the providers that are configured for this build. */
  signInProviders: SignInProvider[];
  getLanguage(): Language;
  getTimeZone(): string;
  /** Null leaves the choice to the language. */
  uses24HourClock(): boolean | null;
  createId(): string;
  /** Resolves once playback has started, and rejects if it cannot. */
  playChime(chime: Chime): Promise<void>;
  playHaptic(kind: 'selection' | 'impact' | Chime): void;
  /** Speaks `message` through the screen reader, if one is running. */
  announce(message: string): void;
  setKeepAwake(isAwake: boolean): void;
  /** Resolves to null when the user cancels. */
  pickAvatar(): Promise<PickedAvatar | null>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Fires for each link that opens the app, including the one that launched it. */
  onLink(listener: (url: string) => void): Unsubscribe;
  /** Until unsubscribed, Android back calls `listener` instead of navigating. */
  interceptBack(listener: () => void): Unsubscribe;
  /** A compact control that shows a time and opens the system picker. */
  TimePicker: ComponentType<TimePickerProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
