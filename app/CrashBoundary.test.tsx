import { screen } from '@testing-library/react-native';
import { pressButton } from '@/test/fakes/interactions';
import { buildSpace } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';

jest.useFakeTimers();

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Makes Home render an object as text, then removes the cause. */
async function causeRenderError({ backend: { feeds } }) {
  const spaces = feeds.spaces.getValue();
  const brokenSpace = buildSpace({ spaceId: 'broken', name: {} });
  await applyChange(() => feeds.spaces.push([...spaces, brokenSpace]));
  await applyChange(() => feeds.spaces.push(spaces));
}

test('a render error shows the crash screen', async () => {
  await causeRenderError(await renderApp());

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('there is no call to leave outside a call', async () => {
  await causeRenderError(await renderApp());

  expect(screen.queryByText('Leave the call')).toBeNull();
});

test('Reload returns to Home with the call still running', async () => {
  const app = await renderCall();
  await causeRenderError(app);

  await pressButton('Reload');

  expect(screen.getByText(/^In call/)).toBeOnTheScreen();
  expect(app.voiceChannel.isJoined()).toBe(true);
});

test('the call can be left from the crash screen', async () => {
  const app = await renderCall();
  await causeRenderError(app);

  await pressButton('Leave the call');

  expect(app.voiceChannel.isJoined()).toBe(false);
});
