import { buildContact } from '@/test/fakes/models';
import { advanceTime, startStores } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';

installFakeTimers();

test('a language change reaches the alert settings', async () => {
  const { alerts, preferences } = await startStores();
  preferences.getState().updatePreferences({ languageChoice: 'ja' });
  expect(alerts.getState().settings.language).toBe('ja');
});

test('a language set by another device is not overwritten', async () => {
  const { alerts, backend } = await startStores();
  backend.feeds.alertSettings.push({
    ...alerts.getState().settings,
    language: 'ja',
  });
  expect(backend.database.updateAlertSettings).not.toHaveBeenCalled();
});

test('permission is requested with the first friend, not before', async () => {
  const { alerts, backend } = await startStores({
    device: { notifications: 'undetermined' },
  });
  expect(alerts.getState().permission).toBe('undetermined');

  backend.feeds.contacts.push([buildContact('Mio')]);
  await advanceTime();

  expect(alerts.getState().permission).toBe('granted');
});
