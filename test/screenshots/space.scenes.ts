import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { MINUTE_MS } from '@/domain/time';
import { updateAlertSettings } from '@/test/e2e/support/alerts';
import { getButton } from '@/test/e2e/support/navigation';
import { openSpace } from '@/test/e2e/support/space';
import { backdateFocus, createRoom, expect, scene } from './support/fixtures';

const GOALS = {
  en: [
    'Ink pages 12 to 14',
    'Storyboard the rooftop scene',
    'Colour the cover',
  ],
  ja: ['12〜14ページのペン入れ', '屋上シーンのネーム', '表紙の着彩'],
};
const CROWD_NAMES =
  'Jun Leo Aki Gen Uta Fumi Theo Dai Chie Iris Oli Vera Wren Bea Kai Nao Zen Pia';
const WORK_ELAPSED_MS = 36 * MINUTE_MS;
const BREAK_ELAPSED_MS = 56.5 * MINUTE_MS;

async function startFocus(user, spaceId, elapsedMs) {
  await user.call('startFocus', { ...DEFAULT_FOCUS_SETTINGS, spaceId });
  await backdateFocus(spaceId, elapsedMs);
}

async function pressEnter(page, t) {
  await getButton(page, t('space.enter')).click();
  await expect(getButton(page, t('space.controls.leave'))).toBeVisible();
}

function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

scene(
  'space call',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const friends = await createFriends(hana, ['Kai', 'Emi', 'Taro', 'Nao']);
    const [kai, emi, taro, nao] = friends;
    const spaceId = await createRoom(hana, 'Thesis crew', friends);
    const page = await openSpace(openApp, hana, spaceId);
    await waitForText(page, t('space.empty.title'));
    await capture(page, 'space-empty');

    await pressEnter(page, t);
    await capture(page, 'space-call-1');
    await kai.enterSpace(spaceId, { goal: 'Draft the methods section' });
    await waitForText(page, 'Draft the methods section');
    await capture(page, 'space-call-2');
    await emi.enterSpace(spaceId, { muted: true });
    await taro.enterSpace(spaceId);
    await nao.enterSpace(spaceId, { muted: true });
    await waitForText(page, '5/6');
    await capture(page, 'space-call-5');

    await page.getByRole('button', { name: /^Kai,/ }).click();
    await capture(page, 'space-participant-menu');
    await getButton(page, t('common.cancel')).click();
    await getButton(page, t('space.minimize')).click();
    await capture(page, 'space-mini-bar');
    await page.getByText(t('common.myFreeSpace')).click();
    await waitForText(page, t('space.hint.leavesCall'));
    await capture(page, 'space-during-other-call');

    await getButton(page, t('space.controls.leave')).click();
    await page.route('**/enterSpace', () => {});
    await getButton(page, t('space.enter')).click();
    await capture(page, 'space-entering');
  },
);

scene(
  'space focus',
  async ({ createUser, createFriends, openApp, capture, t, language }) => {
    const mio = await createUser('Mio');
    const friends = await createFriends(mio, ['Hana', 'Ren', 'Sora']);
    const [hana, ren, sora] = friends;
    await updateAlertSettings(hana, { enabled: false });
    const spaceId = await createRoom(mio, 'Manga club', friends);
    for (const [index, user] of [mio, ren, sora].entries()) {
      const goal = GOALS[language][index];
      await user.enterSpace(spaceId, { muted: true, goal });
    }
    await sora.updatePresence({ goalDone: true });
    await startFocus(mio, spaceId, WORK_ELAPSED_MS);
    const page = await openSpace(openApp, hana, spaceId);
    await waitForText(page, GOALS[language][2]);
    await capture(page, 'space-detail');

    await pressEnter(page, t);
    await capture(page, 'space-work');
    await getButton(page, t('space.controls.stopFocus')).click();
    await capture(page, 'space-stop-focus');
    await getButton(page, t('space.stopFocus.cancel')).click();
    await getButton(page, t('space.minimize')).click();
    await capture(page, 'space-mini-bar-work');

    await page.getByTestId('mini-call-bar').getByText('Manga club').click();
    await page.getByText(t('space.goal.add')).click();
    await page.getByRole('dialog').getByRole('textbox').fill('Chapter 3');
    await getButton(page, t('common.save')).click();
    await backdateFocus(spaceId, BREAK_ELAPSED_MS);
    await waitForText(page, t('space.caption.unmuteToChat'));
    await capture(page, 'space-break');

    await getButton(page, t('space.minimize')).click();
    await mio.call('deleteRoom', { spaceId });
    await waitForText(page, t('errors.reason.space-deleted'));
    await capture(page, 'space-mini-bar-ended');
    await page.getByText(t('errors.reason.space-deleted')).click();
    await capture(page, 'space-deleted');
  },
);

