import { type Action, useAction } from './useAction';
import { useErrorToast } from './useErrorToast';
import { useCall, useDevice } from './useStores';

/** Enters `spaceId`, and shows a refusal as a toast. It does not navigate. */
export function useEnterSpace(spaceId: string): Action<[]> {
  const device = useDevice();
  const enter = useCall((state) => state.enter);
  return useAction(() => {
    device.playHaptic('impact');
    return enter(spaceId);
  }, useErrorToast());
}
