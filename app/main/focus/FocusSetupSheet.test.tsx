import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { SECOND_MS } from '@/domain/time';
import { installAndroidBack } from '@/test/fakes/androidBack';
import {
  enterText,
  getButton,
  pressButton,
  pressControl,
} from '@/test/fakes/interactions';
import { buildFocusSession } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';
import { refuseCallable } from '@/test/fakes/startCall';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
// The sheet warns that its scroll view has no native handle under Jest.
silenceWarnings();
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-11T13:00+09:00')));

const getSheet = () => within(screen.getByLabelText('Focus together'));
const getStepper = (name) => screen.getByRole('adjustable', { name });

async function renderSheet() {
  const app = await renderCall();
  await pressButton('Start focus');
  return app;
}

function pressStart() {
  const button = getSheet().getByRole('button', { name: 'Start focus' });
  return applyChange(() => fireEvent.press(button));
}

function expectSheetClosed() {
  expect(screen.queryByLabelText('Focus together')).toBeNull();
}

test('a preset moves the end time', async () => {
  await renderSheet();

  await pressControl('radio', /Deep/);

  expect(screen.getByText('Ends at 5:00')).toBeOnTheScreen();
});

test('the end time follows the 24-hour setting', async () => {
  const { device } = await renderCall();
  device.uses24HourClock = () => true;

  await pressButton('Start focus');

  expect(screen.getByText('Ends at 15:00')).toBeOnTheScreen();
});

test('Start sends the chosen settings', async () => {
  const { backend } = await renderSheet();
  await pressButton('Increase Work');
  await pressButton('Decrease Break');
  await pressControl('switch', 'Until stopped');

  await pressStart();

  expect(backend.handlers.startFocus).toHaveBeenCalledWith({
    spaceId: 'room',
    workMin: 26,
    breakMin: 4,
    cycles: null,
  });
});

test('holding a button repeats up to the limit', async () => {
  await renderSheet();

  fireEvent(getButton('Increase Cycles'), 'longPress');
  for (let count = 0; count < 10; count++) await applyChange(undefined, 100);

  expect(getStepper('Cycles')).toHaveAccessibilityValue({ now: 12 });
});

test('releasing a held button stops the repeat', async () => {
  await renderSheet();
  fireEvent(getButton('Increase Work'), 'longPress');

  fireEvent(getButton('Increase Work'), 'pressOut');
  await applyChange(undefined, SECOND_MS);

  expect(getStepper('Work')).toHaveAccessibilityValue({ now: 26 });
});

test('a screen reader swipe steps the value', async () => {
  await renderSheet();

  fireEvent(getStepper('Work'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getStepper('Work')).toHaveAccessibilityValue({ text: '24 min' });
});

test('switching "Until stopped" off restores the cycle count', async () => {
  await renderSheet();
  await pressButton('Increase Cycles');

  await pressControl('switch', 'Until stopped');
  await pressControl('switch', 'Until stopped');

  expect(getStepper('Cycles')).toHaveAccessibilityValue({ now: 5 });
});

test('the sheet opens with the last-used settings', async () => {
  const { preferences } = await renderCall();
  const lastFocusSettings = { workMin: 40, breakMin: 8, cycles: 2 };
  await applyChange(() =>
    preferences.getState().updatePreferences({ lastFocusSettings }),
  );

  await pressButton('Start focus');

  expect(screen.getByText('80 min work · 16 min break')).toBeOnTheScreen();
});

test('Start does not wait for the goal to be written', async () => {
  const { backend } = await renderSheet();
  backend.database.updatePresence.mockReturnValue(new Promise(() => {}));
  await enterText('My goal', 'Ink page 12');

  await pressStart();

  expect(backend.handlers.startFocus).toHaveBeenCalledTimes(1);
});

test('a goal that is too long blocks the start and names the limit', async () => {
  const { backend } = await renderSheet();
  await enterText('My goal', 'あ'.repeat(61));

  await pressStart();

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  expect(backend.handlers.startFocus).not.toHaveBeenCalled();
});

test('a failed start is explained in the open sheet', async () => {
  refuseCallable(await renderSheet(), 'startFocus', 'network');

  await pressStart();

  expect(getSheet().getByText(/Can’t reach Engawa/)).toBeOnTheScreen();
});

test('another person’s session closes the sheet and keeps the typed goal', async () => {
  const { backend } = await renderSheet();
  await enterText('My goal', 'Ink page 12');

  await applyChange(() =>
    backend.updateSpace('room', { focus: buildFocusSession() }),
  );

  expectSheetClosed();
  expect(screen.getByText('Ink page 12')).toBeOnTheScreen();
});

test('a typed goal is still there after closing and reopening', async () => {
  await renderSheet();
  await enterText('My goal', 'Ink page 12');
  await pressButton('Close');
  expectSheetClosed();

  await pressButton('Start focus');

  expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Ink page 12');
});

test('Android back closes the sheet and stays on the call screen', async () => {
  const pressBack = installAndroidBack();
  await renderSheet();

  await pressBack();

  expectSheetClosed();
  expect(getButton('Mute')).toBeOnTheScreen();
});

test('the iOS back swipe closes the sheet and stays on the call screen', async () => {
  await renderSheet();
  const callScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  await applyChange(() =>
    callScreen.props.onNativeDismissCancelled({
      nativeEvent: { dismissCount: 1 },
    }),
  );

  expectSheetClosed();
  expect(getButton('Mute')).toBeOnTheScreen();
});
