import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import {
  enterText,
  getButton,
  openTab,
  pressAndConfirm,
  pressButton,
  pressControl,
} from '@/test/fakes/interactions';
import { applyChange, renderApp } from '@/test/fakes/renderApp';

jest.useFakeTimers();

const ALERTS_SWITCH = 'When a friend enters';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return { ...app, getSettings: app.backend.feeds.alertSettings.getValue };
}

describe('alerts', () => {
  test('the switch turns alerts off', async () => {
    const { getSettings } = await renderSettings();

    await pressControl('switch', ALERTS_SWITCH);

    expect(getSettings().enabled).toBe(false);
  });

  test('a pending write does not block the next change', async () => {
    const { database } = (await renderSettings()).backend;
    database.updateAlertSettings.mockReturnValue(new Promise(() => {}));

    await pressControl('switch', ALERTS_SWITCH);
    await pressControl('switch', ALERTS_SWITCH);

    expect(database.updateAlertSettings).toHaveBeenCalledTimes(2);
  });

  test('a rejected write is shown', async () => {
    const { database } = (await renderSettings()).backend;
    database.updateAlertSettings.mockRejectedValue(new Error('Denied'));

    await pressControl('switch', ALERTS_SWITCH);

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('offline before the settings load, a banner replaces them', async () => {
    await renderSettings({
      alertSettings: undefined,
      device: { isOnline: false },
    });

    expect(screen.getByText(/Reconnect to change/)).toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  async function renderQuietHours() {
    const app = await renderSettings();
    await pressControl('switch', 'Quiet hours');
    return app;
  }

  test('equal times are refused with a message', async () => {
    const { getSettings } = await renderQuietHours();

    await enterText('Quiet hours end', '23:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose different/);
    expect(getSettings().quietEnd).toBe('07:00');
  });

  test('start and end can be swapped by way of equal times', async () => {
    const { getSettings } = await renderQuietHours();

    await enterText('Quiet hours start', '07:00');
    await enterText('Quiet hours end', '23:00');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getSettings()).toMatchObject({
      quietStart: '07:00',
      quietEnd: '23:00',
    });
  });

  test('switching off and on restores the chosen times', async () => {
    const { getSettings } = await renderQuietHours();
    await enterText('Quiet hours end', '09:15');
    await pressControl('switch', 'Quiet hours');
    expect(getSettings().quietEnd).toBeNull();

    await pressControl('switch', 'Quiet hours');

    expect(getSettings().quietEnd).toBe('09:15');
  });
});

describe('notification permission', () => {
  test('when denied, a banner opens the system settings', async () => {
    const { device } = await renderSettings({
      device: { notifications: 'denied' },
    });

    await pressButton('Open Settings');

    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  test('when undetermined, a banner asks and then disappears', async () => {
    await renderSettings({ device: { notifications: 'undetermined' } });

    await pressButton('Allow notifications');

    expect(screen.queryByText(/^Notifications are/)).toBeNull();
  });
});

describe('account', () => {
  test('a confirmed Sign out shows Welcome', async () => {
    await renderSettings();

    await pressAndConfirm('Sign out');

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  test('signing out during a call warns about leaving it', async () => {
    const { call } = await renderSettings();
    await applyChange(() => call.getState().enter('hana-free'));

    await pressButton('Sign out');

    expect(screen.getByText('You’ll leave your call.')).toBeOnTheScreen();
  });

  test('Cancel keeps the account', async () => {
    const { backend } = await renderSettings();

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(backend.handlers.deleteAccount).not.toHaveBeenCalled();
  });

  test('a pending deletion cannot be cancelled', async () => {
    const { backend } = await renderSettings();
    backend.handlers.deleteAccount.mockReturnValue(new Promise(() => {}));

    await pressAndConfirm('Delete account');

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('a failed deletion is shown and can be retried', async () => {
    const { backend } = await renderSettings();
    backend.handlers.deleteAccount.mockRejectedValueOnce(
      new AppError({ reason: 'network' }),
    );
    await pressAndConfirm('Delete account');
    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Engawa/);

    await pressButton('Try again');

    expect(getButton('Continue')).toBeOnTheScreen();
  });
});
