import { Timestamp } from 'firebase-admin/firestore';
import { RECONNECT_TIMEOUT_MS } from '@/domain/limits';
import { SECOND_MS } from '@/domain/time';
import { createRoom, expect, getAdmin, test } from './support/fixtures';
import { getButton, getHeading } from './support/navigation';
import { enterCall, openSpace } from './support/space';

function getPresenceRef(spaceId, { userId }) {
  return getAdmin().firestore.doc(`spaces/${spaceId}/presence/${userId}`);
}

function pollPresence(spaceId, user) {
  return expect.poll(async () =>
    (await getPresenceRef(spaceId, user).get()).data(),
  );
}

const getAlert = (page, hasText) => page.getByRole('alert').filter({ hasText });

test('check 3: drop-in call, on the fake voice channel', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [kai] = await createFriends(hana, ['Kai']);
  const hanaPage = await enterCall(openApp, hana, hana.freeSpaceId);
  await expect(getHeading(hanaPage, 'Waiting for friends')).toBeVisible();

  const kaiPage = await openApp(kai);
  await getButton(kaiPage, 'Enter').click();

  await expect(hanaPage.getByText('Free space · 2/20').last()).toBeVisible();
  await expect(kaiPage.getByText('Free space · 2/20').last()).toBeVisible();
  // `waitFor` observes every change; an assertion's polling could miss a turn.
  await getButton(hanaPage, 'Kai, Speaking').waitFor();
  await getButton(kaiPage, 'Hana, Speaking').waitFor();
});

test('check 7: room cap', async ({ createUser, createFriends, openApp }) => {
  const mio = await createUser('Mio');
  const names = ['Hana', 'Ren', 'Sora', 'Kai', 'Emi', 'Nao'];
  const [hana, ...guests] = await createFriends(mio, names);
  const spaceId = await createRoom(mio, 'Manga club', [hana, ...guests]);
  for (const user of [mio, ...guests]) await user.enterSpace(spaceId);
  const page = await openSpace(openApp, hana, spaceId);

  await getButton(page, 'Enter').click();

  await expect(getAlert(page, 'Room is full (6/6)')).toBeVisible();
  await expect(getButton(page, 'Leave')).toBeHidden();
  await pollPresence(spaceId, hana).toBeUndefined();
});

test('check 10: microphone refused', async ({ createUser, openApp }) => {
  const hana = await createUser('Hana');

  const page = await enterCall(openApp, hana, hana.freeSpaceId, {
    microphone: 'denied',
  });

  await expect(getAlert(page, 'Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Listen only')).toBeDisabled();
  await pollPresence(hana.freeSpaceId, hana).toMatchObject({ muted: true });
  await getButton(page, 'Open Settings').click();
  expect(
    await page.evaluate(() => window.engawaDevice.openedSettingsCount),
  ).toBe(1);
});

test('check 12: room deletion', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const mio = await createUser('Mio');
  const [hana] = await createFriends(mio, ['Hana']);
  const spaceId = await createRoom(mio, 'Manga club', [hana]);
  const mioPage = await enterCall(openApp, mio, spaceId);
  const hanaPage = await enterCall(openApp, hana, spaceId);

  await getButton(mioPage, 'Edit').click();
  await getButton(mioPage, 'Delete Room').click();
  await mioPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getHeading(hanaPage, 'This room was deleted')).toBeVisible();
  await expect(getButton(hanaPage, 'Leave')).toBeHidden();
  await pollPresence(spaceId, hana).toBeUndefined();
});

test('a muted user is still muted after reconnecting', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await enterCall(openApp, hana, hana.freeSpaceId);
  await getButton(page, 'Mute').click();

  await page.context().setOffline(true);
  await expect(getAlert(page, 'Reconnecting…')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getAlert(page, 'Reconnecting…')).toBeHidden();
  await expect(getButton(page, 'Unmute')).toBeVisible();
  await pollPresence(hana.freeSpaceId, hana).toMatchObject({ muted: true });
});

