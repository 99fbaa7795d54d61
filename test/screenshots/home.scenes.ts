import { getPorts } from '@/dev/ports';
import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { formatLink } from '@/domain/links';
import { MINUTE_MS } from '@/domain/time';
import { updateAlertSettings } from '@/test/e2e/support/alerts';
import { getButton } from '@/test/e2e/support/navigation';
import { removeStoredSpaces } from '@/test/e2e/support/restart';
import { backdateFocus, createRoom, expect, scene } from './support/fixtures';

async function fillSpace(spaceId, users, focusElapsedMs?) {
  for (const user of users) await user.enterSpace(spaceId);
  if (focusElapsedMs === undefined) return;
  await users[0].call('startFocus', { ...DEFAULT_FOCUS_SETTINGS, spaceId });
  await backdateFocus(spaceId, focusElapsedMs);
}

scene('home', async ({ createUser, createFriends, openApp, capture, t }) => {
  const hana = await createUser('Hana');
  const [mio, yui, kai, emi] = await createFriends(hana, [
    'Mio',
    'Yui',
    'Kai',
    'Emi',
  ]);
  const members = await createFriends(mio, ['Ren', 'Sora']);
  const guests = await createFriends(yui, ['Jun', 'Leo', 'Nao', 'Aki']);
  const clubId = await createRoom(mio, 'Manga club', [hana, ...members]);
  await createRoom(emi, 'Piano hour', [hana]);
  await createRoom(hana, 'Thesis crew', [mio, yui, kai]);
  await createRoom(hana, 'Night owls', [emi]);
  await updateAlertSettings(hana, { enabled: false });
  await fillSpace(clubId, [mio, ...members], 7 * MINUTE_MS);
  await fillSpace(yui.freeSpaceId, [yui, ...guests]);
  const page = await openApp(hana);
  await expect(page.getByText('Manga club')).toBeVisible();
  await capture(page, 'home');

  await page.context().setOffline(true);
  await capture(page, 'home-offline');
  await page.context().setOffline(false);

  await getButton(page, t('home.seeAll')).click();
  await capture(page, 'friend-spaces');
  await page.getByRole('searchbox').fill('Zed');
  await capture(page, 'friend-spaces-no-match');
});

scene(
  'home longest names',
  async ({ createUser, createFriends, openApp, capture }) => {
    const hana = await createUser('Hana');
    const [first, second, third] = await createFriends(hana, [
      'Wolfeschlegelsteinha',
      '寿限無寿限無五劫の擦り切れ海砂利水魚の水',
      'Mio',
    ]);
    const roomName =
      '締め切り前の原稿をみんなで黙々と仕上げるための深夜の作業部屋';
    const roomId = await createRoom(hana, roomName, [third]);
    await updateAlertSettings(hana, { enabled: false });
    await fillSpace(first.freeSpaceId, [first], 27 * MINUTE_MS);
    await fillSpace(roomId, [third], MINUTE_MS);
    await createRoom(second, 'W'.repeat(30), [hana]);
    const page = await openApp(hana);
    await expect(page.getByText(roomName)).toBeVisible();
    await capture(page, 'home-longest');
  },
);

scene(
  'home empty states',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const page = await openApp(hana);
    await getButton(page, t('home.noFriends.action')).waitFor();
    await capture(page, 'home-no-friends');

    await removeStoredSpaces(page, hana);
    const firestoreUrl = new RegExp(`:${getPorts().firestore}/`);
    await page.route(firestoreUrl, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(t('home.sections.own'))).toBeVisible();
    await capture(page, 'home-loading');

    const link = formatLink({ kind: 'space', spaceId: hana.freeSpaceId });
    await page.evaluate((url) => window.engawaDevice.openLink(url), link);
    await expect(getButton(page, t('common.back'))).toBeVisible();
    await capture(page, 'space-loading');
    await page.context().setOffline(true);
    await capture(page, 'space-offline-no-cache');
    await getButton(page, t('common.back')).click();
    await capture(page, 'home-offline-no-cache');

    await createFriends(hana, ['Mio']);
    await page.unrouteAll();
    await page.context().setOffline(false);
    await expect(page.getByText(t('home.nobodyWorking.title'))).toBeVisible();
    await capture(page, 'home-nobody-working');
  },
);

scene(
  'room editor',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const page = await openApp(hana);
    await getButton(page, t('home.newRoom')).click();
    await getButton(page, t('common.save')).click();
    await capture(page, 'room-no-friends');
    await getButton(page, t('common.cancel')).click();

    const names = ['Aki', 'Emi', 'Kai', 'Nao', 'Taro', 'Jun', 'Mio'];
    const friends = await createFriends(hana, names);
    await createRoom(hana, 'Thesis crew', friends.slice(0, 5));
    await page.getByRole('button', { name: 'Thesis crew' }).click();
    await getButton(page, t('space.edit')).click();
    await capture(page, 'room-edit');

    await getButton(page, t('room.delete.action')).click();
    await capture(page, 'room-delete');
    await getButton(page.getByRole('dialog'), t('common.cancel')).click();

    await page.getByRole('checkbox', { name: 'Jun' }).click();
    await page.getByRole('searchbox').fill('Zed');
    await capture(page, 'room-no-match');
    await getButton(page, t('common.cancel')).click();
    await capture(page, 'room-discard');
  },
);
