import { startCall, startWithRoom, suspendApp } from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
silenceWarnings();

async function startWithLateGrant() {
  const app = await startCall({ device: { microphone: 'denied' } });
  app.device.microphone.setStatus('granted');
  await suspendApp(app, 1000);
  return app;
}

test('the first entry asks for the microphone', async () => {
  const { device } = await startCall({
    device: { microphone: 'undetermined' },
  });
  expect(device.microphone.request).toHaveBeenCalledTimes(1);
});

test('a refused microphone enters listen-only', async () => {
  const { audio, voiceChannel } = await startCall({
    device: { microphone: 'denied' },
  });

  audio.getState().toggleMute();

  expect(voiceChannel.isJoined()).toBe(true);
  expect(voiceChannel.isMicrophoneOpen()).toBe(false);
});

test('a late grant does not open the microphone', async () => {
  const { voiceChannel } = await startWithLateGrant();
  expect(voiceChannel.isMicrophoneOpen()).toBe(false);
});

test('a late grant lets the user unmute without leaving', async () => {
  const { audio, voiceChannel } = await startWithLateGrant();
  audio.getState().toggleMute();
  expect(voiceChannel.isMicrophoneOpen()).toBe(true);
});

test('muting is published to the presence row', async () => {
  const { audio, backend } = await startCall();
  audio.getState().toggleMute();
  expect(backend.feeds.presence.getValue()[0].muted).toBe(true);
});

test('a voice engine that cannot start leaves the user in the space', async () => {
  const { audio, call, voiceChannel } = await startWithRoom();
  voiceChannel.join.mockRejectedValue(new Error('engine failed'));

  await call.getState().enter('room');
  await advanceTime();

  expect(audio.getState().voiceStatus).toBe('failed');
  expect(call.getState().status).toBe('connected');
});

test('a retry rejoins with the microphone closed', async () => {
  const { audio, voiceChannel } = await startCall();
  voiceChannel.emit('status', 'failed');

  await audio.getState().retryVoice();

  expect(voiceChannel.join).toHaveBeenCalledTimes(2);
  expect(voiceChannel.isMicrophoneOpen()).toBe(false);
});
