import { Platform } from 'react-native';
import { createDevice } from '@/services/device/createDevice';
import type { Device } from '@/services/device/Device';
import type { FirebaseServices } from '@/services/firebase/FirebaseServices';
import { createBrowserDevice } from './createBrowserDevice';
import {
  createEmulatorProviders,
  DEFAULT_PROVIDER_EMAIL,
} from './createEmulatorProviders';

/** A phone gets the production adapters, except for provider sign-in. */
export function createDevDevice({ auth }: FirebaseServices): Device {
  if (Platform.OS === 'web') return createBrowserDevice(auth);
  return createDevice(
    createEmulatorProviders(auth, { getEmail: () => DEFAULT_PROVIDER_EMAIL }),
  );
}
