import NetInfo from '@react-native-community/netinfo';
import { createSignal } from './createSignal';
import type { DeviceSignal } from './Device';

/**
 * False while the OS reports no connection; an unknown state is online. A handover
 * between networks breaks open connections, so it emits false and then true.
 */
export function createOnlineSignal(): DeviceSignal {
  const signal = createSignal(true);
  let previousType = 'unknown';
  // By default NetInfo polls a Google host to derive `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type, isConnected }) => {
    const isHandover =
      type !== previousType && ![type, previousType].includes('unknown');
    previousType = type;
    if (isHandover) signal.setValue(false);
    signal.setValue(type === 'unknown' || isConnected !== false);
  });
  return signal;
}
