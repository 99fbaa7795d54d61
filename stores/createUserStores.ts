import { contactSchema } from '@/domain/models';
import { SECOND_MS } from '@/domain/time';
import { logFailure } from '@/services/logFailure';
import { createAlertsStore } from './alertsStore';
import { createCachedListStore } from './cachedListStore';
import { createAudioStore } from './call/audioStore';
import { createCallStore } from './call/callStore';
import { createClockStore } from './clockStore';
import type { UserContext } from './context';
import { startFocusNotifications } from './focus/focusNotifications';
import { createFocusStore } from './focus/focusStore';
import { createParticipantsStore } from './participantsStore';
import { startPermissionPrompt } from './permissionPrompt';
import { startPushRegistration } from './pushRegistration';
import { createSocialActions } from './socialActions';
import { createSpacesStore } from './spacesStore';

const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

export type UserStores = ReturnType<typeof createUserStores>;

/** The stores of one signed-in user. They stop when `context.lifetime` ends. */
export function createUserStores(context: UserContext) {
  const { database, device, lifetime } = context;
  const clock = createClockStore(context);
  const spaces = createSpacesStore(context);
  const contacts = createCachedListStore(
    context,
    'contacts',
    contactSchema,
    database.watchContacts,
  );
  const alerts = createAlertsStore(context);
  const audio = createAudioStore(context);
  const call = createCallStore(context, { spaces, clock, audio });
  const focus = createFocusStore(context, {
    spaces,
    clock,
    audio,
    call,
    alerts,
  });
  const pushRegistration = startPushRegistration(context, clock);
  startFocusNotifications(context, { focus, clock, call });
  startPermissionPrompt(context, { alerts, contacts, focus });
  lifetime.add(
    device.isOnline.subscribe((isOnline) => {
      if (!isOnline) return;
      database.restartNetwork().catch(logFailure('Restarting the network'));
    }),
  );

  return {
    clock,
    spaces,
    contacts,
    alerts,
    audio,
    call,
    focus,
    social: createSocialActions(context, spaces, call),
    onAlert: context.pushGateway.onReceive,
    focusRecords: {
      watch: database.watchFocusRecord,
      load: database.loadFocusRecords,
      setGoalDone: database.setRecordGoalDone,
    },
    createParticipants: (spaceId: string) =>
      createParticipantsStore(context, { spaces, clock }, spaceId),

    /** Does the clean-up that needs credentials, without blocking an offline sign-out. */
    prepareSignOut: () =>
      new Promise<void>((resolve) => {
        const timeoutId = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS);
        void Promise.allSettled([
          call.getState().leave(),
          pushRegistration.deleteToken(),
        ]).then(() => {
          clearTimeout(timeoutId);
          resolve();
        });
      }),
  };
}
