import * as Notifications from 'expo-notifications';
import { idSchema } from '@/domain/ids';
import { SECOND_MS } from '@/domain/time';
import type { Emitter } from '@/services/emitter';
import { createBufferedEmitter } from './createBufferedEmitter';
import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from './Device';
import { getLanguage } from './locale';
import { registerChannels, type ChannelId } from './notificationChannels';

/** iOS discards pending notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

function createContent(
  { title, body, spaceId }: LocalNotification,
  hasSound: boolean,
): Notifications.NotificationContentInput {
  return { title, body, data: { spaceId }, sound: hasSound };
}

function scheduleNotification(
  notification: ScheduledNotification,
  elapsedMs: number,
): Promise<string> {
  const { delayMs, signal } = notification;
  return Notifications.scheduleNotificationAsync({
    content: createContent(notification, signal === 'sound'),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      // iOS rejects an interval of 0.
      seconds: Math.max(1, Math.ceil((delayMs - elapsedMs) / SECOND_MS)),
      channelId: `focus-${signal}` satisfies ChannelId,
    },
  });
}

/** Emits the `spaceId` of each tapped notification. */
function createTapEmitter(): Emitter<string> {
  const emitter = createBufferedEmitter();
  let lastIdentifier: string | null = null;

  function handleTap({ notification }: Notifications.NotificationResponse) {
    const { identifier, content } = notification.request;
    // The launching tap can arrive both as the last response and as an event.
    if (identifier === lastIdentifier) return;
    lastIdentifier = identifier;
    Notifications.clearLastNotificationResponse();
    const { data: spaceId } = idSchema.safeParse(content.data?.spaceId);
    if (spaceId) emitter.emit(spaceId);
  }

  Notifications.addNotificationResponseReceivedListener(handleTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return emitter;
}

/** No notification handler is set, so the OS shows nothing while the app is in the foreground. */
export function createLocalNotifications(): LocalNotifications {
  const channelRegistration = registerChannels(getLanguage());
  let lastReplacement: Promise<unknown> = channelRegistration;

  return {
    permission: {
      async getStatus() {
        const { granted, canAskAgain } =
          await Notifications.getPermissionsAsync();
        if (granted) return 'granted';
        // Android 13 and later report the status `denied` before the first prompt.
        return canAskAgain ? 'undetermined' : 'denied';
      },
      async request() {
        await channelRegistration;
        const { granted } = await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
        return granted ? 'granted' : 'denied';
      },
    },

    async present(notification) {
      await channelRegistration;
      await Notifications.scheduleNotificationAsync({
        content: createContent(notification, true),
        trigger: { channelId: 'entry-alerts' satisfies ChannelId },
      });
    },

    replaceScheduled(notifications) {
      const requestedAtMs = Date.now();
      const earliestNotifications = [...notifications]
        .sort((first, second) => first.delayMs - second.delayMs)
        .slice(0, MAX_SCHEDULED_COUNT);
      const replacement = lastReplacement.then(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const notification of earliestNotifications) {
          await scheduleNotification(notification, Date.now() - requestedAtMs);
        }
      });
      // The caller receives the rejection; later calls still run.
      lastReplacement = Promise.allSettled([replacement]);
      return replacement;
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,
    onOpen: createTapEmitter().subscribe,
  };
}
