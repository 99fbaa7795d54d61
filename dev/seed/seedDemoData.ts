import { getDemoAccount } from '@/dev/demoAccounts';
import { backdateFocus } from '@/dev/server/backdate';
import {
  addFriends,
  createHeadlessUser,
  createRoom,
  type HeadlessUser,
} from '@/dev/server/headlessUser';
import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

const FOCUS_ELAPSED_MS = 36 * MINUTE_MS;
const PAST_SESSIONS = [
  { ageMs: 6 * DAY_MS, cycles: 2, goal: 'Outline chapter 3' },
  { ageMs: 5 * DAY_MS, cycles: 4, goal: 'Read two papers' },
  { ageMs: 3 * DAY_MS, cycles: 3, goal: 'Clean up the survey data' },
  { ageMs: 2 * DAY_MS, cycles: 1, goal: 'Reply to Professor Mori' },
  { ageMs: DAY_MS, cycles: 4, goal: 'Draft the methods section' },
  { ageMs: 2 * HOUR_MS, cycles: 2, goal: 'Redraw figure 4' },
];

function createDemoUser(displayName: string): Promise<HeadlessUser> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { userId } = getDemoAccount(displayName);
  return createHeadlessUser(displayName, { userId, timeZone });
}

/** Runs and backdates whole sessions, so that the server writes their focus records. */
async function seedFocusHistory(
  spaceId: string,
  user: HeadlessUser,
  companion: HeadlessUser,
) {
  for (const { ageMs, cycles, goal } of PAST_SESSIONS) {
    await user.enterSpace(spaceId, { goal, goalDone: cycles > 1 });
    await companion.enterSpace(spaceId);
    const { sessionId } = await user.call('startFocus', {
      ...DEFAULT_FOCUS_SETTINGS,
      cycles,
      spaceId,
    });
    await backdateFocus(spaceId, ageMs);
    await user.call('stopFocus', { spaceId, sessionId });
    await companion.leaveSpace();
    await user.leaveSpace();
  }
}

/** Creates the demo data through the callables, and returns the simulated users. */
export async function seedDemoData(): Promise<HeadlessUser[]> {
  const hana = await createDemoUser('Hana');
  const kai = await createDemoUser('Kai');
  await createDemoUser('Taro');
  const mio = await createDemoUser('Mio');
  const ren = await createDemoUser('Ren');
  const sora = await createDemoUser('Sora');
  const yui = await createDemoUser('Yui');
  const emi = await createDemoUser('Emi');
  const nao = await createDemoUser('Nao');
  const riku = await createDemoUser('Riku');
  const yuiGuests = await Promise.all(
    ['Jun', 'Lena', 'Aoi', 'Theo'].map(createDemoUser),
  );

  await addFriends(hana, [kai, mio, ren, sora, yui, emi, nao]);
  await addFriends(kai, [emi, nao]);
  await addFriends(mio, [kai, ren, sora, emi, nao]);
  await addFriends(yui, [kai, emi, nao, ...yuiGuests]);
  await riku.call('requestFriend', { friendCode: hana.friendCode });

  const thesisRoomId = await createRoom(hana, 'Thesis crew', [
    kai,
    mio,
    ren,
    emi,
    nao,
  ]);
  await createRoom(hana, 'Night owls', [kai, sora, yui]);
  await createRoom(emi, 'Piano hour', [hana]);
  const mangaRoomId = await createRoom(mio, 'Manga club', [
    hana,
    kai,
    ren,
    sora,
    emi,
    nao,
  ]);
  await seedFocusHistory(thesisRoomId, hana, kai);

  for (const user of [yui, ...yuiGuests])
    await user.enterSpace(yui.freeSpaceId);

  await mio.enterSpace(mangaRoomId, { muted: true, goal: 'Ink pages 12–14' });
  await ren.enterSpace(mangaRoomId, {
    muted: true,
    goal: 'Storyboard the last scene',
    goalDone: true,
  });
  await sora.enterSpace(mangaRoomId, { muted: true, goal: 'Colour the cover' });
  await mio.call('startFocus', {
    ...DEFAULT_FOCUS_SETTINGS,
    spaceId: mangaRoomId,
  });
  await backdateFocus(mangaRoomId, FOCUS_ELAPSED_MS);

  return [emi, nao, riku, ...yuiGuests, yui, sora, ren, mio];
}
