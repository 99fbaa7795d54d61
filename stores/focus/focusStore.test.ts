import { MINUTE_MS } from '@/domain/time';
import { buildFocusSession, USER } from '@/test/fakes/models';
import {
  refuseCallable,
  startCall,
  startWithRoom,
} from '@/test/fakes/startCall';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

const SETTINGS = { workMin: 50, breakMin: 10, cycles: null };

test('losing a race to start joins the other session', async () => {
  const app = await startCall();
  refuseCallable(app, 'startFocus', 'focus-running');
  await expect(app.focus.getState().startFocus(SETTINGS)).resolves.toBe(
    'joined',
  );
});

test('the settings of a start are remembered', async () => {
  const { focus, preferences } = await startCall();
  await focus.getState().startFocus(SETTINGS);
  expect(preferences.getState().lastFocusSettings).toEqual(SETTINGS);
});

test('an abandoned session that the entry stopped offers no summary', async () => {
  const session = buildFocusSession({ elapsedMs: 10 * MINUTE_MS });
  const { backend, call, focus } = await startWithRoom({
    room: { focus: session },
  });
  backend.handlers.enterSpace.mockReturnValue({
    callToken: 'token',
    serverTimeMs: Date.now(),
  });
  await call.getState().enter('room');

  backend.updateSpace('room', {
    occupants: [{ ...USER, entryId: call.getState().entry.entryId }],
    focus: { ...session, state: 'stopped', endedAtMs: Date.now() - MINUTE_MS },
  });

  expect(focus.getState().endedSession).toBeNull();
});

describe('in the background', () => {
  async function startInBackground() {
    const app = await startCall({
      room: { focus: buildFocusSession({ elapsedMs: 80 * MINUTE_MS }) },
    });
    app.device.isForeground.setValue(false);
    return app;
  }

  function getScheduled({ device }) {
    return device.notifications.replaceScheduled.mock.lastCall[0];
  }

  test('each coming phase change has a notification', async () => {
    const scheduled = getScheduled(await startInBackground());
    expect(
      scheduled.map(({ title, delayMs }) => [title, delayMs / MINUTE_MS]),
    ).toEqual([
      ['Time for a break', 5],
      ['Time to focus', 10],
      ['Time for a break', 35],
      ['Focus ended', 40],
    ]);
  });

  test.each([
    ['return', (app) => app.device.isForeground.setValue(true)],
    ['leave', (app) => app.call.getState().leave()],
    ['sign-out', (app) => app.session.getState().signOut()],
    [
      'stop',
      (app) =>
        app.backend.updateSpace('room', {
          focus: buildFocusSession({ state: 'stopped' }),
        }),
    ],
  ])('the notifications are cancelled on %s', async (_name, runAction) => {
    const app = await startInBackground();
    await runAction(app);
    expect(getScheduled(app)).toEqual([]);
  });
});