test('the call ends after 30 s offline, and can be entered again', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await enterCall(openApp, hana, hana.freeSpaceId);
  await page.clock.install();
  await page.context().setOffline(true);
  await expect(getAlert(page, 'Reconnecting…')).toBeVisible();

  await page.clock.fastForward(RECONNECT_TIMEOUT_MS);

  await expect(getAlert(page, 'Connection lost')).toBeVisible();
  await page.context().setOffline(false);
  await pollPresence(hana.freeSpaceId, hana).toBeUndefined();
  await getButton(page, 'Enter again').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
});

test('a user whose presence expired in the background is told on resume', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await enterCall(openApp, hana, hana.freeSpaceId);
  const lastHeartbeat = page.waitForResponse(/\/heartbeat$/);
  await page.evaluate(() => window.engawaDevice.setForeground(false));
  await lastHeartbeat;
  await getPresenceRef(hana.freeSpaceId, hana).update({
    lastSeenAt: Timestamp.fromMillis(Date.now() - 90 * SECOND_MS),
  });

  await page.evaluate(() => window.engawaDevice.setForeground(true));

  await expect(getAlert(page, 'You left while you were away')).toBeVisible();
  await expect(getButton(page, 'Enter again')).toBeEnabled();
});

test('entering on a second device ends the call on the first', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const firstPage = await enterCall(openApp, hana, hana.freeSpaceId);

  const secondPage = await enterCall(openApp, hana, hana.freeSpaceId);

  await expect(
    getAlert(firstPage, 'You entered on another device'),
  ).toBeVisible();
  await expect(getButton(secondPage, 'Leave')).toBeVisible();
  await pollPresence(hana.freeSpaceId, hana).toBeDefined();
});

test('a restart releases the entry that the app left behind', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await enterCall(openApp, hana, hana.freeSpaceId);

  await page.reload();

  await expect(getHeading(page, 'Nobody’s here yet')).toBeVisible();
  await pollPresence(hana.freeSpaceId, hana).toBeUndefined();
});

test('an unfriended guest loses the call and the space', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const mio = await createUser('Mio');
  const [hana] = await createFriends(mio, ['Hana']);
  const page = await enterCall(openApp, hana, mio.freeSpaceId);

  await mio.call('removeFriend', { userId: hana.userId });

  await expect(getHeading(page, 'No access')).toBeVisible();
  await expect(page.getByText('so your call ended')).toBeVisible();
});

test.describe('blocking during a call', () => {
  async function blockKai(page) {
    await page.getByRole('button', { name: /^Kai,/ }).click();
    await getButton(page, 'Block').click();
    await expect(getHeading(page, 'Block Kai?')).toBeVisible();
    await getButton(page, 'Block').click();
  }

  test('the owner stays and the blocked guest is removed', async ({
    createUser,
    createFriends,
    openApp,
  }) => {
    const hana = await createUser('Hana');
    const [kai] = await createFriends(hana, ['Kai']);
    await kai.enterSpace(hana.freeSpaceId);
    const page = await enterCall(openApp, hana, hana.freeSpaceId);

    await blockKai(page);

    await expect(getHeading(page, 'Waiting for friends')).toBeVisible();
    await pollPresence(hana.freeSpaceId, kai).toBeUndefined();
  });

  test('a guest who blocks a non-friend leaves and cannot return', async ({
    createUser,
    createFriends,
    openApp,
  }) => {
    const mio = await createUser('Mio');
    const [hana, kai] = await createFriends(mio, ['Hana', 'Kai']);
    await kai.enterSpace(mio.freeSpaceId);
    const page = await enterCall(openApp, hana, mio.freeSpaceId);
    const blockResponse = page.waitForResponse(/\/blockUser$/);

    await blockKai(page);
    await blockResponse;
    await getButton(page, 'Enter').click();

    await expect(getAlert(page, 'You can’t enter this space')).toBeVisible();
    await pollPresence(mio.freeSpaceId, kai).toBeDefined();
  });
});
