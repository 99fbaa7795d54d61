import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { enterText, pressButton } from '@/test/fakes/interactions';
import { renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

function renderProfileSetup(suggestedName = 'Hana') {
  const account = { userId: 'hana', suggestedName, providerIds: [] };
  return renderApp({ account, user: null });
}

test('Continue creates the profile with the name and photo', async () => {
  const { backend, device } = await renderProfileSetup(null);
  device.pickAvatar.mockResolvedValue({ uri: 'file:///a.jpg', base64: 'AAAA' });
  await enterText('Display name', ' はな　');
  await pressButton('Add photo');

  await pressButton('Continue');

  expect(backend.handlers.createProfile).toHaveBeenCalledWith(
    expect.objectContaining({ displayName: 'はな', avatarBase64: 'AAAA' }),
  );
});

test('the name from a provider is prefilled', async () => {
  await renderProfileSetup('Hana Sato');

  expect(screen.getByDisplayValue('Hana Sato')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await renderProfileSetup('　');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('an unreadable photo is reported', async () => {
  const { device } = await renderProfileSetup();
  device.pickAvatar.mockRejectedValue(
    new AppError({ reason: 'invalid-input', issue: 'avatar-invalid' }),
  );

  await pressButton('Add photo');

  expect(screen.getByText(/can’t be used/)).toBeOnTheScreen();
});

test('Sign out returns to Welcome', async () => {
  await renderProfileSetup();

  await pressButton('Sign out');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});
