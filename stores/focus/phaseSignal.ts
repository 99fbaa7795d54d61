import type { FocusSignal } from '@/domain/focusSettings';
import type { Chime, Device } from '@/services/device/Device';
import { logFailure } from '@/services/logFailure';

/** Plays `chime` as `focusSignal` allows, and resolves to whether it was audible. */
export async function playPhaseSignal(
  device: Device,
  focusSignal: FocusSignal,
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
