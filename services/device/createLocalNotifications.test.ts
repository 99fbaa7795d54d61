import * as Notifications from 'expo-notifications';
import { createLocalNotifications } from './createLocalNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

let pendingRequests;

beforeEach(() => {
  jest.useFakeTimers();
  pendingRequests = [];
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.scheduleNotificationAsync.mockImplementation(
    async (request) => {
      pendingRequests.push(request);
    },
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => {
      pendingRequests = [];
    },
  );
});

function createScheduled(delayMs, signal = 'sound') {
  return { title: 'Break', spaceId: 'space1', delayMs, signal };
}

function getPendingSeconds() {
  return pendingRequests.map(({ trigger }) => trigger.seconds);
}

describe('replaceScheduled', () => {
  test('keeps the earliest 64 notifications', async () => {
    const descending = Array.from({ length: 70 }, (_, index) =>
      createScheduled((70 - index) * 1000),
    );
    await createLocalNotifications().replaceScheduled(descending);
    expect(getPendingSeconds()).toEqual(
      Array.from({ length: 64 }, (_, index) => index + 1),
    );
  });

  test.each([
    [0, 1],
    [1001, 2],
  ])('rounds a delay of %i ms up to %i s', async (delayMs, expected) => {
    await createLocalNotifications().replaceScheduled([
      createScheduled(delayMs),
    ]);
    expect(getPendingSeconds()).toEqual([expected]);
  });

  test('measures the delay from the call, not from the native request', async () => {
    const replacement = createLocalNotifications().replaceScheduled([
      createScheduled(60_000),
    ]);
    jest.advanceTimersByTime(5000);
    await replacement;
    expect(getPendingSeconds()).toEqual([55]);
  });

  test('applies a cancellation after a replacement that is still pending', async () => {
    const { replaceScheduled } = createLocalNotifications();
    await Promise.all([
      replaceScheduled([createScheduled(1000), createScheduled(2000)]),
      replaceScheduled([]),
    ]);
    expect(pendingRequests).toEqual([]);
  });

  test('runs after an earlier call failed', async () => {
    const { replaceScheduled } = createLocalNotifications();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(
      new Error('native failure'),
    );
    await expect(replaceScheduled([createScheduled(1000)])).rejects.toThrow(
      'native failure',
    );

    await replaceScheduled([createScheduled(2000)]);

    expect(getPendingSeconds()).toEqual([2]);
  });

  test.each([
    ['vibration', true],
    ['off', false],
  ])(
    'uses a channel without sound for the signal %s',
    async (signal, enableVibrate) => {
      await createLocalNotifications().replaceScheduled([
        createScheduled(1000, signal),
      ]);
      const [{ content, trigger }] = pendingRequests;
      expect(content.sound).toBe(false);
      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        trigger.channelId,
        expect.objectContaining({ sound: null, enableVibrate }),
      );
    },
  );
});

test('present posts at once on the entry alert channel', async () => {
  await createLocalNotifications().present({
    title: "O'Neil entered R&D",
    spaceId: 'space1',
  });
  expect(pendingRequests).toEqual([
    {
      content: {
        title: "O'Neil entered R&D",
        data: { spaceId: 'space1' },
        sound: true,
      },
      trigger: { channelId: 'entry-alerts' },
    },
  ]);
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('getStatus maps %j to %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await createLocalNotifications().permission.getStatus()).toBe(
      expected,
    );
  });

  test('request reports a refusal although the OS would prompt again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });
    expect(await createLocalNotifications().permission.request()).toBe(
      'denied',
    );
  });
});

describe('onOpen', () => {
  function createResponse(identifier, data) {
    return { notification: { request: { identifier, content: { data } } } };
  }

  function emitResponse(response) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
      response,
    );
  }

  test('delivers the launching tap once although the OS reports it twice', async () => {
    const response = createResponse('first', { spaceId: 'space1' });
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();

    createLocalNotifications().onOpen(listener);
    await Promise.resolve();
    emitResponse(response);

    expect(listener.mock.calls).toEqual([['space1']]);
  });

  test('delivers each of two notifications about the same space', () => {
    const listener = jest.fn();
    createLocalNotifications().onOpen(listener);
    emitResponse(createResponse('first', { spaceId: 'space1' }));
    emitResponse(createResponse('second', { spaceId: 'space1' }));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each([undefined, {}, { spaceId: 'a/b' }])(
    'ignores the data %j',
    (data) => {
      const listener = jest.fn();
      createLocalNotifications().onOpen(listener);
      emitResponse(createResponse('first', data));
      expect(listener).not.toHaveBeenCalled();
    },
  );
});
