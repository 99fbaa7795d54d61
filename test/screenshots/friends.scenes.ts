import { getPorts } from '@/dev/ports';
import { updateAlertSettings } from '@/test/e2e/support/alerts';
import { getButton, openTab } from '@/test/e2e/support/navigation';
import { createRoom, expect, scene } from './support/fixtures';

const LONGEST_NAME = 'Wolfeschlegelsteinha';
const LONGEST_JAPANESE_NAME = '寿限無寿限無五劫の擦り切れ海砂利水魚の水';

scene(
  'friends list',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const names = ['Mio', 'Ren', 'Yui', 'Emi', 'Kai'];
    const [mio, ren, yui] = await createFriends(hana, names);
    const theo = await createUser('Theo');
    await theo.call('requestFriend', { friendCode: hana.friendCode });
    await updateAlertSettings(hana, { enabled: false });
    const roomId = await createRoom(hana, 'Manga club', [mio, ren]);
    await mio.enterSpace(roomId);
    await ren.enterSpace(roomId);
    await yui.enterSpace(yui.freeSpaceId);
    const page = await openApp(hana);
    await openTab(page, t('common.tabs.friends'));
    await expect(page.getByText(t('friends.status.notInSpace'))).toHaveCount(2);
    await capture(page, 'friends-list');

    await getButton(page, t('friends.menu.open', { name: 'Mio' })).click();
    await capture(page, 'friends-menu');
    await getButton(page, t('friends.block.label')).click();
    await capture(page, 'friends-block');
    await getButton(page, t('common.cancel')).click();

    await getButton(page, t('friends.search.label')).click();
    await page.getByRole('searchbox').fill('mi');
    await capture(page, 'friends-search');
    await page.getByRole('searchbox').fill('Zed');
    await capture(page, 'friends-search-empty');
    await getButton(page, t('common.cancel')).click();

    await page.context().setOffline(true);
    await expect(page.getByText(t('friends.offlineMessage'))).toBeVisible();
    await capture(page, 'friends-offline');
  },
);

scene('friends empty', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp(await createUser('Hana'), {
    link: 'engawa://friend/ZZZZ2222',
  });
  await expect(page.getByText(t('friends.empty.title'))).toBeVisible();
  await capture(page, 'friends-empty-link');

  await getButton(page, t('friends.add.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'friends-code-error');
});

scene(
  'friends longest names',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const [friend] = await createFriends(hana, [LONGEST_JAPANESE_NAME]);
    const requester = await createUser(LONGEST_NAME);
    const addressee = await createUser('👩‍🎨'.repeat(20));
    await requester.call('requestFriend', { friendCode: hana.friendCode });
    await hana.call('requestFriend', { friendCode: addressee.friendCode });
    await updateAlertSettings(hana, { mutedFriendIds: [friend.userId] });
    await friend.enterSpace(friend.freeSpaceId);
    const page = await openApp(hana);
    await openTab(page, t('common.tabs.friends'));

    await capture(page, 'friends-longest', {
      scrollTo: page.getByLabel(t('friends.status.alertsMuted')),
    });
    await page.getByRole('button', { name: t('friends.decline') }).click();
    await capture(page, 'friends-decline');
  },
);

scene(
  'friends and settings loading',
  async ({ createUser, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const page = await openApp(hana);
    await page.getByRole('tablist').waitFor();
    // Restarts with the stored profile, no stored contacts and an unresponsive Firestore.
    await page.route(`**/*:${getPorts().firestore}/**`, () => {});
    await page.addInitScript(
      (key) => localStorage.removeItem(key),
      `engawa/users/${hana.userId}/contacts`,
    );
    await page.reload();

    for (const state of ['loading', 'unavailable']) {
      await page.context().setOffline(state === 'unavailable');
      for (const tab of ['friends', 'settings']) {
        await openTab(page, t(`common.tabs.${tab}`));
        await capture(page, `${tab}-${state}`);
      }
    }
  },
);
