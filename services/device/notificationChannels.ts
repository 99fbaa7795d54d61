import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { Language } from '@/domain/language';

export type ChannelId = 'entry-alerts' | 'focus' | 'focus-silent';

/** Android shows these in its own settings, so they follow the system language. */
const CHANNEL_NAMES: Record<Language, Record<ChannelId, string>> = {
  en: {
    'entry-alerts': 'Entry alerts',
    focus: 'Focus timer',
    'focus-silent': 'Focus timer (no sound)',
  },
  ja: {
    'entry-alerts': '入室通知',
    focus: '集中タイマー',
    'focus-silent': '集中タイマー(音なし)',
  },
};

/**
 * Android fixes the sound per channel, and shows the permission prompt only
 * once a channel exists. Does nothing on iOS.
 */
export async function registerChannels(language: Language): Promise<void> {
  const registerChannel = (id: ChannelId, options?: { sound: null }) =>
    setNotificationChannelAsync(id, {
      name: CHANNEL_NAMES[language][id],
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      ...options,
    });
  await Promise.all([
    registerChannel('entry-alerts'),
    registerChannel('focus'),
    registerChannel('focus-silent', { sound: null }),
  ]);
}
