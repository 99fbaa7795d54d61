import { screen } from '@testing-library/react-native';
import { enterText, getButton, pressButton } from '@/test/fakes/interactions';
import {
  buildOwnFreeSpace,
  buildPerson,
  buildSpace,
} from '@/test/fakes/models';
import { renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

const SEARCH_LABEL = 'Search spaces and friends';

beforeEach(async () => {
  await renderApp({
    spaces: [
      buildOwnFreeSpace(),
      buildSpace({ name: 'ピアノ練習', owner: buildPerson('Emi') }),
      buildSpace({ spaceId: 'kai', type: 'free', owner: buildPerson('Kai') }),
    ],
  });
  await pressButton('See all');
});

test.each(['ぴあの', 'ＥＭＩ'])(
  'the query %s finds Emi’s Room',
  async (query) => {
    await enterText(SEARCH_LABEL, query);

    expect(getButton(/ピアノ練習/)).toBeOnTheScreen();
    expect(screen.queryByText('Kai’s Free space')).toBeNull();
  },
);

test('a query without a match says so', async () => {
  await enterText(SEARCH_LABEL, 'Zed');

  expect(screen.getByText('No matching spaces')).toBeOnTheScreen();
});

test('pressing a row opens that space', async () => {
  await pressButton(/Kai’s Free space/);

  expect(
    screen.getByRole('heading', { name: 'Kai’s Free space' }),
  ).toBeOnTheScreen();
});
