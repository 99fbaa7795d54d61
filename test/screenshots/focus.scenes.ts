import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { addFocusRecord } from '@/test/e2e/support/focus';
import { backdateFocus, createRoom, expect, scene } from './support/fixtures';
import { waitUntilSettled } from './support/phones';

const LONGEST_NAME = 'Wolfeschlegelsteinha';
const LONGEST_ROOM_NAME = 'Late-night dissertation crunch';
const LONGEST_GOAL =
  'Rewrite the methods section and answer every reviewer remark';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

function addWeekOfRecords(user) {
  const kai = { displayName: 'Kai', avatarUrl: null };
  const records = [
    { durationMin: 60, goal: 'Outline chapter 3', companions: { kai } },
    {
      durationMin: 150,
      spaceName: LONGEST_ROOM_NAME,
      goal: LONGEST_GOAL,
      goalDone: true,
      companions: { kai, wolfe: { ...kai, displayName: LONGEST_NAME } },
    },
    { durationMin: 30, spaceType: 'free' },
    { durationMin: 0 },
    { durationMin: 90 },
    { durationMin: 60 },
  ];
  const oneAmMs = Math.floor(Date.now() / DAY_MS) * DAY_MS + HOUR_MS;
  return Promise.all(
    records.map((record, index) =>
      addFocusRecord(user, {
        startMs: oneAmMs - (index + 1) * DAY_MS,
        ...record,
      }),
    ),
  );
}

async function enterSpace({ openApp, t }, user, spaceId) {
  const page = await openApp(user, { link: `engawa://space/${spaceId}` });
  await getButton(page, t('space.enter')).click();
  await expect(getButton(page, t('space.controls.leave'))).toBeVisible();
  return page;
}

scene(
  'focus setup to summary',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const friends = await createFriends(hana, ['Kai', 'Emi', 'Taro', 'Nao']);
    const spaceId = await createRoom(hana, 'Thesis crew', friends);
    await addWeekOfRecords(hana);
    const page = await enterSpace({ openApp, t }, hana, spaceId);
    for (const friend of friends) await friend.enterSpace(spaceId);
    const goalField = page.getByLabel(t('focus.goal.label'));
    const endlessSwitch = page.getByRole('switch', {
      name: t('focus.untilStopped'),
    });

    async function openSheet() {
      await getButton(page, t('space.controls.startFocus')).click();
      // Focusing a field of a moving sheet makes the browser scroll its container.
      await expect(getButton(page, t('focus.setup.start'))).toBeInViewport({
        ratio: 1,
      });
      await waitUntilSettled(page);
    }

    await openSheet();
    await goalField.fill('Draft the methods section');
    await goalField.blur();
    await capture(page, 'focus-setup');

    // The sheet loses its position over a second round of window and inset changes.
    await getButton(page, t('common.close')).click();
    await openSheet();
    await endlessSwitch.click();
    await goalField.fill(`${LONGEST_GOAL}s`);
    await getButton(page, t('focus.setup.start')).click();
    await capture(page, 'focus-setup-endless-error', {
      scrollTo: page.getByText(t('focus.setup.noEndTime')),
    });

    await endlessSwitch.click();
    await goalField.fill('Draft the methods section');
    await getButton(page, t('focus.setup.start')).click();
    await expect(page.getByRole('timer')).toBeVisible();
    await backdateFocus(spaceId, 120 * MINUTE_MS);
    await page.getByRole('checkbox', { name: t('focus.goal.label') }).click();
    await expect(getButton(page, t('focus.notice.stayMuted'))).toBeHidden();
    await capture(page, 'focus-summary');
  },
);

scene(
  'focus stopped',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const [friend] = await createFriends(hana, [LONGEST_NAME]);
    const spaceId = await createRoom(hana, LONGEST_ROOM_NAME, [friend]);
    const page = await enterSpace({ openApp, t }, hana, spaceId);
    await friend.enterSpace(spaceId);
    const { sessionId } = await friend.call('startFocus', {
      spaceId,
      workMin: 90,
      breakMin: 1,
      cycles: 12,
    });
    await backdateFocus(spaceId, 400 * MINUTE_MS);

    await page.getByRole('button', { name: t('space.goal.add') }).click();
    await page.getByRole('textbox').fill(LONGEST_GOAL);
    await capture(page, 'focus-goal');
    await getButton(page, t('common.save')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await capture(page, 'focus-twelve-cycles');

    await friend.call('stopFocus', { spaceId, sessionId });
    await expect(getButton(page, t('focus.notice.stayMuted'))).toBeVisible();
    // A capture can outlast the 10-second notice.
    await page.clock.setFixedTime(Date.now());
    await capture(page, 'focus-summary-stopped-notice');
  },
);

scene('focus alone', async ({ createUser, openApp, capture, t }) => {
  const hana = await createUser('Hana');
  const page = await enterSpace({ openApp, t }, hana, hana.freeSpaceId);
  await getButton(page, t('space.controls.startFocus')).click();
  await page.getByRole('switch', { name: t('focus.untilStopped') }).click();
  await getButton(page, t('focus.setup.start')).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await backdateFocus(hana.freeSpaceId, 57 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText(/^[23]:/);
  await capture(page, 'focus-endless-break');

  await getButton(page, t('space.controls.stopFocus')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('space.controls.stopFocus') })
    .click();
  await expect(page.getByText(t('focus.summary.alone'))).toBeVisible();
  await getButton(page, t('focus.notice.stayMuted')).click();
  await capture(page, 'focus-summary-alone');
});

scene('focus settings', async ({ createUser, openApp, capture, t }) => {
  const hana = await createUser('Hana');
  const page = await openApp(hana);
  const press = (key) => page.getByRole('button', { name: t(key) }).click();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();

  await press('settings.focusSounds');
  await capture(page, 'focus-sounds');
  await page.getByRole('radio', { name: t('focus.signal.option.off') }).click();
  await capture(page, 'focus-sounds-off');
  await press('common.back');

  await press('settings.focusHistory');
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await capture(page, 'focus-history-empty');
  await press('common.back');

  await addWeekOfRecords(hana);
  await page.context().setOffline(true);
  await press('settings.focusHistory');
  await expect(page.getByText(t('history.offlineMessage'))).toBeVisible();
  await capture(page, 'focus-history-offline');

  await page.context().setOffline(false);
  await expect(page.getByText('Outline chapter 3')).toBeVisible();
  await capture(page, 'focus-history');
});
