import { SECOND_MS } from '@/domain/time';
import { buildOccupant, buildPresence } from '@/test/fakes/models';
import { startWithRoom } from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

async function watchRoom() {
  const app = await startWithRoom({
    room: { occupants: [buildOccupant('Mio'), buildOccupant('Hana')] },
    presence: [buildPresence('mio'), buildPresence('hana')],
  });
  const { store, startWatching } = app.createParticipants('room');
  startWatching();
  await advanceTime();
  const getUserIds = () =>
    store.getState().participants.map(({ userId }) => userId);
  return { ...app, store, getUserIds };
}

test('the signed-in user comes first', async () => {
  const { getUserIds } = await watchRoom();
  expect(getUserIds()).toEqual(['hana', 'mio']);
});

test('a heartbeat does not change the state', async () => {
  const { backend, store } = await watchRoom();
  const previousState = store.getState();

  await advanceTime(20 * SECOND_MS);
  backend.feeds.presence.push([buildPresence('mio'), buildPresence('hana')]);

  expect(store.getState()).toBe(previousState);
});

test('a row disappears 60 s after its last heartbeat', async () => {
  const { backend, getUserIds } = await watchRoom();
  const [staleRow] = backend.feeds.presence.getValue();
  await advanceTime(20 * SECOND_MS);
  backend.feeds.presence.push([staleRow, buildPresence('hana')]);

  await advanceTime(41 * SECOND_MS);

  expect(getUserIds()).toEqual(['hana']);
});

test('rows do not expire while this device is offline', async () => {
  const { device, getUserIds } = await watchRoom();
  device.isOnline.setValue(false);
  await advanceTime(90 * SECOND_MS);
  expect(getUserIds()).toEqual(['hana', 'mio']);
});
