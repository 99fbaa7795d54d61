import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildFocusSession } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderSpace } from '@/test/fakes/renderSpace';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

/** Shows, before entry, a session that started at 13:00 in the device's time zone. */
function renderTimer(elapsedMs, overrides) {
  jest.setSystemTime(Date.parse('2027-01-11T13:00+09:00') + elapsedMs);
  const focus = buildFocusSession({ elapsedMs, ...overrides });
  return renderSpace({ peerNames: ['Mio'], space: { focus } });
}

const getTimer = () => screen.getByRole('timer');

test.each([
  [0, '25:00'],
  [1_499_999, '0:01'],
  [1_500_000, '5:00'],
])('after %i ms the countdown reads %s', async (elapsedMs, expectedText) => {
  await renderTimer(elapsedMs);

  expect(getTimer()).toHaveTextContent(expectedText);
});

test('a tick changes the digits but not the screen reader label', async () => {
  await renderTimer(0);

  await applyChange(undefined, 2 * SECOND_MS);

  expect(getTimer()).toHaveTextContent('24:58');
  expect(getTimer()).toHaveAccessibleName('Focus, 25 minutes left');
});

test.each([
  [31, 4, 'Cycle 2 of 4 · Break at 1:55'],
  [27, 4, 'Cycle 1 of 4 · Focus at 1:30'],
  [117, 4, 'Cycle 4 of 4 · Ends at 3:00'],
  [151, null, 'Cycle 6 · Break at 3:55'],
])(
  'at minute %i of %s cycles the status is "%s"',
  async (elapsedMin, cycles, expectedText) => {
    await renderTimer(elapsedMin * MINUTE_MS, { cycles });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the timer disappears at the scheduled end', async () => {
  await renderTimer(120 * MINUTE_MS - SECOND_MS);

  await applyChange(undefined, SECOND_MS);

  expect(screen.queryByRole('timer')).toBeNull();
});
