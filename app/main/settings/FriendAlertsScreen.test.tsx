import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  pressControl,
} from '@/test/fakes/interactions';
import { buildContact } from '@/test/fakes/models';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

async function renderFriendAlerts(settings = {}) {
  const { backend } = await renderApp({
    contacts: [buildContact('Mio'), buildContact('Ren')],
  });
  await applyChange(() => backend.database.updateAlertSettings(settings));
  await openTab('Settings');
  await pressButton(/Per friend/);
  return { getSettings: backend.feeds.alertSettings.getValue };
}

test('muting a friend changes the summary in Settings', async () => {
  await renderFriendAlerts();

  await pressControl('switch', 'Ren');
  await pressButton('Back');

  expect(getButton(/1 of 2 on/)).toBeOnTheScreen();
});

test('search filters the friends', async () => {
  await renderFriendAlerts();

  await enterText('Search friends', 'ＲＥ');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Ren');
});

test('Unmute clears only the people who are not friends', async () => {
  const { getSettings } = await renderFriendAlerts({
    mutedFriendIds: ['guest-1', 'mio', 'guest-2'],
  });
  expect(screen.getByText('2 other people muted')).toBeOnTheScreen();

  await pressButton('Unmute');

  expect(getSettings().mutedFriendIds).toEqual(['mio']);
});

test('while alerts are off, a banner turns them on', async () => {
  const { getSettings } = await renderFriendAlerts({ enabled: false });

  await pressButton('Turn on alerts');

  expect(getSettings().enabled).toBe(true);
});
