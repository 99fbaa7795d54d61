import { SECOND_MS } from '@/domain/time';
import { USER } from '@/test/fakes/models';
import {
  delayCallable,
  refuseCallable,
  startCall,
} from '@/test/fakes/startCall';
import { advanceTime, startStores } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

function getStatus({ session }) {
  return session.getState().session.status;
}

test('an account without a profile needs one', async () => {
  expect(getStatus(await startStores({ user: null }))).toBe('needsProfile');
});

test('an offline cold start restores the profile from the device', async () => {
  const { storedItems } = (await startStores()).device;

  const { session } = await startStores({
    user: undefined,
    device: { storedItems, isOnline: false },
  });

  expect(session.getState().session.user).toEqual(USER);
});

test('an account deleted on another device is signed out', async () => {
  const app = await startStores();
  app.backend.feeds.user.push(null);
  expect(getStatus(app)).toBe('signedOut');
});

test('a launch without the previous account removes its data from the device', async () => {
  const { storedItems } = (await startStores()).device;

  await startStores({ account: null, device: { storedItems } });

  expect([...storedItems.keys()]).toEqual([]);
});

describe('signing out', () => {
  async function signOutDuringCall() {
    const app = await startCall();
    await app.session.getState().signOut();
    await advanceTime(SECOND_MS);
    return app;
  }

  test('leaves the call', async () => {
    const { backend, voiceChannel } = await signOutDuringCall();
    expect(backend.handlers.leaveSpace).toHaveBeenCalledTimes(1);
    expect(voiceChannel.isJoined()).toBe(false);
  });

  test('deletes the device token', async () => {
    const { backend } = await signOutDuringCall();
    expect(backend.database.deleteDeviceToken).toHaveBeenCalledWith(
      'device-token',
    );
  });

  test('leaves nothing of the user on the device', async () => {
    const { device } = await signOutDuringCall();
    expect([...device.storedItems.keys()]).toEqual([]);
  });

  test('ends every listener except the one for the account', async () => {
    const { backend } = await signOutDuringCall();
    const watchedFeedNames = Object.keys(backend.feeds).filter(
      (name) => backend.feeds[name].getListenerCount() > 0,
    );
    expect(watchedFeedNames).toEqual(['account']);
  });

  test('keeps the preferences of the device', async () => {
    const { device, preferences, session } = await startStores();
    preferences.getState().updatePreferences({ focusSignal: 'off' });

    await session.getState().signOut();
    await advanceTime();

    expect([...device.storedItems.keys()]).toEqual(['engawa/preferences']);
  });

  test('sends no queued entry, which could carry the next credentials', async () => {
    const app = await startCall();
    delayCallable(app, 'leaveSpace', 8 * SECOND_MS);
    void app.call.getState().leave();
    void app.call.getState().enter(USER.freeSpaceId);
    await advanceTime();
    app.backend.handlers.enterSpace.mockClear();

    app.backend.feeds.account.push(null);
    await advanceTime(8 * SECOND_MS);

    expect(app.backend.handlers.enterSpace).not.toHaveBeenCalled();
  });

  test('completes when the server does not answer', async () => {
    const app = await startStores();
    app.backend.database.deleteDeviceToken.mockReturnValue(
      new Promise(() => {}),
    );

    void app.session.getState().signOut();
    await advanceTime(3 * SECOND_MS);

    expect(getStatus(app)).toBe('signedOut');
  });
});

describe('deleting the account', () => {
  function startWithApple(revokeAccess) {
    return startStores({
      account: { userId: USER.userId, providerIds: ['apple.com'] },
      device: { signInProviders: [{ id: 'apple', revokeAccess }] },
    });
  }

  test('revokes the Apple token and signs out', async () => {
    const revokeAccess = jest.fn(async () => true);
    const app = await startWithApple(revokeAccess);

    await app.session.getState().deleteAccount();

    expect(revokeAccess).toHaveBeenCalled();
    expect(getStatus(app)).toBe('signedOut');
  });

  test('deletes nothing when the Apple prompt is cancelled', async () => {
    const app = await startWithApple(async () => false);
    await app.session.getState().deleteAccount();
    expect(app.backend.handlers.deleteAccount).not.toHaveBeenCalled();
  });

  test('stays signed in after a failure, so that it can run again', async () => {
    const app = await startStores();
    refuseCallable(app, 'deleteAccount', 'network');

    await expect(app.session.getState().deleteAccount()).rejects.toThrow();

    expect(getStatus(app)).toBe('signedIn');
  });
});
