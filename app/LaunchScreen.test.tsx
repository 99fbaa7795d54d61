import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@/domain/time';
import { pressButton } from '@/test/fakes/interactions';
import { USER } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

async function renderTimedOutLaunch() {
  const app = await renderApp({ user: undefined });
  await applyChange(undefined, 10 * SECOND_MS);
  return app;
}

test('shows progress while the profile loads', async () => {
  await renderApp({ user: undefined });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('explains the delay after 10 seconds', async () => {
  await renderTimedOutLaunch();

  expect(screen.getByText('Can’t reach Engawa')).toBeOnTheScreen();
});

test('continues to Home when the profile arrives after the timeout', async () => {
  const { backend } = await renderTimedOutLaunch();

  await applyChange(() => backend.feeds.user.push(USER));

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('offers to sign out after the timeout', async () => {
  const { backend } = await renderTimedOutLaunch();

  await pressButton('Sign out');

  expect(backend.auth.signOut).toHaveBeenCalledTimes(1);
});
