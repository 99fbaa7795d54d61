import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { refuseCallable, startCall, suspendApp } from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

async function interruptNetwork({ device }, durationMs) {
  device.isOnline.setValue(false);
  await advanceTime(durationMs);
  device.isOnline.setValue(true);
  await advanceTime();
}

test('a heartbeat is sent every 20 s', async () => {
  const { backend } = await startCall();
  await advanceTime(MINUTE_MS);
  expect(backend.handlers.heartbeat).toHaveBeenCalledTimes(3);
});

describe.each([
  ['going offline', (app) => app.device.isOnline.setValue(false)],
  ['a listener error', (app) => app.backend.feeds.spaces.fail()],
  [
    'a voice interruption',
    (app) => app.voiceChannel.emit('status', 'interrupted'),
  ],
  [
    'a failed heartbeat',
    (app) => {
      refuseCallable(app, 'heartbeat', 'network');
      return advanceTime(20 * SECOND_MS);
    },
  ],
])('after %s', (_name, interruptCall) => {
  test('the call is reconnecting for 30 s', async () => {
    const app = await startCall();
    await interruptCall(app);
    await advanceTime(30 * SECOND_MS - 1);
    expect(app.call.getState().status).toBe('reconnecting');
  });

  test('the call ends after 30 s', async () => {
    const app = await startCall();
    await interruptCall(app);
    await advanceTime(30 * SECOND_MS);
    expect(app.call.getState().ending.reason).toBe('connection-lost');
  });
});

test('a call that recovered outlasts the old deadline', async () => {
  const app = await startCall();
  await interruptNetwork(app, 10 * SECOND_MS);
  await advanceTime(MINUTE_MS);
  expect(app.call.getState().status).toBe('connected');
});

test('a muted user is still muted after reconnecting', async () => {
  const app = await startCall();
  app.audio.getState().toggleMute();
  await interruptNetwork(app, 10 * SECOND_MS);
  expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
});

test('Firestore is restarted once heartbeats succeed again', async () => {
  const app = await startCall();
  app.backend.handlers.heartbeat.mockRejectedValueOnce(new Error('timeout'));
  await advanceTime(21 * SECOND_MS);
  expect(app.backend.database.restartNetwork).toHaveBeenCalledTimes(1);
});

test('Firestore is restarted when a heartbeat does not reach the presence listener', async () => {
  const { backend } = await startCall();
  backend.handlers.heartbeat.mockImplementation(() => ({
    serverTimeMs: Date.now(),
  }));
  await advanceTime(25 * SECOND_MS);
  expect(backend.database.restartNetwork).toHaveBeenCalledTimes(1);
});

test('Firestore is not restarted during a healthy call', async () => {
  const { backend } = await startCall();
  await advanceTime(5 * MINUTE_MS);
  expect(backend.database.restartNetwork).not.toHaveBeenCalled();
});

test('a not-present refusal ends the call', async () => {
  const app = await startCall();
  refuseCallable(app, 'heartbeat', 'not-present');
  await advanceTime(20 * SECOND_MS);
  expect(app.call.getState().ending.reason).toBe('expired');
});

test('a resume after 90 s ends the call and closes the microphone', async () => {
  const app = await startCall();
  await suspendApp(app, 90 * SECOND_MS);
  expect(app.call.getState().ending.reason).toBe('expired');
  expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
});

test('a resume after 50 s keeps the call', async () => {
  const app = await startCall();
  await advanceTime(19 * SECOND_MS);
  await suspendApp(app, 50 * SECOND_MS);
  expect(app.call.getState().status).toBe('connected');
});
