import type { FocusSession } from '@/domain/models';
import { getRunningPhase } from '@/domain/runningPhase';
import type { ScheduledNotification } from '@/services/device/Device';
import { logFailure } from '@/services/logFailure';
import type { CallStore } from '../call/callStore';
import type { ClockStore } from '../clockStore';
import type { UserContext } from '../context';
import type { FocusStore } from './focusStore';

/** Twelve cycles, the longest counted session. iOS keeps at most 64 notifications. */
const MAX_NOTIFICATION_COUNT = 24;

interface Stores {
  focus: FocusStore;
  clock: ClockStore;
  call: CallStore;
}

/** Keeps a notification scheduled for each coming phase change while the app is in the background. */
export function startFocusNotifications(
  { device, i18n, lifetime, preferences }: UserContext,
  { focus, clock, call }: Stores,
): void {
  function buildNotifications(spaceId: string, session: FocusSession) {
    const nowMs = clock.getState().getNowMs();
    const notifications: ScheduledNotification[] = [];
    let phase = getRunningPhase(session, nowMs);
    while (phase && notifications.length < MAX_NOTIFICATION_COUNT) {
      const nextPhase = getRunningPhase(session, phase.endMs);
      const kind = nextPhase?.kind ?? 'finish';
      notifications.push({
        spaceId,
        title: i18n.t(`phase.title.${kind}`),
        body: i18n.t(`phase.body.${kind}`, {
          minutes: kind === 'work' ? session.workMin : session.breakMin,
        }),
        delayMs: phase.endMs - nowMs,
        signal: preferences.getState().focusSignal,
      });
      phase = nextPhase;
    }
    return notifications;
  }

  function replaceNotifications(notifications: ScheduledNotification[]) {
    device.notifications
      .replaceScheduled(notifications)
      .catch(logFailure('Scheduling focus notifications'));
  }

  function updateNotifications() {
    const { session } = focus.getState();
    const { entry } = call.getState();
    replaceNotifications(
      session && entry && !device.isForeground.getValue()
        ? buildNotifications(entry.spaceId, session)
        : [],
    );
  }

  // Also cancels whatever a killed app left scheduled.
  updateNotifications();
  lifetime.add(() => replaceNotifications([]));
  lifetime.add(device.isForeground.subscribe(updateNotifications));
  lifetime.add(
    focus.subscribe(({ session }, previous) => {
      if (session?.sessionId !== previous.session?.sessionId)
        updateNotifications();
    }),
  );
}
