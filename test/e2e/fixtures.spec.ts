import { getFocusPhase } from '@/domain/focusPhase';
import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { MINUTE_MS } from '@/domain/time';
import {
  backdateFocus,
  createEmailAddress,
  createRoom,
  expect,
  getAdmin,
  readSignInCode,
  test,
} from './support/fixtures';

test('readSignInCode returns a code that verifyCode accepts', async ({
  createAccount,
}) => {
  const client = await createAccount();
  const email = createEmailAddress();
  await client.call('requestCode', { email, language: 'ja' });

  const code = await readSignInCode(email);

  expect(await client.call('verifyCode', { email, code })).toHaveProperty(
    'customToken',
  );
});

test('backdateFocus moves the session and its occupants together', async ({
  createUser,
  createFriends,
}) => {
  const hana = await createUser('Hana');
  const [mio] = await createFriends(hana, ['Mio']);
  const spaceId = await createRoom(hana, 'Thesis crew', [mio]);
  await mio.enterSpace(spaceId, { goal: 'Ink page 12' });
  await mio.call('startFocus', { ...DEFAULT_FOCUS_SETTINGS, spaceId });

  await backdateFocus(spaceId, 27 * MINUTE_MS);

  const space = await getAdmin().firestore.doc(`spaces/${spaceId}`).get();
  const { focus, occupants } = space.data();
  const startedAtMs = focus.startedAt.toMillis();
  expect(getFocusPhase({ ...focus, startedAtMs }, Date.now()).kind).toBe(
    'break',
  );
  expect(occupants[mio.userId].joinedAt.toMillis()).toBeLessThanOrEqual(
    startedAtMs,
  );
});

test('openApp starts signed in as the given user', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('Hana'), { panel: 'on' });

  await expect(page.getByRole('button', { name: 'Add peer' })).toBeVisible();
});

test('openApp omits the dev panel by default', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.locator('#root > *').first()).toBeVisible();
  await expect(page.getByRole('toolbar', { name: 'Dev panel' })).toBeHidden();
});

test('openApp applies the language and the clock skew', async ({ openApp }) => {
  const page = await openApp(null, {
    language: 'ja',
    clockSkewMs: 5 * MINUTE_MS,
  });

  const [language, pageTimeMs] = await page.evaluate(() => [
    navigator.language,
    Date.now(),
  ]);

  expect(language).toBe('ja-JP');
  expect(Math.round((pageTimeMs - Date.now()) / MINUTE_MS)).toBe(5);
});
