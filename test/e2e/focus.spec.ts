import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import {
  backdateFocus,
  createRoom,
  expect,
  getAdmin,
  test as base,
} from './support/fixtures';
import { addFocusRecord } from './support/focus';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getSheetStart = (page) =>
  getButton(page.getByRole('dialog'), 'Start focus');

const test = base.extend({
  /** Hana's Room, which allows Kai. Nobody has entered it. */
  room: async ({ createUser, createFriends, openApp }, provide) => {
    const hana = await createUser('Hana');
    const [kai] = await createFriends(hana, ['Kai']);
    const spaceId = await createRoom(hana, 'Thesis crew', [kai]);

    async function enterInApp(user, options) {
      const link = `engawa://space/${spaceId}`;
      const page = await openApp(user, { link, ...options });
      await getButton(page, 'Enter').last().click();
      await expect(getButton(page, 'Leave')).toBeVisible();
      return page;
    }

    async function startAsKai() {
      await kai.enterSpace(spaceId);
      return kai.call('startFocus', { ...DEFAULT_FOCUS_SETTINGS, spaceId });
    }

    await provide({ hana, kai, spaceId, enterInApp, startAsKai });
  },
});

async function readSecondsLeft(page) {
  const text = await page.getByRole('timer').textContent();
  const [minutes, seconds] = text.split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Polls, because a tick can fall between the two readings. */
async function expectSameTime(pages) {
  await expect
    .poll(async () => {
      const [first, second] = await Promise.all(pages.map(readSecondsLeft));
      return first - second;
    })
    .toBe(0);
}

function pollDevice(page, property) {
  return expect.poll(() =>
    page.evaluate((name) => window.engawaDevice[name], property),
  );
}

test('check 8: Shared focus timer', async ({ room }) => {
  const pages = await Promise.all([
    room.enterInApp(room.hana),
    room.enterInApp(room.kai),
  ]);

  await getButton(pages[0], 'Start focus').click();
  await pages[0].getByRole('radio', { name: /Classic/ }).click();
  await getSheetStart(pages[0]).click();

  for (const page of pages) {
    await expect(page.getByRole('timer')).toHaveText(/^24:/);
    await expect(getButton(page, 'Unmute')).toBeVisible();
    await expect(page.getByText('Everyone is muted')).toBeVisible();
  }
  await expectSameTime(pages);
});

test('check 9: Late joiner', async ({ room, openApp }) => {
  await room.startAsKai();
  const link = `engawa://space/${room.spaceId}`;
  const page = await openApp(room.hana, { link });
  await expect(page.getByRole('timer')).toBeVisible();
  await backdateFocus(room.spaceId, 27 * MINUTE_MS);

  await getButton(page, 'Enter').last().click();

  await expect(getButton(page, 'Leave')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    'Break, 3 minutes left',
  );
});

test('clocks that are 5 minutes fast and slow show the same time', async ({
  room,
}) => {
  const pages = await Promise.all([
    room.enterInApp(room.hana, { clockSkewMs: 5 * MINUTE_MS }),
    room.enterInApp(room.kai, { clockSkewMs: -5 * MINUTE_MS }),
  ]);

  await getButton(pages[0], 'Start focus').click();
  await getSheetStart(pages[0]).click();

  await expect(pages[1].getByRole('timer')).toHaveText(/^24:/);
  await expectSameTime(pages);
});

test('a session runs through work, notice, break and finish to its summary', async ({
  room,
}) => {
  await room.kai.enterSpace(room.spaceId);
  const page = await room.enterInApp(room.hana);
  await getButton(page, 'Start focus').click();
  await page.getByLabel('My goal').fill('Draft the methods section');
  await getSheetStart(page).click();
  await expect(getButton(page, 'Unmute')).toBeVisible();

  await backdateFocus(room.spaceId, 25 * MINUTE_MS - 10 * SECOND_MS);
  await expect(getButton(page, 'Stay muted')).toBeVisible();
  await pollDevice(page, 'playedChimes').toContain('break');
  await expect(getButton(page, 'Mute')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Break/);

  await backdateFocus(room.spaceId, 120 * MINUTE_MS);
  await expect(page.getByText('Focus complete')).toBeVisible();
  await expect(page.getByText('100minutes attended')).toBeVisible();
  await expect(page.getByText('4 of 4cycles')).toBeVisible();
  await expect(page.getByText('WithKai')).toBeVisible();
  await expect(page.getByText('1 h 40 min in total')).toBeVisible();

  const goal = page.getByRole('checkbox', { name: /My goal/ });
  await goal.click();
  await expect(goal).toBeChecked();

  await getButton(page, 'Again').click();
  await expect(page.getByText('Focus complete')).toBeHidden();
  await expect(page.getByText(/Cycle 1 of 4/)).toBeVisible();
});

test('stopping asks first, and the others see who stopped', async ({
  room,
}) => {
  const [hanaPage, kaiPage] = await Promise.all([
    room.enterInApp(room.hana),
    room.enterInApp(room.kai),
  ]);
  await getButton(hanaPage, 'Start focus').click();
  await getSheetStart(hanaPage).click();

  await getButton(kaiPage, 'Stop focus').click();
  await getButton(kaiPage.getByRole('dialog'), 'Stop focus').click();

  await expect(hanaPage.getByText('Stopped by Kai')).toBeVisible();
  await expect(kaiPage.getByText('Stopped by you')).toBeVisible();
});

test('"Stay muted" works above an open dialog', async ({ room }) => {
  const page = await room.enterInApp(room.hana);
  await room.startAsKai();
  await page.getByRole('button', { name: 'Add a goal' }).click();
  await backdateFocus(room.spaceId, 25 * MINUTE_MS - 10 * SECOND_MS);

  await getButton(page.getByRole('dialog'), 'Stay muted').click();

  await expect(getButton(page, 'Stay muted')).toHaveCount(0);
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Break/);
  await expect(getButton(page, 'Unmute')).toBeVisible();
});

