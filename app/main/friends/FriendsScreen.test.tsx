import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { MAX_FRIENDSHIP_COUNT } from '@/domain/limits';
import { installAndroidBack } from '@/test/fakes/androidBack';
import {
  enterText,
  getButton,
  openTab,
  pressAndConfirm,
  pressButton,
} from '@/test/fakes/interactions';
import { buildContact, buildOccupant, buildSpace } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

const CODE_FIELD = 'Enter a friend’s code';
const FRIEND_LINK = 'engawa://friend/ABCD2345';

async function renderFriends(options) {
  const app = await renderApp(options);
  await openTab('Friends');
  return { ...app, handlers: app.backend.handlers };
}

async function submitCode(text) {
  await enterText(CODE_FIELD, text);
  await pressButton('Add');
}

function expectCodeField(text) {
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue(text);
}

describe('own code', () => {
  test('Copy copies the code', async () => {
    const { device } = await renderFriends();

    await pressButton('Copy');

    expect(device.copyText).toHaveBeenCalledWith('K7QM4XRD');
  });

  test('Share sends the code and its link', async () => {
    const { device } = await renderFriends();

    await pressButton('Share');

    expect(device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/K7QM 4XRD.*\nengawa:\/\/friend\/K7QM4XRD$/),
    );
  });
});

describe('code entry', () => {
  test.each(['ａｂｃｄ　２３４５', `Add me! ${FRIEND_LINK}`])(
    '%j sends a request and clears the field',
    async (text) => {
      const { handlers } = await renderFriends();

      await submitCode(text);

      expect(handlers.requestFriend).toHaveBeenCalledWith({
        friendCode: 'ABCD2345',
      });
      expectCodeField('');
    },
  );

  test('a refused code stays in the field with the reason', async () => {
    const { handlers } = await renderFriends();
    handlers.requestFriend.mockRejectedValue(
      new AppError({ reason: 'friend-code-unknown' }),
    );

    await submitCode('abcd 2345');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nobody has that code/);
    expectCodeField('abcd 2345');
  });

  test('editing the code removes the error', async () => {
    await renderFriends();
    await submitCode('abc');
    expect(screen.getByRole('alert')).toHaveTextContent(/8 letters and digits/);

    await enterText(CODE_FIELD, 'abcd');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a link fills the field and sends nothing', async () => {
    const { device, backend } = await renderApp();

    await applyChange(() => device.openLink(FRIEND_LINK));

    expectCodeField('ABCD 2345');
    expect(backend.handlers.requestFriend).not.toHaveBeenCalled();
  });

  test('a repeated link fills the field again, also during a search', async () => {
    const { device } = await renderApp({ contacts: [buildContact('Mio')] });
    await applyChange(() => device.openLink(FRIEND_LINK));
    await enterText(CODE_FIELD, '');
    await pressButton('Search friends');

    await applyChange(() => device.openLink(FRIEND_LINK));

    expectCodeField('ABCD 2345');
  });
});

describe('requests and menus', () => {
  const renderWith = (relation) =>
    renderFriends({ contacts: [buildContact('Theo', relation)] });

  test.each([
    ['incoming', ['Accept'], 'acceptFriend'],
    ['incoming', ['Decline', 'Decline request'], 'removeFriend'],
    ['incoming', ['Decline', 'Decline and block', 'Block'], 'blockUser'],
    ['outgoing', ['Options for Theo', 'Cancel request'], 'removeFriend'],
    ['friend', ['Options for Theo', 'Unfriend', 'Unfriend'], 'removeFriend'],
    ['friend', ['Options for Theo', 'Block', 'Block'], 'blockUser'],
  ])('%s: %j calls %s', async (relation, buttonNames, callableName) => {
    const { handlers } = await renderWith(relation);

    for (const name of buttonNames) {
      expect(handlers[callableName]).not.toHaveBeenCalled();
      await pressButton(name);
    }

    expect(handlers[callableName]).toHaveBeenCalledWith({ userId: 'theo' });
  });

  test('a failed unfriend is shown', async () => {
    const { handlers } = await renderWith('friend');
    handlers.removeFriend.mockRejectedValue(
      new AppError({ reason: 'network' }),
    );

    await pressButton('Options for Theo');
    await pressAndConfirm('Unfriend');

    expect(screen.getByText(/Can’t reach Engawa/)).toBeOnTheScreen();
  });

  test('a muted friend is marked', async () => {
    await renderWith('friend');

    await pressButton('Options for Theo');
    await pressButton('Mute alerts');

    expect(screen.getByLabelText('Alerts muted')).toBeOnTheScreen();
  });
});

describe('friend list', () => {
  const MIO_IN_ROOM = {
    contacts: [buildContact('Mio')],
    spaces: [buildSpace({ occupants: [buildOccupant('Mio')] })],
  };

  test('a friend’s status opens their space', async () => {
    await renderFriends(MIO_IN_ROOM);

    await pressButton(/In Manga club/);

    expect(getButton('Enter')).toBeOnTheScreen();
  });

  test('offline, a banner replaces the statuses', async () => {
    const { device } = await renderFriends(MIO_IN_ROOM);

    await applyChange(() => device.isOnline.setValue(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText(/In Manga club|Not in a space/)).toBeNull();
  });

  test('search ignores the kana script', async () => {
    await renderFriends({
      contacts: [buildContact('ミオ'), buildContact('Ren')],
    });

    await pressButton('Search friends');
    await enterText('Search friends', 'みお');

    expect(screen.getByText('ミオ')).toBeOnTheScreen();
    expect(screen.queryByText('Ren')).toBeNull();
  });

  test('the largest list renders only its first rows', async () => {
    await renderFriends({
      contacts: Array.from({ length: MAX_FRIENDSHIP_COUNT }, (_, index) =>
        buildContact(`Friend ${index}`),
      ),
    });

    expect(screen.getAllByText('Not in a space').length).toBeLessThan(50);
  });

  test('a skeleton shows until the contacts load', async () => {
    await renderFriends({ contacts: undefined });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a listener error replaces the skeleton', async () => {
    const { backend } = await renderFriends({ contacts: undefined });

    await applyChange(backend.feeds.contacts.fail);

    expect(screen.getByText('Can’t load this list')).toBeOnTheScreen();
  });
});

test('Android back closes the search and stays on Friends', async () => {
  const pressBack = installAndroidBack();
  await renderFriends({ contacts: [buildContact('Mio')] });
  await pressButton('Search friends');

  await pressBack();

  expect(screen.getByLabelText(CODE_FIELD)).toBeOnTheScreen();
});
