import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import { openTab, pressButton } from '@/test/fakes/interactions';
import { buildFocusRecord } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-11T13:00+09:00')));

const MIDNIGHT_RECORD = buildFocusRecord({
  startedAtMs: Date.parse('2027-01-10T23:20+09:00'),
});

async function renderHistory(loadRecords, options) {
  const app = await renderApp(options);
  app.backend.database.loadFocusRecords.mockImplementation(loadRecords);
  await openTab('Settings');
  await pressButton('Focus history');
  return app;
}

test('a session across local midnight is listed under both days', async () => {
  await renderHistory(async () => [MIDNIGHT_RECORD]);

  expect(screen.getByText(/11:20\sPM – 12:00\sAM/)).toBeOnTheScreen();
  expect(screen.getByText(/12:00\sAM – 1:20\sAM/)).toBeOnTheScreen();
});

test('each bar of the chart has a label with its day and time', async () => {
  await renderHistory(async () => [MIDNIGHT_RECORD]);

  expect(screen.getByLabelText('Yesterday: 35 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 1 h 5 min')).toBeOnTheScreen();
});

test('an empty history says how to begin', async () => {
  await renderHistory(async () => []);

  expect(screen.getByText('No focus time yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const loadRecords = jest
    .fn(async () => [MIDNIGHT_RECORD])
    .mockRejectedValueOnce(new AppError({ reason: 'network' }));
  await renderHistory(loadRecords);

  await pressButton('Try again');

  expect(screen.getByText('1 h 40 min in total')).toBeOnTheScreen();
});

test('offline, the history loads when the network returns', async () => {
  const { device } = await renderHistory(async () => [MIDNIGHT_RECORD], {
    device: { isOnline: false },
  });
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();

  await applyChange(() => device.isOnline.setValue(true));

  expect(screen.getByText('1 h 40 min in total')).toBeOnTheScreen();
});
