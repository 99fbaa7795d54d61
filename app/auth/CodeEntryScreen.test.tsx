import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { enterText, pressButton } from '@/test/fakes/interactions';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

const EMAIL = 'hana@example.com';
const CODE_LABEL = 'Sign-in code';

async function renderCodeEntry() {
  const { backend } = await renderApp({ account: null });
  await enterText('E-mail', EMAIL);
  await pressButton('Continue');
  return backend;
}

test('the input accepts autofill and a paste of any length', async () => {
  await renderCodeEntry();

  const { props } = screen.getByLabelText(CODE_LABEL);

  expect(props.autoComplete).toBe('one-time-code');
  expect(props.maxLength).toBeUndefined();
});

test('the sixth digit submits the code', async () => {
  const { handlers } = await renderCodeEntry();

  await enterText(CODE_LABEL, '48291');
  await enterText(CODE_LABEL, '482913');

  expect(handlers.verifyCode.mock.calls).toEqual([
    [{ email: EMAIL, code: '482913' }],
  ]);
});

test.each([
  [{ reason: 'code-invalid', remainingAttempts: 1 }, /isn’t right. 1 try left/],
  [{ reason: 'code-expired' }, /has expired/],
  [{ reason: 'code-exhausted' }, /Too many wrong codes/],
])('the refusal %j is shown and clears the code', async (details, expected) => {
  const { handlers } = await renderCodeEntry();
  handlers.verifyCode.mockRejectedValue(new AppError(details));

  await enterText(CODE_LABEL, '482913');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('Try again resubmits the code after a network failure', async () => {
  const { handlers, auth } = await renderCodeEntry();
  handlers.verifyCode.mockRejectedValueOnce(
    new AppError({ reason: 'network' }),
  );
  await enterText(CODE_LABEL, '482913');

  await pressButton('Try again');

  expect(auth.signInWithToken).toHaveBeenCalledWith('custom-token');
});

test('the countdown includes time spent suspended', async () => {
  await renderCodeEntry();

  await applyChange(() => jest.setSystemTime(Date.now() + 17_000), 1000);

  expect(screen.getByText('Resend in 0:42')).toBeOnTheScreen();
});

test('resending requests a code and restarts the countdown', async () => {
  const { handlers } = await renderCodeEntry();
  await applyChange(undefined, 60_000);

  await pressButton('Send a new code');

  expect(handlers.requestCode).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Resend in 1:00')).toBeOnTheScreen();
});

test('Change e-mail returns to the typed address', async () => {
  await renderCodeEntry();

  await pressButton('Change e-mail');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});
