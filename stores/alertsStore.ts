import { createStore } from 'zustand/vanilla';
import type { AlertSettings } from '@/domain/documents';
import { parseInput } from '@/domain/parseInput';
import { type QuietRange, quietRangeSchema } from '@/domain/quietHours';
import type { PermissionStatus } from '@/services/device/Device';
import { logFailure } from '@/services/logFailure';
import type { UserContext } from './context';

/** A change shows in `settings` at once; its promise stays pending while offline. */
export interface AlertsState {
  /** Null until loaded. */
  settings: AlertSettings | null;
  /** Null until read. */
  permission: PermissionStatus | null;
  setEnabled(enabled: boolean): Promise<void>;
  setUserMuted(userId: string, isMuted: boolean): Promise<void>;
  /** Null turns quiet hours off. Rejects with an `AppError` for equal times. */
  setQuietRange(range: QuietRange | null): Promise<void>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<void>;
}

export type AlertsStore = ReturnType<typeof createAlertsStore>;

export function createAlertsStore(context: UserContext) {
  const { database, device, lifetime, preferences } = context;
  const { permission } = device.notifications;

  const store = createStore<AlertsState>((set) => ({
    settings: null,
    permission: null,
    setEnabled: (enabled) => database.updateAlertSettings({ enabled }),
    setUserMuted: database.setAlertsMuted,
    setQuietRange: async (range) =>
      database.updateAlertSettings(
        range
          ? parseInput(quietRangeSchema, range)
          : { quietStart: null, quietEnd: null },
      ),
    async requestPermission() {
      if ((await permission.getStatus()) !== 'undetermined') return;
      set({ permission: await permission.request() });
    },
  }));

  function refreshPermission() {
    permission
      .getStatus()
      .then((status) => store.setState({ permission: status }))
      .catch(logFailure('Reading the notification permission'));
  }

  // Runs on this device's events only: reacting to every snapshot would make
  // two devices with different locales overwrite each other forever.
  function publishLocale() {
    const { settings } = store.getState();
    const { language } = preferences.getState();
    const timeZone = device.getTimeZone();
    if (!settings) return;
    if (settings.language !== language || settings.timeZone !== timeZone) {
      database
        .updateAlertSettings({ language, timeZone })
        .catch(logFailure('Saving language and timeZone'));
    }
  }

  refreshPermission();
  lifetime.add(
    database.watchAlertSettings({
      onValue(settings) {
        const isFirstResult = store.getState().settings === null;
        store.setState({ settings });
        if (isFirstResult) publishLocale();
      },
    }),
  );
  lifetime.add(preferences.subscribe(publishLocale));
  lifetime.add(
    device.isForeground.subscribe((isForeground) => {
      if (!isForeground) return;
      refreshPermission();
      publishLocale();
    }),
  );
  return store;
}
