import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time';
import { pressButton } from '@/test/fakes/interactions';
import {
  buildFocusRecord,
  buildFocusSession,
  buildPerson,
} from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';
import { refuseCallable } from '@/test/fakes/startCall';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

/** Ends a session during the call. `record` and `ending` override the record and the session. */
async function renderSummary({ record, ending, ...options } = {}) {
  const focus = buildFocusSession({ elapsedMs: 119 * MINUTE_MS });
  const app = await renderCall({
    space: { focus },
    focusRecord: buildFocusRecord(record),
    ...options,
  });
  await applyChange(() =>
    app.backend.updateSpace('room', {
      focus: { ...focus, state: 'finished', endedAtMs: Date.now(), ...ending },
    }),
  );
  return app;
}

test('the summary counts only the attended minutes and cycles', async () => {
  await renderSummary({ record: { durationMin: 70 } });

  expect(screen.getByText('60')).toBeOnTheScreen();
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
});

test.each([
  [[], 'Just you this time'],
  [['Kai'], 'Kai'],
  [['Kai', 'Emi', 'Nao'], 'Kai, Emi and Nao'],
  [[...'ABCDEF'], 'A, B, C, D and 2 others'],
])('companions %j read "%s"', async (names, expectedText) => {
  await renderSummary({ record: { companions: names.map(buildPerson) } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a stopped session names who stopped it', async () => {
  await renderSummary({
    record: { companions: [buildPerson('Kai')] },
    ending: { state: 'stopped', stoppedBy: 'kai' },
  });

  expect(screen.getByText('Stopped by Kai')).toBeOnTheScreen();
});

test('a skeleton shows until the record arrives', async () => {
  await renderSummary({ focusRecord: undefined });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a missing record is explained', async () => {
  await renderSummary({ focusRecord: null });

  expect(screen.getByText(/No time was recorded/)).toBeOnTheScreen();
});

test('ticking the goal updates the record', async () => {
  const { backend } = await renderSummary({ record: { goal: 'Ink page 12' } });

  await applyChange(() => fireEvent.press(screen.getByText('Ink page 12')));

  expect(backend.database.setRecordGoalDone).toHaveBeenCalledWith(
    'session',
    true,
  );
});

test('"Again" starts the same settings', async () => {
  const settings = { workMin: 40, breakMin: 20, cycles: 2 };
  const { backend } = await renderSummary({ ending: settings });

  await pressButton('Again');

  expect(backend.handlers.startFocus).toHaveBeenCalledWith({
    ...settings,
    spaceId: 'room',
  });
});

test('a failed "Again" is explained', async () => {
  refuseCallable(await renderSummary(), 'startFocus', 'network');

  await pressButton('Again');

  expect(screen.getByText(/Can’t reach Engawa/)).toBeOnTheScreen();
});

test('"Again" is not offered after the call has ended', async () => {
  const { call } = await renderSummary();

  await applyChange(() => call.getState().leave());

  expect(screen.getByText('Focus complete')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Again' })).toBeNull();
});

test('a new session closes the summary', async () => {
  const { backend } = await renderSummary();

  await applyChange(() =>
    backend.updateSpace('room', {
      focus: buildFocusSession({ sessionId: 'next' }),
    }),
  );

  expect(screen.queryByText('Focus complete')).toBeNull();
  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});
