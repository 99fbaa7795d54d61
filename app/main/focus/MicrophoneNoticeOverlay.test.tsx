import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getButton, pressButton } from '@/test/fakes/interactions';
import { buildFocusSession } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

/** Enters 11 seconds before minute `phaseEndMin` of the session, and waits for the notice. */
async function renderNotice(phaseEndMin) {
  const elapsedMs = phaseEndMin * MINUTE_MS - 11 * SECOND_MS;
  await renderCall({ space: { focus: buildFocusSession({ elapsedMs }) } });
  await applyChange(undefined, SECOND_MS);
}

test('the notice counts down to the open microphone', async () => {
  await renderNotice(25);

  await applyChange(undefined, 3 * SECOND_MS);

  expect(screen.getByText('Mic opens in 7s')).toBeOnTheScreen();
});

test('"Stay muted" keeps the microphone closed in the break', async () => {
  await renderNotice(25);

  await pressButton('Stay muted');
  await applyChange(undefined, 11 * SECOND_MS);

  expect(getButton('Unmute')).toBeOnTheScreen();
});

test('the notice before work has no button', async () => {
  await renderNotice(30);

  expect(screen.getByText('Mic mutes in 10s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stay muted' })).toBeNull();
});

test('the notice is also inside an open dialog', async () => {
  await renderNotice(25);

  await pressButton('Stop focus');

  const dialog = within(screen.getByLabelText('Stop focus?'));
  expect(dialog.getByRole('button', { name: 'Stay muted' })).toBeOnTheScreen();
});
