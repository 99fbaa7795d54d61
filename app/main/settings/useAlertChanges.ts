import type { QuietRange } from '@/domain/quietHours';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDevice, useUserStores } from '@/hooks/useStores';

/** Alert changes that return at once, since a write stays pending while offline. A rejection is shown. */
export function useAlertChanges() {
  const alerts = useUserStores().alerts.getState();
  const device = useDevice();
  const showError = useErrorToast();

  function trackWrite(write: Promise<unknown>) {
    device.playHaptic('selection');
    write.catch(showError);
  }

  return {
    setEnabled: (isEnabled: boolean) =>
      trackWrite(alerts.setEnabled(isEnabled)),
    setQuietRange: (range: QuietRange | null) =>
      trackWrite(alerts.setQuietRange(range)),
    setUsersMuted: (userIds: string[], isMuted: boolean) =>
      trackWrite(
        Promise.all(userIds.map((id) => alerts.setUserMuted(id, isMuted))),
      ),
  };
}