test('the later of two simultaneous starters joins the first session', async ({
  room,
}) => {
  await room.kai.enterSpace(room.spaceId);
  const page = await room.enterInApp(room.hana);
  await getButton(page, 'Start focus').click();
  await page.getByRole('radio', { name: /Deep/ }).click();
  // Kai's request reaches the server while Hana's is in flight.
  await page.route('**/startFocus', async (route) => {
    await room.kai.call('startFocus', {
      ...DEFAULT_FOCUS_SETTINGS,
      spaceId: room.spaceId,
    });
    await route.continue();
  });

  await getSheetStart(page).click();

  await expect(page.getByText(/you joined their timer/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^24:/);
  await expect(page.getByRole('dialog')).toBeHidden();
  const sessions = await getAdmin()
    .firestore.collection('focusSessions')
    .where('spaceId', '==', room.spaceId)
    .get();
  expect(sessions.size).toBe(1);
});

test('background notifications are scheduled, then cancelled on return and on stop', async ({
  room,
}) => {
  const page = await room.enterInApp(room.hana, { notifications: 'granted' });
  const { sessionId } = await room.startAsKai();
  await expect(page.getByRole('timer')).toBeVisible();
  const setForeground = (isForeground) =>
    page.evaluate(
      (value) => window.engawaDevice.setForeground(value),
      isForeground,
    );

  await setForeground(false);
  await pollDevice(page, 'scheduledNotifications').toHaveLength(8);
  await setForeground(true);
  await pollDevice(page, 'scheduledNotifications').toEqual([]);

  await setForeground(false);
  await pollDevice(page, 'scheduledNotifications').toHaveLength(8);
  await room.kai.call('stopFocus', { spaceId: room.spaceId, sessionId });
  await pollDevice(page, 'scheduledNotifications').toEqual([]);
});

test('Start is on screen on a 320×568 phone', async ({ room }) => {
  const viewport = { width: 320, height: 568 };
  const page = await room.enterInApp(room.hana, { viewport });

  await getButton(page, 'Start focus').click();

  await expect(getSheetStart(page)).toBeInViewport({ ratio: 1 });
});

test('history loads older pages on scrolling', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  await Promise.all(
    Array.from({ length: 35 }, (_, index) =>
      addFocusRecord(hana, {
        startMs: Date.now() - (index + 1) * DAY_MS,
        durationMin: 25,
        goal: `Chapter ${index + 1}`,
      }),
    ),
  );
  const page = await openApp(hana);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Focus history' }).click();
  await page.getByText('Last 7 days').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Chapter 35').first()).toBeAttached({
      timeout: 500,
    });
  }).toPass();
});
