import { SECOND_MS } from '@/domain/time';
import { buildSpace, USER } from '@/test/fakes/models';
import {
  delayCallable,
  refuseCallable,
  startCall,
  startWithRoom,
} from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

function getOccupants({ spaces }) {
  return spaces.getState().items.flatMap(({ occupants }) => occupants);
}

describe('entering', () => {
  test('opens the microphone outside a work phase', async () => {
    const { voiceChannel } = await startCall();
    expect(voiceChannel.isMicrophoneOpen()).toBe(true);
  });

  test('keeps the microphone closed until the space shows the entry', async () => {
    const { backend, call, voiceChannel } = await startWithRoom();
    backend.handlers.enterSpace.mockReturnValue({
      callToken: 'token',
      serverTimeMs: Date.now(),
    });

    await call.getState().enter('room');

    expect(voiceChannel.isJoined()).toBe(true);
    expect(voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('restarts Firestore when the space does not show the entry within 3 s', async () => {
    const { backend, call } = await startWithRoom();
    backend.handlers.enterSpace.mockReturnValue({
      callToken: 'token',
      serverTimeMs: Date.now(),
    });

    await call.getState().enter('room');
    await advanceTime(3 * SECOND_MS);

    expect(backend.database.restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('does not restart Firestore when the space shows the entry', async () => {
    const { backend } = await startCall();
    await advanceTime(3 * SECOND_MS);
    expect(backend.database.restartNetwork).not.toHaveBeenCalled();
  });

  test('sends one request for a double tap', async () => {
    const { backend, call } = await startWithRoom();
    const { enter } = call.getState();

    await Promise.all([enter('room'), enter('room')]);

    expect(backend.handlers.enterSpace).toHaveBeenCalledTimes(1);
  });

  test('joins no call when refused', async () => {
    const app = await startWithRoom();
    refuseCallable(app, 'enterSpace', 'space-full');

    await expect(app.call.getState().enter('room')).rejects.toMatchObject({
      details: { reason: 'space-full' },
    });

    expect(app.call.getState().status).toBe('idle');
    expect(app.voiceChannel.join).not.toHaveBeenCalled();
  });
});

describe('leaving', () => {
  test('while the entry is pending leaves no audio and no presence', async () => {
    const app = await startWithRoom();
    delayCallable(app, 'enterSpace', SECOND_MS);
    void app.call.getState().enter('room');
    await advanceTime();

    void app.call.getState().leave();
    await advanceTime(SECOND_MS);

    expect(app.voiceChannel.join).not.toHaveBeenCalled();
    expect(getOccupants(app)).toEqual([]);
    expect(app.call.getState().status).toBe('idle');
  });

  test('while the entry waits for an earlier leave leaves no presence', async () => {
    const app = await startCall();
    const { enter, leave } = app.call.getState();
    delayCallable(app, 'leaveSpace', SECOND_MS);
    void leave();
    void enter(USER.freeSpaceId);
    await advanceTime();

    void leave();
    await advanceTime(5 * SECOND_MS);

    expect(getOccupants(app)).toEqual([]);
  });

  test('while join is pending leaves no audio and no presence', async () => {
    const app = await startWithRoom();
    app.voiceChannel.join.mockReturnValue(new Promise(() => {}));
    await app.call.getState().enter('room');

    await app.call.getState().leave();

    expect(app.voiceChannel.leave).toHaveBeenCalled();
    expect(getOccupants(app)).toEqual([]);
  });

  test('lets the screen sleep again', async () => {
    const { call, device } = await startCall();
    await call.getState().leave();
    expect(device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('offline is completed when the network returns', async () => {
    const app = await startCall();
    app.device.isOnline.setValue(false);
    await app.call.getState().leave();

    app.device.isOnline.setValue(true);
    await advanceTime();

    expect(getOccupants(app)).toEqual([]);
  });

  test('is completed at launch for an entry that a killed app left behind', async () => {
    const killedApp = await startCall();
    const { storedItems } = killedApp.device;

    const { backend } = await startWithRoom({ device: { storedItems } });

    expect(backend.handlers.leaveSpace).toHaveBeenCalledWith(
      killedApp.call.getState().entry,
    );
  });

  test('leaves no timer running', async () => {
    const { call } = await startCall();
    await call.getState().leave();
    await advanceTime(SECOND_MS);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ['space-deleted', [buildSpace({ isDeleted: true })]],
  ['no-access', []],
  ['replaced', [buildSpace({ occupants: [{ ...USER, entryId: 'other' }] })]],
  ['expired', [buildSpace()]],
])('an eviction ends the call with reason %s', async (reason, spaces) => {
  const { backend, call, voiceChannel } = await startCall();

  backend.feeds.spaces.push(spaces);

  expect(call.getState().ending).toEqual({ spaceId: 'room', reason });
  expect(voiceChannel.isJoined()).toBe(false);
});

test('a new goal is trimmed and starts unticked', async () => {
  const { backend, call } = await startCall();

  await call.getState().setGoal(' Draft chapter 3 ');

  expect(backend.database.updatePresence).toHaveBeenCalledWith(
    call.getState().entry,
    { goal: 'Draft chapter 3', goalDone: false },
  );
});
