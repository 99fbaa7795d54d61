import { AppState } from 'react-native';
import { createSignal } from './createSignal';
import type { DeviceSignal } from './Device';

/** iOS reports `inactive` under a permission prompt or Control Centre; that is still the foreground. */
export function createForegroundSignal(): DeviceSignal {
  const signal = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    signal.setValue(state !== 'background');
  });
  return signal;
}
