import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { enterText, getButton, pressButton } from '@/test/fakes/interactions';
import { renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

function renderWelcome(signInProviders = []) {
  return renderApp({ account: null, device: { signInProviders } });
}

async function submitEmail(email) {
  await enterText('E-mail', email);
  await pressButton('Continue');
}

test('Continue leads to code entry with the normalised address', async () => {
  await renderWelcome();

  await submitEmail(' Ｈana@Example.com ');

  expect(screen.getByText('hana@example.com')).toBeOnTheScreen();
});

test('a malformed address is refused without a request', async () => {
  const { backend } = await renderWelcome();

  await submitEmail('hana@');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail/);
  expect(backend.handlers.requestCode).not.toHaveBeenCalled();
});

test.each(['network', 'mail-failed'])(
  'the failure %s offers Try again and keeps the address',
  async (reason) => {
    const { backend } = await renderWelcome();
    backend.handlers.requestCode.mockRejectedValue(new AppError({ reason }));

    await submitEmail('hana@example.com');

    expect(getButton('Try again')).toBeEnabled();
    expect(screen.getByDisplayValue('hana@example.com')).toBeOnTheScreen();
  },
);

test('a rate-limited request leads to code entry with the remaining delay', async () => {
  const { backend } = await renderWelcome();
  backend.handlers.requestCode.mockRejectedValue(
    new AppError({ reason: 'rate-limited', retryAfterMs: 42_000 }),
  );

  await submitEmail('hana@example.com');

  expect(screen.getByText('Resend in 0:42')).toBeOnTheScreen();
  expect(screen.getByText(/Use the last one we sent/)).toBeOnTheScreen();
});

test('only configured providers are offered', async () => {
  await renderWelcome([{ id: 'google' }]);

  expect(getButton('Continue with Google')).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('the separator is absent without a provider', async () => {
  await renderWelcome();

  expect(screen.queryByText('or')).toBeNull();
});

test('a provider failure is shown', async () => {
  const getCredential = () =>
    Promise.reject(new AppError({ reason: 'network' }));
  await renderWelcome([{ id: 'apple', getCredential }]);

  await pressButton('Continue with Apple');

  expect(screen.getByText(/Can’t reach Engawa/)).toBeOnTheScreen();
});
