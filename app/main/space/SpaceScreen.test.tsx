import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getButton, pressButton } from '@/test/fakes/interactions';
import { buildFocusSession, buildSpace, USER } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall, renderSpace } from '@/test/fakes/renderSpace';

jest.useFakeTimers();

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const withFocus = (minutes) => ({
  focus: buildFocusSession({ elapsedMs: minutes * MINUTE_MS }),
});

describe('before entry', () => {
  test('lists the people, their goals and the open seats', async () => {
    await renderSpace({ peerNames: ['Mio'], peerRow: { goal: 'Ink page 12' } });

    expect(getButton('Mio, Mic on, Ink page 12')).toBeOnTheScreen();
    expectText('5 seats open');
  });

  test('warns that a work phase mutes the entry', async () => {
    await renderSpace({ peerNames: ['Mio'], space: withFocus(6) });

    expectText('Focus is running, so you’ll join muted.');
  });

  test('warns that a refused microphone means listening only', async () => {
    await renderSpace({ device: { microphone: 'denied' } });

    expectText('No mic access, so you’ll only listen.');
  });

  test('warns that entering leaves the current call', async () => {
    const { call } = await renderSpace({
      spaces: [buildSpace(), buildSpace({ spaceId: 'other', name: 'Piano' })],
    });

    await applyChange(() => call.getState().enter('other'));

    expectText('Entering leaves your current call.');
  });

  test('shows the reason for a refused entry', async () => {
    const { backend } = await renderSpace();
    backend.handlers.enterSpace.mockRejectedValue(
      new AppError({ reason: 'space-full', spaceType: 'free' }),
    );

    await pressButton('Enter');

    expectText('Free space is full (20/20)');
  });

  test('Cancel abandons a pending entry', async () => {
    const { backend, voiceChannel } = await renderSpace();
    let respond;
    backend.handlers.enterSpace.mockReturnValue(
      new Promise((resolve) => (respond = resolve)),
    );
    await pressButton('Enter');

    await pressButton('Cancel');
    await applyChange(() =>
      respond({ callToken: 'token', serverTimeMs: Date.now() }),
    );

    expect(voiceChannel.join).not.toHaveBeenCalled();
    expect(getButton('Enter')).toBeEnabled();
  });

  test('Enter is disabled while offline', async () => {
    const { device } = await renderSpace();

    await applyChange(() => device.isOnline.setValue(false));

    expect(getButton('Enter')).toBeDisabled();
  });

  test.each([
    ['the owner of a Room', { owner: USER }, true],
    ['a guest', {}, false],
    ['the owner of a Free space', { owner: USER, type: 'free' }, false],
  ])('Edit for %s', async (_name, space, isOffered) => {
    await renderSpace({ space });

    expect(screen.queryByText('Edit') !== null).toBe(isOffered);
  });

  test('the shared link names the owner of the own Free space', async () => {
    const { device } = await renderSpace({
      space: { owner: USER, type: 'free' },
    });

    await pressButton('Share link');

    expect(device.shareText).toHaveBeenCalledWith(
      'Work with me in Hana’s Free space on Engawa: engawa://space/room',
    );
  });

  test('"No access" waits for the list from the server', async () => {
    const { backend } = await renderSpace({ spaces: undefined });
    expect(screen.queryByText('No access')).toBeNull();

    await applyChange(() => backend.feeds.spaces.push([]));

    expectText('No access');
  });
});

describe('in a call', () => {
  test('Mute shows at once, even while the presence write is pending', async () => {
    const { backend, voiceChannel } = await renderCall();
    backend.database.updatePresence.mockReturnValue(new Promise(() => {}));

    await pressButton('Mute');

    expect(getButton('You, Mic off')).toBeOnTheScreen();
    expect(voiceChannel.isMicrophoneOpen()).toBe(false);
  });

  test('Speaker switches the audio route', async () => {
    const { voiceChannel } = await renderCall();

    fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

    expect(voiceChannel.setSpeaker).toHaveBeenLastCalledWith(false);
  });

  test('a tile says that its peer is unreachable', async () => {
    const { voiceChannel } = await renderCall({ peerNames: ['Kai'] });

    await applyChange(() =>
      voiceChannel.emit('participants', { kai: 'unreachable' }),
    );

    expectText('Can’t connect');
  });

  test('the reconnecting banner counts down', async () => {
    const { device } = await renderCall();
    await applyChange(() => device.isOnline.setValue(false));

    await applyChange(undefined, 6 * SECOND_MS);

    expectText('We’ll keep trying for 24 more seconds.');
  });

  test('"Try again" restarts a failed voice engine', async () => {
    const { voiceChannel } = await renderCall();
    await applyChange(() => voiceChannel.emit('status', 'failed'));

    await pressButton('Try again');

    expect(voiceChannel.join).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('Voice isn’t working')).toBeNull();
  });

  test('alerts can be muted for a participant who is not a friend', async () => {
    const { backend } = await renderCall({ peerNames: ['Kai'] });

    await pressButton('Kai, Mic on');
    await pressButton('Mute alerts');

    expect(backend.database.setAlertsMuted).toHaveBeenCalledWith('kai', true);
  });

  test('a guest is told that blocking leaves the call', async () => {
    const { backend } = await renderCall({ peerNames: ['Kai'] });

    await pressButton('Kai, Mic on');
    await pressButton('Block');

    expectText(/^You’ll leave this call/);
    expect(backend.handlers.blockUser).not.toHaveBeenCalled();
  });

  test('Enter is disabled until a leave has completed', async () => {
    const { backend } = await renderCall();
    backend.handlers.leaveSpace.mockReturnValue(new Promise(() => {}));

    await pressButton('Leave');

    expect(getButton('Enter')).toBeDisabled();
  });
});

describe('during focus', () => {
  test('the caption stops claiming silence when the user unmutes', async () => {
    await renderCall({
      peerNames: ['Mio'],
      peerRow: { muted: true },
      space: withFocus(6),
    });
    expectText('Everyone is muted');

    await pressButton('Unmute');

    expectText('Your mic is on');
  });

  test('the own goal can be ticked, also among 20 people', async () => {
    const { backend, call } = await renderCall({
      peerNames: Array.from({ length: 19 }, (_, index) => `Peer${index}`),
      space: { type: 'free', ...withFocus(6) },
    });
    await applyChange(() => call.getState().setGoal('Chapter 3'));

    await applyChange(() => fireEvent.press(screen.getByRole('checkbox')));

    expect(backend.feeds.presence.getValue().at(-1)).toMatchObject({
      goal: 'Chapter 3',
      goalDone: true,
    });
  });

  test('Stop focus asks first', async () => {
    const { backend } = await renderCall({ space: withFocus(6) });

    await pressButton('Stop focus');

    expectText('Stop focus?');
    expect(backend.handlers.stopFocus).not.toHaveBeenCalled();
  });

  test('a failed stop is explained in the dialog', async () => {
    const { backend } = await renderCall({ space: withFocus(6) });
    backend.handlers.stopFocus.mockRejectedValue(
      new AppError({ reason: 'network' }),
    );
    await pressButton('Stop focus');
    const buttons = screen.getAllByRole('button', { name: 'Stop focus' });

    await applyChange(() => fireEvent.press(buttons.at(-1)));

    expectText(/^Can’t reach Engawa/);
  });
});
