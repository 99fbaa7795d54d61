import {
  AndroidImportance,
  type NotificationChannelInput,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { FocusSignal } from '@/domain/focusSettings';
import type { Language } from '@/domain/language';

export type ChannelId = 'entry-alerts' | `focus-${FocusSignal}`;

/** Android shows these in its own settings, so they follow the system language. */
const CHANNEL_NAMES: Record<Language, Record<ChannelId, string>> = {
  en: {
    'entry-alerts': 'Entry alerts',
    'focus-sound': 'Focus timer',
    'focus-vibration': 'Focus timer (vibration only)',
    'focus-off': 'Focus timer (silent)',
  },
  ja: {
    'entry-alerts': '入室通知',
    'focus-sound': '集中タイマー',
    'focus-vibration': '集中タイマー（バイブのみ）',
    'focus-off': '集中タイマー（サイレント）',
  },
};

/**
 * Android fixes the sound per channel, and shows the permission prompt only
 * once a channel exists. Does nothing on iOS.
 */
export async function registerChannels(language: Language): Promise<void> {
  const registerChannel = (
    id: ChannelId,
    options?: Partial<NotificationChannelInput>,
  ) =>
    setNotificationChannelAsync(id, {
      name: CHANNEL_NAMES[language][id],
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      ...options,
    });
  await Promise.all([
    registerChannel('entry-alerts'),
    registerChannel('focus-sound'),
    registerChannel('focus-vibration', { sound: null }),
    registerChannel('focus-off', { sound: null, enableVibrate: false }),
  ]);
}
