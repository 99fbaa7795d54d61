import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getButton, pressButton } from '@/test/fakes/interactions';
import {
  buildFocusSession,
  buildOccupant,
  buildOwnFreeSpace,
  buildSpace,
  USER,
} from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';
import * as spaceText from './spaceText';

jest.useFakeTimers();

const occupants = ['Mio', 'Ren', 'Sora'].map(buildOccupant);

function renderHome(...spaces) {
  return renderApp({ spaces: [buildOwnFreeSpace(), ...spaces] });
}

function buildSpaces(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildSpace({ spaceId: `${overrides.name}-${index}`, ...overrides }),
  );
}

/** Returns a function that lists the ID of each space rendered since this call. */
function recordRenderedSpaces() {
  const spy = jest.spyOn(spaceText, 'formatOccupancy').mockClear();
  return () => spy.mock.calls.map(([space]) => space.spaceId);
}

test('an occupied space shows its type, occupancy, people and focus', async () => {
  const focus = buildFocusSession({ elapsedMs: 7 * MINUTE_MS });

  await renderHome(buildSpace({ occupants, focus }));

  expect(getButton(/Manga club/)).toHaveTextContent(
    /Room · 3\/6.*Focus · 18 min left.*Mio, Ren, Sora/,
  );
});

test('an own occupied space shows its focus once', async () => {
  const focus = buildFocusSession();

  await renderHome(buildSpace({ owner: USER, occupants, focus }));

  expect(screen.getAllByText(/25 min left/)).toHaveLength(1);
});

test('Enter enters the space and opens it', async () => {
  await renderHome(buildSpace({ occupants }));

  await pressButton('Enter');

  expect(getButton('Leave')).toBeOnTheScreen();
});

test('pressing a card opens the space without entering', async () => {
  const { backend } = await renderHome(buildSpace({ occupants }));

  await pressButton(/Manga club/);

  expect(screen.getByRole('heading', { name: 'Manga club' })).toBeOnTheScreen();
  expect(backend.handlers.enterSpace).not.toHaveBeenCalled();
});

test('the current space offers Return, also offline', async () => {
  const { call, device } = await renderHome(buildSpace({ occupants }));
  await applyChange(() => call.getState().enter('room'));

  await applyChange(() => device.isOnline.setValue(false));

  expect(getButton('Return')).toBeEnabled();
});

test('without friends, Add a friend opens the Friends tab', async () => {
  await renderHome();

  await pressButton('Add a friend');

  expect(screen.getByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test('with only empty spaces, Home says that it is quiet', async () => {
  await renderHome(buildSpace());

  expect(screen.getByText('It’s quiet right now')).toBeOnTheScreen();
});

test('a skeleton shows until the spaces load', async () => {
  await renderApp({ spaces: undefined });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offline without stored spaces, a message replaces the skeleton', async () => {
  await renderApp({ spaces: undefined, device: { isOnline: false } });

  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});

test('offline, Enter and New Room are disabled', async () => {
  const { device } = await renderHome(buildSpace({ occupants }));

  await applyChange(() => device.isOnline.setValue(false));

  expect(getButton('Enter')).toBeDisabled();
  expect(getButton('New Room')).toBeDisabled();
});

test('spaces from an earlier day are labelled with their date', async () => {
  const { device, spaces } = await renderHome();

  await applyChange(() => {
    device.isOnline.setValue(false);
    spaces.setState({ updatedAtMs: Date.now() - 2 * DAY_MS });
  });

  expect(screen.getByText(/^As of \w{3} \d+, \d+:\d\d/)).toBeOnTheScreen();
});

test('a listener error shows Reconnecting… above the last spaces', async () => {
  const { backend } = await renderHome(buildSpace({ occupants }));

  await applyChange(() => backend.feeds.spaces.fail());

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(getButton(/Manga club/)).toBeOnTheScreen();
});

test('a change to one space renders no other space', async () => {
  const { backend } = await renderHome(
    ...buildSpaces(2, { name: 'busy', occupants }),
    ...buildSpaces(2, { name: 'empty' }),
  );
  const listRenderedIds = recordRenderedSpaces();

  await applyChange(() => backend.updateSpace('busy-0', { name: 'Renamed' }));

  expect(listRenderedIds()).toEqual(['busy-0']);
});

test('500 friends and 100 Rooms render about one screenful', async () => {
  const listRenderedIds = recordRenderedSpaces();

  await renderHome(
    ...buildSpaces(500, { name: 'friend', type: 'free' }),
    ...buildSpaces(100, { name: 'own', owner: USER }),
  );

  expect(listRenderedIds().length).toBeLessThanOrEqual(20);
});
