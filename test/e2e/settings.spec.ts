import {
  countDeviceTokens,
  getInbox,
  listNotifications,
  moveToBackground,
  readAlertSettings,
} from './support/alerts';
import { createRoom, expect, getAdmin, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  openTab,
  pressAndConfirm,
} from './support/navigation';
import { signInByEmail } from './support/signIn';

async function signOut(page) {
  await openTab(page, 'Settings');
  await pressAndConfirm(page, 'Sign out');
  await expect(getButton(page, 'Continue')).toBeVisible();
}

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('the language switches live and survives a restart', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('Hana'));
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: '日本語' }).click();

  await expect(getHeading(page, '言語')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
});

test('quiet hours set while offline are saved on reconnection', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await openApp(hana);
  await openTab(page, 'Settings');
  const quietHoursSwitch = page.getByRole('switch', { name: 'Quiet hours' });
  await quietHoursSwitch.waitFor();
  await page.context().setOffline(true);

  await quietHoursSwitch.click();
  await page.getByLabel('Quiet hours end').fill('06:30');
  await page.context().setOffline(false);

  await expect
    .poll(() => readAlertSettings(hana))
    .toMatchObject({ quietStart: '23:00', quietEnd: '06:30' });
});

test('sign-out deletes the device token and the stored data', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  await createRoom(hana, 'Thesis crew');
  const page = await openApp(hana);
  await expect.poll(() => countDeviceTokens(hana)).toBe(1);
  await expect.poll(() => readLocalStorage(page)).toContain('Thesis crew');

  await signOut(page);

  expect(await countDeviceTokens(hana)).toBe(0);
  await expect.poll(() => readLocalStorage(page)).not.toContain(hana.userId);
});

test('the next user of a phone gets only their own alerts and spaces', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const [hana, taro] = [await createUser('Hana'), await createUser('Taro')];
  const [mio] = await createFriends(hana, ['Mio']);
  const [ren] = await createFriends(taro, ['Ren']);
  const roomId = await createRoom(hana, 'Thesis crew', [mio]);
  const page = await openApp(hana);
  await expect(page.getByText('Thesis crew')).toBeVisible();

  await signOut(page);
  await signInByEmail(page, taro.email);
  await moveToBackground(page);
  await mio.enterSpace(roomId);
  await expect.poll(async () => (await getInbox(hana).get()).size).toBe(1);
  await ren.enterSpace(taro.freeSpaceId);

  await expect
    .poll(() => listNotifications(page))
    .toEqual(['Ren entered your Free space']);
  await expect(page.getByText('Thesis crew')).toBeHidden();
});

test('a deleted account is signed out and leaves its friends’ lists', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [kai] = await createFriends(hana, ['Kai']);
  const [hanaPage, kaiPage] = [await openApp(hana), await openApp(kai)];
  await openTab(kaiPage, 'Friends');
  await expect(getButton(kaiPage, 'Options for Hana')).toBeVisible();

  await openTab(hanaPage, 'Settings');
  await pressAndConfirm(hanaPage, 'Delete account');

  await expect(getButton(hanaPage, 'Continue')).toBeVisible();
  await expect(getHeading(kaiPage, 'No friends yet')).toBeVisible();
  await expect(getAdmin().auth.getUser(hana.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
