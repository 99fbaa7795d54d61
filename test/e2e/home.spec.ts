import { createRoom, expect, test } from './support/fixtures';
import { getButton } from './support/navigation';
import { restartOffline, waitForStoredSpaces } from './support/restart';

test('check 6: Room access', async ({ createUser, createFriends, openApp }) => {
  const aki = await createUser('Aki');
  const [ben, chie] = await createFriends(aki, ['Ben', 'Chie']);
  const spaceId = await createRoom(aki, 'Thesis crew', [ben]);

  const page = await openApp(chie);
  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByText('Aki’s Free space')).toBeVisible();
  await expect(page.getByText('Thesis crew')).toHaveCount(0);

  await page.evaluate(
    (url) => window.engawaDevice.openLink(url),
    `engawa://space/${spaceId}`,
  );
  await expect(page.getByText('No access', { exact: true })).toBeVisible();
});

test.describe('with a friend in a space', () => {
  let hana;
  let page;

  test.beforeEach(async ({ createUser, createFriends, openApp }) => {
    hana = await createUser('Hana');
    const [mio] = await createFriends(hana, ['Mio']);
    await mio.enterSpace(mio.freeSpaceId);
    page = await openApp(hana);
    await expect(getButton(page, 'Enter')).toBeEnabled();
  });

  test('check 11: Offline', async () => {
    await page.context().setOffline(true);

    await expect(page.getByText('You’re offline')).toBeVisible();
    await expect(getButton(page, 'Enter')).toBeDisabled();
  });

  test('check 11: Offline, from a cold start', async () => {
    await waitForStoredSpaces(page, hana);

    await restartOffline(page);

    await expect(page.getByText('You’re offline')).toBeVisible();
    await expect(page.getByText('Mio’s Free space')).toBeVisible();
    await expect(page.getByText(/^As of \d/)).toBeVisible();
    await expect(getButton(page, 'Enter')).toBeDisabled();
  });

  test('Home is live again when the network returns after a cold start', async () => {
    await waitForStoredSpaces(page, hana);
    await restartOffline(page);
    await expect(page.getByText(/^As of \d/)).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByText(/^As of \d/)).toBeHidden();
    await expect(getButton(page, 'Enter')).toBeEnabled();
  });
});
