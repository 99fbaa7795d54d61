import type { StoreApi } from 'zustand/vanilla';
import type { Contact } from '@/domain/models';
import { logFailure } from '@/services/logFailure';
import type { AlertsStore } from './alertsStore';
import type { CachedListState } from './cachedListStore';
import type { UserContext } from './context';
import type { FocusStore } from './focus/focusStore';

interface Stores {
  alerts: AlertsStore;
  contacts: StoreApi<CachedListState<Contact>>;
  focus: FocusStore;
}

/** Asks for notification permission once there is a friend or a timer to notify about. */
export function startPermissionPrompt(
  { lifetime }: UserContext,
  { alerts, contacts, focus }: Stores,
): void {
  let hasPrompted = false;

  function promptIfNeeded() {
    if (hasPrompted) return;
    hasPrompted =
      focus.getState().session !== null ||
      contacts.getState().items.some(({ relation }) => relation === 'friend');
    if (hasPrompted) {
      alerts
        .getState()
        .requestPermission()
        .catch(logFailure('Requesting the notification permission'));
    }
  }

  lifetime.add(contacts.subscribe(promptIfNeeded));
  lifetime.add(focus.subscribe(promptIfNeeded));
}
