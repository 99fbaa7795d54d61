import { collection, deleteDoc, doc, type Timestamp } from 'firebase/firestore';
import type { AlertDocument } from '@/domain/documents';
import { AppError } from '@/domain/errors';
import type { Device } from '@/services/device/Device';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { FirebaseServices } from '@/services/firebase/FirebaseServices';
import { watchQuery } from '@/services/firebase/listeners';
import { logFailure } from '@/services/logFailure';
import type { EntryAlert, PushGateway } from './PushGateway';

interface InboxAlert extends EntryAlert {
  alertId: string;
  expiresAtMs: number;
}

function toInboxAlert(
  alertId: string,
  { spaceId, body, expiresAt }: AlertDocument<Timestamp>,
): InboxAlert {
  return { alertId, spaceId, body, expiresAtMs: expiresAt.toMillis() };
}

/** Delivers alerts from the user's Firestore inbox for as long as the app runs. */
export function createInboxPushGateway({
  firebase,
  device,
}: {
  firebase: FirebaseServices;
  device: Device;
}): PushGateway {
  const received = createEmitter<EntryAlert>();
  let unsubscribe: Unsubscribe | null = null;

  function showAlert({ spaceId, body }: EntryAlert) {
    if (device.isForeground.getValue()) {
      received.emit({ spaceId, body });
    } else {
      device.notifications
        .present({ title: body, spaceId })
        .catch(logFailure('Presenting an alert'));
    }
  }

  function watchInbox(
    userId: string,
    getServerTimeMs: () => Promise<number>,
  ): Unsubscribe {
    const inbox = collection(firebase.firestore, 'users', userId, 'alerts');
    const handledAlertIds = new Set<string>();
    let isWatching = true;

    async function deliverAlerts(alerts: InboxAlert[]) {
      if (alerts.length === 0) return;
      // The device clock may be minutes off, so expiry is judged in server time.
      const serverTimeMs = await getServerTimeMs();
      if (!isWatching) return;
      for (const alert of alerts) {
        if (handledAlertIds.has(alert.alertId)) continue;
        handledAlertIds.add(alert.alertId);
        if (alert.expiresAtMs > serverTimeMs) showAlert(alert);
        deleteDoc(doc(inbox, alert.alertId)).catch(
          logFailure('Deleting an alert'),
        );
      }
    }

    const stopListener = watchQuery(inbox, toInboxAlert, {
      onValue: (alerts) =>
        void deliverAlerts(alerts).catch(logFailure('Delivering alerts')),
    });
    return () => {
      isWatching = false;
      stopListener();
    };
  }

  return {
    async register(getServerTimeMs) {
      const user = firebase.auth.currentUser;
      if (!user) throw new AppError({ reason: 'unauthenticated' });
      unsubscribe?.();
      unsubscribe = watchInbox(user.uid, getServerTimeMs);
      return device.createId();
    },
    unregister() {
      unsubscribe?.();
      unsubscribe = null;
    },
    onReceive: received.subscribe,
    onOpen: (listener) => device.notifications.onOpen(listener),
  };
}
