import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import {
  openTab,
  pressAndConfirm,
  pressButton,
} from '@/test/fakes/interactions';
import { buildContact } from '@/test/fakes/models';
import { renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

async function renderBlockedUsers(relation) {
  const { backend } = await renderApp({
    contacts: [buildContact('Dai', relation)],
  });
  await openTab('Settings');
  await pressButton('Blocked people');
  return backend.handlers;
}

test('a friend is not listed', async () => {
  await renderBlockedUsers('friend');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test('a confirmed Unblock calls unblockUser', async () => {
  const { unblockUser } = await renderBlockedUsers('blocked');

  await pressAndConfirm('Unblock');

  expect(unblockUser).toHaveBeenCalledWith({ userId: 'dai' });
});

test('a failed unblock is shown in the dialog', async () => {
  const { unblockUser } = await renderBlockedUsers('blocked');
  unblockUser.mockRejectedValue(new AppError({ reason: 'network' }));

  await pressAndConfirm('Unblock');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Engawa/);
});
