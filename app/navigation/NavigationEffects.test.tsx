import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Modal } from 'react-native';
import { enterText, getButton, pressButton } from '@/test/fakes/interactions';
import {
  buildContact,
  buildFocusSession,
  buildOwnFreeSpace,
  buildSpace,
  USER,
} from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';
import { renderCall, renderSpace } from '@/test/fakes/renderSpace';

jest.useFakeTimers();

const ALERT = { spaceId: 'room', body: "O'Neil entered R&D" };
const ROOM_LINK = 'engawa://space/room';
const FREE_SPACE_LINK = `engawa://space/${USER.freeSpaceId}`;
const SUMMARY_TITLE = 'Focus complete';
const spaces = [buildSpace(), buildOwnFreeSpace()];

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('entry alerts', () => {
  test('an alert appears as a toast', async () => {
    const { pushGateway } = await renderApp();

    await applyChange(() => pushGateway.receiveAlert(ALERT));

    expect(screen.getByText(ALERT.body)).toBeOnTheScreen();
  });

  test('pressing the toast opens the space', async () => {
    const { pushGateway } = await renderApp({ spaces });
    await applyChange(() => pushGateway.receiveAlert(ALERT));

    await applyChange(() => fireEvent.press(screen.getByText(ALERT.body)));

    expectHeading('Manga club');
  });

  test('no toast appears for the space on screen', async () => {
    const { pushGateway } = await renderSpace();

    await applyChange(() => pushGateway.receiveAlert(ALERT));

    expect(screen.queryByText(ALERT.body)).toBeNull();
  });

  test('a toast appears while another space is on screen', async () => {
    const { device, pushGateway } = await renderApp({ spaces });
    await applyChange(() => device.openLink(FREE_SPACE_LINK));

    await applyChange(() => pushGateway.receiveAlert(ALERT));

    expect(screen.getByText(ALERT.body)).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a tapped notification opens its space without entering', async () => {
    const { pushGateway, backend } = await renderApp({ spaces });

    await applyChange(() => pushGateway.openAlert('room'));

    expectHeading('Manga club');
    expect(backend.handlers.enterSpace).not.toHaveBeenCalled();
  });

  test('a link waits for sign-in', async () => {
    const { device, backend } = await renderApp({ spaces, account: null });
    await applyChange(() => device.openLink(ROOM_LINK));

    await applyChange(() =>
      backend.feeds.account.push({ userId: USER.userId, providerIds: [] }),
    );

    expect(getButton('Enter')).toBeOnTheScreen();
  });

  test('a friend link leaves an open space for Friends', async () => {
    const { device } = await renderSpace();

    await applyChange(() => device.openLink('engawa://friend/ABCD2345'));

    expect(screen.getByDisplayValue(/ABCD.?2345/)).toBeOnTheScreen();
  });

  test('a link returns to a space that is already in the stack', async () => {
    const { device } = await renderSpace({ spaces });
    await applyChange(() => device.openLink(FREE_SPACE_LINK));
    await applyChange(() => device.openLink(ROOM_LINK));

    await pressButton('Back');

    expectHeading('Home');
  });

  test('a dialog is hidden while a linked screen covers its own', async () => {
    const { device } = await renderSpace({
      spaces: [buildSpace({ focus: buildFocusSession() }), buildOwnFreeSpace()],
    });
    await pressButton('Enter');
    await pressButton('Stop focus');

    await applyChange(() => device.openLink(FREE_SPACE_LINK));

    const modals = screen.UNSAFE_getAllByType(Modal);
    expect(modals.filter(({ props }) => props.visible)).toHaveLength(0);
  });

  test('leaving a space that a link opened over an editor asks about its changes', async () => {
    const { device } = await renderApp({ spaces });
    await pressButton('New Room');
    await enterText('Name', 'Thesis');
    await applyChange(() => device.openLink(ROOM_LINK));
    await pressButton('Enter');

    await pressButton('Minimise');

    expectHeading('Discard your changes?');
  });

  test('a covered screen does not style the status bar', async () => {
    await renderCall({ space: { focus: buildFocusSession() } });

    const statusBars = screen.UNSAFE_getAllByType(StatusBar);

    expect(statusBars.map(({ props }) => props.style)).toEqual(['light']);
  });
});

describe('the focus summary', () => {
  async function renderFocusCall() {
    const focus = buildFocusSession();
    const app = await renderCall({ space: { owner: USER, focus } });
    const finishedFocus = {
      ...focus,
      state: 'finished',
      endedAtMs: Date.now(),
    };
    return {
      ...app,
      finishSession: () =>
        applyChange(() =>
          app.backend.updateSpace('room', { focus: finishedFocus }),
        ),
    };
  }

  test('does not cover an editor', async () => {
    const { finishSession } = await renderFocusCall();
    await pressButton('Edit');

    await finishSession();

    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('opens once the editor has closed', async () => {
    const { finishSession } = await renderFocusCall();
    await pressButton('Edit');
    await finishSession();

    await pressButton('Cancel');

    expectHeading(SUMMARY_TITLE);
  });

  test('stays open when the session’s notification is tapped', async () => {
    const { finishSession, pushGateway } = await renderFocusCall();
    await finishSession();

    await applyChange(() => pushGateway.openAlert('room'));

    expectHeading(SUMMARY_TITLE);
  });
});

test('the Friends tab names the number of incoming requests', async () => {
  await renderApp({ contacts: [buildContact('Theo', 'incoming')] });

  expect(screen.getByLabelText('Friends, 1 request')).toBeOnTheScreen();
});
