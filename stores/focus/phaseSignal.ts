import type { Chime, Device } from '@/services/device/Device';
import { logFailure } from '@/services/logFailure';
import type { Preferences } from '../preferencesStore';

/** Plays `chime` as `focusSignal` allows, and resolves to whether it was audible. */
export async function playPhaseSignal(
  device: Device,
  focusSignal: Preferences['focusSignal'],
  chime: Chime,
): Promise<boolean> {
  if (focusSignal === 'off') return false;
  device.playHaptic(chime);
  if (focusSignal === 'vibration') return false;
  try {
    await device.playChime(chime);
    return true;
  } catch (error) {
    logFailure(`Playing the "${chime}" chime`)(error);
    return false;
  }
}
