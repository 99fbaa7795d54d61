import { watchQuery } from '@/services/firebase/listeners';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { advanceTime } from '@/test/fakes/startStores';
import { createInboxPushGateway } from './createInboxPushGateway';

jest.useFakeTimers();
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  deleteDoc: jest.fn(async () => {}),
}));
jest.mock('@/services/firebase/listeners', () => ({ watchQuery: jest.fn() }));
jest.mock('@/services/logFailure', () => ({ logFailure: () => () => {} }));

const SERVER_TIME_MS = 1000;
const ALERT = {
  alertId: 'alert',
  spaceId: 'room',
  body: 'Mio entered Manga club',
  expiresAtMs: SERVER_TIME_MS + 1,
};

function createGateway(currentUser) {
  return createInboxPushGateway({
    firebase: { auth: { currentUser } },
    device: createFakeDevice(),
  });
}

async function registerGateway() {
  const gateway = createGateway({ uid: 'hana' });
  const onReceive = jest.fn();
  const getServerTimeMs = jest.fn(async () => SERVER_TIME_MS);
  gateway.onReceive(onReceive);
  watchQuery.mockReturnValue(() => {});
  await gateway.register(getServerTimeMs);
  const [, , { onValue: pushInbox }] = watchQuery.mock.lastCall;
  return { gateway, onReceive, getServerTimeMs, pushInbox };
}

test.each([
  [SERVER_TIME_MS + 1, 1],
  [SERVER_TIME_MS, 0],
])(
  'an alert that expires at server time %i is shown %i time(s)',
  async (expiresAtMs, expectedCount) => {
    const { onReceive, pushInbox } = await registerGateway();

    pushInbox([{ ...ALERT, expiresAtMs }]);
    await advanceTime();

    expect(onReceive).toHaveBeenCalledTimes(expectedCount);
  },
);

test('an alert in two snapshots is shown once', async () => {
  const { onReceive, pushInbox } = await registerGateway();

  pushInbox([ALERT]);
  pushInbox([ALERT]);
  await advanceTime();

  expect(onReceive).toHaveBeenCalledTimes(1);
});

test('an alert is retried with the next snapshot when getServerTimeMs rejects', async () => {
  const { onReceive, getServerTimeMs, pushInbox } = await registerGateway();
  getServerTimeMs.mockRejectedValueOnce(new Error('Timeout'));
  pushInbox([ALERT]);
  await advanceTime();

  pushInbox([ALERT]);
  await advanceTime();

  expect(onReceive).toHaveBeenCalledTimes(1);
});

test('unregister drops an alert that awaits the server time', async () => {
  const { gateway, onReceive, pushInbox } = await registerGateway();

  pushInbox([ALERT]);
  gateway.unregister();
  await advanceTime();

  expect(onReceive).not.toHaveBeenCalled();
});

test('register rejects without a signed-in user', async () => {
  await expect(createGateway(null).register(jest.fn())).rejects.toMatchObject({
    details: { reason: 'unauthenticated' },
  });
});
