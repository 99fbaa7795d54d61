import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { USER } from '@/test/fakes/models';
import {
  delayCallable,
  refuseCallable,
  startCall,
} from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

/** Starts to enter the user's Free space; the server answers after 1 s. */
function startSwitch(app) {
  delayCallable(app, 'enterSpace', SECOND_MS);
  void Promise.allSettled([app.call.getState().enter(USER.freeSpaceId)]);
  return advanceTime();
}

test('another space replaces the current call without an ending', async () => {
  const { call } = await startCall();

  await call.getState().enter(USER.freeSpaceId);

  expect(call.getState()).toMatchObject({
    status: 'connected',
    entry: { spaceId: USER.freeSpaceId },
    ending: null,
  });
});

test('a refusal by another space leaves the current call alone', async () => {
  const app = await startCall();
  refuseCallable(app, 'enterSpace', 'space-full');

  await expect(app.call.getState().enter(USER.freeSpaceId)).rejects.toThrow();
  await advanceTime();

  expect(app.call.getState().entry.spaceId).toBe('room');
  expect(app.voiceChannel.isMicrophoneOpen()).toBe(true);
});

test('an entry that succeeds after its timeout is not attributed to another device', async () => {
  const { backend, call } = await startCall();
  const enterSpace = backend.handlers.enterSpace.getMockImplementation();
  backend.handlers.enterSpace.mockImplementation((request) => {
    enterSpace(request);
    throw new AppError({ reason: 'network' });
  });

  await expect(call.getState().enter(USER.freeSpaceId)).rejects.toThrow();

  expect(call.getState().ending.reason).toBe('connection-lost');
});

describe('while the other entry is pending', () => {
  test('a Mute carries over to the new call', async () => {
    const app = await startCall();
    await startSwitch(app);

    app.audio.getState().toggleMute();
    app.voiceChannel.setMuted.mockClear();
    await advanceTime(SECOND_MS);

    expect(app.voiceChannel.setMuted).not.toHaveBeenCalledWith(false);
    expect(app.backend.feeds.presence.getValue()[0].muted).toBe(true);
  });

  test('a deletion of the current Room closes the microphone', async () => {
    const app = await startCall();
    await startSwitch(app);

    app.backend.updateSpace('room', { isDeleted: true, occupants: [] });

    expect(app.voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('a call that ends is explained once the entry is refused', async () => {
    const app = await startCall();
    app.backend.feeds.spaces.fail();
    await advanceTime(29.5 * SECOND_MS);
    refuseCallable(app, 'enterSpace', 'network');

    await startSwitch(app);
    await advanceTime(SECOND_MS);

    expect(app.call.getState()).toMatchObject({
      status: 'ended',
      ending: { spaceId: 'room', reason: 'connection-lost' },
    });
  });
});