scene(
  'space crowd',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const yui = await createUser('Yui');
    const names = ['Hana', ...CROWD_NAMES.split(' ')];
    const [hana, ...guests] = await createFriends(yui, names);
    await updateAlertSettings(hana, { enabled: false });
    const spaceId = yui.freeSpaceId;
    async function enterAll(users) {
      for (const [index, user] of users.entries()) {
        await user.enterSpace(spaceId, { muted: index % 4 === 2 });
      }
    }
    await enterAll([yui, ...guests.slice(0, 6)]);
    const page = await openSpace(openApp, hana, spaceId);
    await pressEnter(page, t);
    await capture(page, 'space-call-8');

    await enterAll(guests.slice(6));
    await waitForText(page, '20/20');
    await capture(page, 'space-call-20');
    await startFocus(yui, spaceId, BREAK_ELAPSED_MS);
    await waitForText(page, t('focus.phase.break'));
    await capture(page, 'space-break-20');
  },
);

scene(
  'space full with longest names',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const owner = await createUser('Wolfeschlegelsteinha');
    const [hana, ...guests] = await createFriends(owner, [
      'Hana',
      '寿限無寿限無五劫の擦り切れ海砂利水魚の水',
      '👩‍🎨'.repeat(20),
      'Maximiliana von Berg',
      'Kai',
      'Emi',
    ]);
    await updateAlertSettings(hana, { enabled: false });
    const name = 'The late-night dissertation co';
    const goal = 'Rewrite the literature review and fix every broken citation';
    const spaceId = await createRoom(owner, name, [hana, ...guests]);
    for (const user of [owner, ...guests]) {
      await user.enterSpace(spaceId, { goal });
    }
    const page = await openSpace(openApp, hana, spaceId);
    await waitForText(page, t('errors.spaceFull.room', { capacity: 6 }));
    await capture(page, 'space-full');

    await guests.at(-1).leaveSpace();
    await pressEnter(page, t);
    await capture(page, 'space-call-longest');
    await startFocus(owner, spaceId, WORK_ELAPSED_MS);
    await waitForText(page, t('space.caption.selfMuted'));
    await capture(page, 'space-work-longest');
  },
);

scene(
  'space failures',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    const friends = await createFriends(hana, ['Kai', 'Emi', 'Taro']);
    const spaceId = await createRoom(hana, 'Thesis crew', friends);
    await updateAlertSettings(hana, { enabled: false });
    for (const friend of friends) await friend.enterSpace(spaceId);
    const page = await openSpace(openApp, hana, spaceId, {
      microphone: 'denied',
    });
    await pressEnter(page, t);
    await page.context().setOffline(true);
    await waitForText(page, t('space.reconnecting.title'));
    await capture(page, 'space-reconnecting');

    await expect(getButton(page, t('space.enterAgain'))).toBeVisible({
      timeout: MINUTE_MS,
    });
    await capture(page, 'space-connection-lost');

    await page.context().setOffline(false);
    await page.evaluate(() => window.engawaDevice.openLink('engawa://space/x'));
    await waitForText(page, t('errors.reason.no-access'));
    await capture(page, 'space-no-access');
  },
);

scene(
  'space voice failures',
  async ({ createUser, createFriends, openApp, capture, t }) => {
    const hana = await createUser('Hana');
    // Headless users run no voice engine, so the real channel never reaches them.
    const [kai, emi] = await createFriends(hana, ['Kai', 'Emi']);
    await updateAlertSettings(hana, { enabled: false });
    await kai.enterSpace(hana.freeSpaceId);
    const page = await openSpace(openApp, hana, hana.freeSpaceId, {
      voice: 'real',
    });
    await pressEnter(page, t);
    await expect(page.getByText(t('space.voice.unreachable'))).toBeVisible({
      timeout: MINUTE_MS,
    });
    await emi.enterSpace(hana.freeSpaceId);
    await waitForText(page, t('space.voice.connecting'));
    await capture(page, 'space-unreachable');

    // The channel restarts its engine once; the second reload is a failure.
    await expect(async () => {
      await page.frame('voice-engine').evaluate(() => location.reload());
      await page
        .getByText(t('space.voiceFailed.title'))
        .waitFor({ timeout: 3000 });
    }).toPass();
    await capture(page, 'space-voice-failed');
  },
);
