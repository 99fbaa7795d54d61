import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildFocusSession } from '@/test/fakes/models';
import { startCall, suspendApp } from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
silenceWarnings();

function enterAt(minutes, seconds = 0) {
  const elapsedMs = minutes * MINUTE_MS + seconds * SECOND_MS;
  return startCall({ room: { focus: buildFocusSession({ elapsedMs }) } });
}

function stopSession({ backend, focus }) {
  backend.updateSpace('room', {
    focus: {
      ...focus.getState().session,
      state: 'stopped',
      endedAtMs: Date.now(),
    },
  });
}

function getChimes({ device }) {
  return device.playChime.mock.calls.flat();
}

describe('work', () => {
  test('a session that starts mutes the microphone', async () => {
    const { backend, voiceChannel } = await startCall();
    backend.updateSpace('room', { focus: buildFocusSession() });
    expect(voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('a join at 31:00 is muted from the first moment', async () => {
    const { voiceChannel } = await enterAt(31);
    expect(voiceChannel.setMuted).not.toHaveBeenCalledWith(false);
  });

  test('a join plays no chime', async () => {
    expect(getChimes(await enterAt(0, 1))).toEqual([]);
  });

  test('an Unmute lasts for one work phase', async () => {
    const { audio, voiceChannel } = await enterAt(24);
    audio.getState().toggleMute();

    await advanceTime(6 * MINUTE_MS - 1);
    expect(voiceChannel.isMicrophoneOpen()).toBe(true);
    await advanceTime(1);
    expect(voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('a notice precedes the mute by 10 s', async () => {
    const { focus } = await enterAt(29, 40);
    await advanceTime(10 * SECOND_MS);
    expect(focus.getState().notice).toEqual({
      kind: 'mute',
      atMs: Date.now() + 10 * SECOND_MS,
    });
  });

  test('the last break gives no mute notice', async () => {
    const { focus } = await enterAt(119, 55);
    expect(focus.getState().notice).toBeNull();
  });
});

describe('a break', () => {
  test('is preceded by a 10 s notice', async () => {
    const { focus } = await enterAt(24, 40);
    await advanceTime(10 * SECOND_MS);
    expect(focus.getState().notice).toEqual({
      kind: 'unmute',
      atMs: Date.now() + 10 * SECOND_MS,
    });
  });

  test('chimes and opens the microphone without leaving the call', async () => {
    const app = await enterAt(24);
    await advanceTime(MINUTE_MS);

    expect(getChimes(app)).toEqual(['break']);
    expect(app.voiceChannel.isMicrophoneOpen()).toBe(true);
    expect(app.voiceChannel.leave).not.toHaveBeenCalled();
  });

  test('gives the whole notice to someone who joined 4 s before it', async () => {
    const { voiceChannel } = await enterAt(24, 56);

    await advanceTime(10 * SECOND_MS - 1);
    expect(voiceChannel.isMicrophoneOpen()).toBe(false);
    await advanceTime(1);
    expect(voiceChannel.isMicrophoneOpen()).toBe(true);
  });

  test.each([
    ['Stay muted was tapped', (app) => app.focus.getState().stayMuted()],
    [
      'the signal is vibration only',
      (app) =>
        app.preferences
          .getState()
          .updatePreferences({ focusSignal: 'vibration' }),
    ],
    [
      'the chime cannot play',
      (app) => app.device.playChime.mockRejectedValue(new Error('no audio')),
    ],
    [
      'the app is in the background',
      (app) => app.device.isForeground.setValue(false),
    ],
  ])('leaves the microphone closed when %s', async (_name, arrange) => {
    const app = await enterAt(24, 50);
    arrange(app);
    await advanceTime(MINUTE_MS);
    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('leaves the microphone closed when the app is in the background before the chime starts', async () => {
    const app = await enterAt(24, 50);
    app.device.playChime.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS)),
    );
    await advanceTime(11 * SECOND_MS);

    app.device.isForeground.setValue(false);
    await advanceTime(SECOND_MS);

    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('that began during a suspension neither chimes nor unmutes', async () => {
    const app = await enterAt(24, 40);
    await suspendApp(app, 40 * SECOND_MS);
    await advanceTime(MINUTE_MS);

    expect(getChimes(app)).toEqual([]);
    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });
});

describe('a stop at 10:00', () => {
  test('lifts the focus mute after the notice', async () => {
    const app = await enterAt(10);
    stopSession(app);

    await advanceTime(10 * SECOND_MS - 1);
    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
    await advanceTime(1);
    expect(app.voiceChannel.isMicrophoneOpen()).toBe(true);
  });

  test('leaves a user who pressed Mute muted', async () => {
    const app = await enterAt(10);
    app.audio.getState().toggleMute();
    app.audio.getState().toggleMute();

    stopSession(app);
    await advanceTime(MINUTE_MS);

    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('followed by a new session keeps the microphone closed', async () => {
    const app = await enterAt(10);
    stopSession(app);
    await advanceTime(5 * SECOND_MS);

    app.backend.updateSpace('room', {
      focus: buildFocusSession({ sessionId: 'next' }),
    });
    await advanceTime(MINUTE_MS);

    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('offers the ended session for its summary', async () => {
    const app = await enterAt(10);
    stopSession(app);
    expect(app.focus.getState().endedSession).toMatchObject({
      spaceId: 'room',
      session: { state: 'stopped' },
    });
  });
});

test('each phase change chimes once, up to the finish', async () => {
  const app = await enterAt(89);
  await advanceTime(32 * MINUTE_MS);
  expect(getChimes(app)).toEqual(['work', 'break', 'finish']);
});

test('screen readers hear the notice and the phase change only', async () => {
  const { device } = await enterAt(24);
  await advanceTime(2 * MINUTE_MS);
  expect(device.announce.mock.calls.flat()).toEqual([
    'Your mic opens in 10 seconds.',
    'Time for a break',
  ]);
});

test('the scheduled end is reported to the server once', async () => {
  const { backend } = await enterAt(119);
  await advanceTime(2 * MINUTE_MS);
  expect(backend.handlers.stopFocus.mock.calls).toEqual([
    [{ spaceId: 'room', sessionId: 'session' }],
  ]);
});

test('a device clock that jumps past the end does not stop the session', async () => {
  const { backend } = await enterAt(119, 30);
  const serverTimeMs = Date.now();
  backend.handlers.getServerTime.mockReturnValue({ serverTimeMs });

  jest.setSystemTime(serverTimeMs + 40 * SECOND_MS);
  backend.updateSpace('room', {});
  await advanceTime();

  expect(backend.handlers.stopFocus).not.toHaveBeenCalled();
});
