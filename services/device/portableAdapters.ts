import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import type { Device } from './Device';
import { getLanguage, getTimeZone, uses24HourClock } from './locale';
import { pickAvatar } from './pickAvatar';
import { playChime } from './playChime';

/** The adapters whose libraries work on every platform that Expo supports. */
export const portableAdapters = {
  storage: AsyncStorage,
  getLanguage,
  getTimeZone,
  uses24HourClock,
  createId: randomUUID,
  playChime,
  pickAvatar,
  copyText: async (text) => void (await setStringAsync(text)),
} satisfies Partial<Device>;
