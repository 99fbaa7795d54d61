import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { enterText, pressButton } from '@/test/fakes/interactions';
import { USER } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

async function renderEditProfile() {
  const { backend } = await renderApp({
    user: { ...USER, avatarUrl: 'https://example.com/hana.jpg' },
  });
  await applyChange(() => fireEvent.press(screen.getByLabelText('Settings')));
  await pressButton(/Hana/);
  return backend.handlers;
}

test('saving a new name keeps the photo and closes the editor', async () => {
  const { updateProfile } = await renderEditProfile();
  await enterText('Display name', 'Hanako');

  await pressButton('Save');

  expect(updateProfile.mock.calls).toStrictEqual([[{ displayName: 'Hanako' }]]);
  expect(screen.queryByText('Edit profile')).toBeNull();
});

test('removing the photo saves null', async () => {
  const { updateProfile } = await renderEditProfile();
  await pressButton('Remove photo');

  await pressButton('Save');

  expect(updateProfile).toHaveBeenCalledWith({
    displayName: 'Hana',
    avatarBase64: null,
  });
});

test('a failed save is reported and keeps the typed name', async () => {
  const { updateProfile } = await renderEditProfile();
  updateProfile.mockRejectedValue(new AppError({ reason: 'network' }));
  await enterText('Display name', 'Hanako');

  await pressButton('Save');

  expect(screen.getByText(/Can’t reach Engawa/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hanako')).toBeOnTheScreen();
});

test('Cancel asks before discarding a change', async () => {
  await renderEditProfile();
  await pressButton('Remove photo');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
