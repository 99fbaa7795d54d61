import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time';
import { getButton, pressButton } from '@/test/fakes/interactions';
import { buildFocusSession, USER } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';

jest.useFakeTimers();

test('shows the phase and the time left', async () => {
  const focus = buildFocusSession({ elapsedMs: 6 * MINUTE_MS });
  await renderCall({ space: { focus } });

  await pressButton('Minimise');

  expect(screen.getByText(/^Focus 19:00/)).toBeOnTheScreen();
});

test('returns to the call', async () => {
  await renderCall();
  await pressButton('Minimise');

  await applyChange(() => fireEvent.press(screen.getByText(/^In call/)));

  expect(getButton('Start focus')).toBeOnTheScreen();
});

test('says that the call is reconnecting', async () => {
  const { device } = await renderCall();
  await pressButton('Minimise');

  await applyChange(() => device.isOnline.setValue(false));

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('explains an ending until it is closed', async () => {
  const { backend } = await renderCall();
  await pressButton('Minimise');

  await applyChange(() =>
    backend.updateSpace('room', { isDeleted: true, occupants: [] }),
  );
  expect(screen.getByText('This room was deleted')).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.queryByTestId('mini-call-bar')).toBeNull();
});

test('does not repeat an ending that the Space screen showed', async () => {
  const { backend } = await renderCall();
  await applyChange(() => backend.feeds.spaces.push([]));

  await pressButton('Back to Home');

  expect(screen.queryByTestId('mini-call-bar')).toBeNull();
});

test('shows an ending that another screen covered', async () => {
  const { backend, device } = await renderCall({ space: { owner: USER } });
  await pressButton('Edit');
  await applyChange(() => backend.updateSpace('room', { occupants: [] }));

  await applyChange(() => device.openLink('engawa://friend/ZZZZ2222'));

  expect(screen.getByText('You left while you were away')).toBeOnTheScreen();
});
