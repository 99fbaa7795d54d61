import {
  getInbox,
  listNotifications,
  moveToBackground,
  readAlertSettings,
} from './support/alerts';
import { createRoom, expect, test as base } from './support/fixtures';
import { getButton, getHeading, openTab } from './support/navigation';

const ALERT_TEXT = "O'Neil entered R&D";

// `owner` has a Room that allows `recipient`.
const test = base.extend({
  recipient: async ({ createUser }, provide) =>
    provide(await createUser('Hana')),
  owner: async ({ recipient, createFriends }, provide) =>
    provide((await createFriends(recipient, ["O'Neil"]))[0]),
  roomId: async ({ owner, recipient }, provide) =>
    provide(await createRoom(owner, 'R&D', [recipient])),
});

async function expectRoomDetail(page) {
  await expect(getHeading(page, 'R&D')).toBeVisible();
  await expect(getButton(page, 'Enter')).toBeVisible();
  await expect(getButton(page, 'Leave')).toBeHidden();
}

test('check 4: Entry alert', async ({ recipient, owner, roomId, openApp }) => {
  const page = await openApp(recipient);
  await page.getByRole('tablist').waitFor();

  await owner.enterSpace(roomId);
  await page.getByText(ALERT_TEXT).click();

  await expectRoomDetail(page);
});

test('check 5: Alert throttle', async ({
  recipient,
  owner,
  roomId,
  createFriends,
  openApp,
}) => {
  const [kai] = await createFriends(recipient, ['Kai']);
  const page = await openApp(recipient);
  await moveToBackground(page);
  await owner.enterSpace(roomId);
  await expect.poll(() => listNotifications(page)).toEqual([ALERT_TEXT]);

  await owner.leaveSpace();
  await owner.enterSpace(roomId);
  // A second alert for the Room would arrive before this one.
  await kai.enterSpace(recipient.freeSpaceId);

  await expect
    .poll(() => listNotifications(page))
    .toEqual([ALERT_TEXT, 'Kai entered your Free space']);
});

test('an alert is in the language that the recipient chose', async ({
  recipient,
  owner,
  roomId,
  openApp,
}) => {
  const page = await openApp(recipient);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect
    .poll(() => readAlertSettings(recipient))
    .toMatchObject({ language: 'ja' });

  await owner.enterSpace(roomId);

  await expect(
    page.getByText("O'Neilさんが「R&D」に入室しました"),
  ).toBeVisible();
});

test('a notification tapped in the background opens Space detail', async ({
  recipient,
  owner,
  roomId,
  openApp,
}) => {
  const page = await openApp(recipient);
  await moveToBackground(page);
  await owner.enterSpace(roomId);
  await expect.poll(() => listNotifications(page)).toEqual([ALERT_TEXT]);

  await page.evaluate(() => window.engawaDevice.tapNotification(0));

  await expectRoomDetail(page);
});

test('a notification that launches the app opens Space detail', async ({
  recipient,
  roomId,
  openApp,
}) => {
  const page = await openApp(recipient, { tappedSpaceId: roomId });

  await expectRoomDetail(page);
});

test('an expired inbox entry is deleted without being shown', async ({
  recipient,
  roomId,
  openApp,
}) => {
  const inbox = getInbox(recipient);
  await inbox.add({
    spaceId: roomId,
    body: ALERT_TEXT,
    expiresAt: new Date(Date.now() - 1),
  });

  const page = await openApp(recipient);

  await expect.poll(async () => (await inbox.get()).size).toBe(0);
  // Not a retrying assertion, which would pass once a toast had timed out.
  expect(await page.getByText(ALERT_TEXT).count()).toBe(0);
});
