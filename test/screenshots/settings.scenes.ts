import { updateAlertSettings } from '@/test/e2e/support/alerts';
import { openTab } from '@/test/e2e/support/navigation';
import { expect, scene } from './support/fixtures';

scene(
  'settings',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const names = ['Mio', 'Ren', 'Wolfeschlegelsteinha', 'Dai'];
    const [, ren, , dai] = await createFriends(hana, names);
    await hana.call('blockUser', { userId: dai.userId });
    await updateAlertSettings(hana, {
      quietStart: '23:00',
      quietEnd: '07:00',
      mutedFriendIds: [ren.userId, 'guest'],
    });
    const page = await openApp(hana, { notifications: 'granted' });
    const press = (key) => page.getByRole('button', { name: t(key) }).click();
    await openTab(page, t('common.tabs.settings'));
    const endPicker = page.getByLabel(t('settings.quietHours.quietEnd.name'));
    await expect(endPicker).toBeVisible();
    await capture(page, 'settings');

    await endPicker.fill('23:00');
    await capture(page, 'settings-quiet-hours-equal', {
      scrollTo: page.getByRole('alert'),
    });

    for (const [key, name] of [
      ['settings.perFriend.title', 'settings-per-friend'],
      ['settings.language.title', 'settings-language'],
      ['friends.blocked.title', 'settings-blocked'],
    ]) {
      await press(key);
      await expect(page.getByRole('heading', { name: t(key) })).toBeVisible();
      await capture(page, name);
      await press('common.back');
    }

    await press('settings.deleteAccount.label');
    await page.context().setOffline(true);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('settings.deleteAccount.label') })
      .click();
    await expect(page.getByText(t('errors.reason.network'))).toBeVisible();
    await capture(page, 'settings-delete-failed');
  },
);

scene('settings empty', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser('寿限無寿限無五劫の擦り切れ海砂利水魚の水');
  await updateAlertSettings(user, { enabled: false });
  const page = await openApp(user, { notifications: 'denied' });
  const press = (key) => page.getByRole('button', { name: t(key) }).click();
  await openTab(page, t('common.tabs.settings'));
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'settings-notifications-denied');

  await press('settings.perFriend.title');
  await capture(page, 'settings-per-friend-empty');
  await press('common.back');

  await press('friends.blocked.title');
  await capture(page, 'settings-blocked-empty');
  await press('common.back');

  await press('settings.signOut.label');
  await capture(page, 'settings-sign-out');
});
