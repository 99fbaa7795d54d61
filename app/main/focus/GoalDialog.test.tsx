import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '@/test/fakes/interactions';
import { buildFocusSession, USER } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

const getField = () => screen.getByLabelText('My goal');

async function renderDialog() {
  const app = await renderCall({ space: { focus: buildFocusSession() } });
  await pressButton(/Add a goal/);
  const getOwnRow = () =>
    app.backend.feeds.presence
      .getValue()
      .find(({ userId }) => userId === USER.userId);
  return { ...app, getOwnRow };
}

async function saveGoal(text) {
  await enterText('My goal', text);
  await pressButton('Save');
}

test('Save publishes the trimmed goal', async () => {
  const { getOwnRow } = await renderDialog();

  await saveGoal('\u3000Ink page 12 ');

  expect(getOwnRow().goal).toBe('Ink page 12');
});

test('saving an unchanged goal keeps its tick', async () => {
  const { call, getOwnRow } = await renderDialog();
  await saveGoal('Ink page 12');
  await applyChange(() => call.getState().setGoalDone(true));
  await pressButton(/Ink page 12/);

  await saveGoal('Ink page 12 ');

  expect(getOwnRow().goalDone).toBe(true);
});

test('Cancel discards the typed text', async () => {
  await renderDialog();
  await enterText('My goal', 'Ink page 12');

  await pressButton('Cancel');
  await pressButton(/Add a goal/);

  expect(getField()).toHaveDisplayValue('');
});

test('a goal that the server refuses is kept for another try', async () => {
  const { backend } = await renderDialog();
  backend.database.updatePresence.mockRejectedValueOnce(new Error('denied'));

  await saveGoal('Ink page 12');
  await pressButton(/Add a goal/);

  expect(getField()).toHaveDisplayValue('Ink page 12');
});
