import NetInfo from '@react-native-community/netinfo';
import { createSignal } from './createSignal';
import type { DeviceSignal } from './Device';

/** False only while the OS reports no connection; an unknown state is online. */
export function createOnlineSignal(): DeviceSignal {
  const signal = createSignal(true);
  // By default NetInfo polls a Google host to derive `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type, isConnected }) => {
    signal.setValue(type === 'unknown' || isConnected !== false);
  });
  return signal;
}
