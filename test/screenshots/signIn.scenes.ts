import { getPorts } from '@/dev/ports';
import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@/domain/limits';
import { getButton } from '@/test/e2e/support/navigation';
import { createRotatedPhoto, pickPhoto } from '@/test/e2e/support/photo';
import { getWrongCode } from '@/test/e2e/support/signIn';
import {
  createEmailAddress,
  expect,
  readSignInCode,
  scene,
} from './support/fixtures';

scene('sign-in', async ({ openApp, capture, t }) => {
  const email = createEmailAddress();
  const page = await openApp(null);
  const emailInput = page.getByRole('textbox');
  await emailInput.waitFor();
  await capture(page, 'welcome');

  await page.route('**/requestCode', (route) => route.abort());
  await emailInput.fill(email);
  await getButton(page, t('auth.welcome.continue')).click();
  const retryButton = getButton(page, t('common.tryAgain'));
  await capture(page, 'welcome-unreachable', { scrollTo: retryButton });
  await page.unrouteAll();
  await retryButton.click();

  const codeInput = page.getByLabel(t('auth.code.label'));
  await codeInput.fill('482');
  await capture(page, 'code-entry');

  await codeInput.fill(getWrongCode(await readSignInCode(email)));
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + SIGN_IN_CODE_RESEND_INTERVAL_MS);
  await getButton(page, t('auth.code.resend')).waitFor();
  await capture(page, 'code-wrong');

  await page.context().setOffline(true);
  await codeInput.fill('482913');
  await capture(page, 'code-unreachable', { scrollTo: retryButton });
});

scene('profile setup', async ({ createAccount, openApp, capture, t }) => {
  const page = await openApp(await createAccount());
  await page.getByRole('textbox').waitFor();
  await capture(page, 'profile-setup');

  await pickPhoto(
    getButton(page, t('auth.profile.addPhoto')),
    await createRotatedPhoto(page),
  );
  await getButton(page, t('auth.profile.removePhoto')).waitFor();
  await page.getByRole('textbox').fill('W'.repeat(21));
  await getButton(page, t('auth.profile.continue')).click();
  await capture(page, 'profile-setup-error', {
    scrollTo: page.getByRole('alert'),
  });
});

scene('edit profile', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp(await createUser('Hana'));
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByText(t('settings.editProfile')).click();
  await capture(page, 'edit-profile');
});

scene('launch', async ({ createUser, openApp, capture, t }) => {
  const hana = await createUser('Hana');
  const page = await openApp(hana);
  await page.getByRole('tablist').waitFor();
  // Restarts without the stored profile, and with an unresponsive Firestore.
  await page.route(`**/*:${getPorts().firestore}/**`, () => {});
  await page.addInitScript(
    (key) => localStorage.removeItem(key),
    `engawa/users/${hana.userId}/profile`,
  );
  await page.reload();

  await page.getByRole('progressbar').waitFor();
  await capture(page, 'launch');
  await getButton(page, t('common.launch.signOut')).waitFor();
  await capture(page, 'launch-timeout');
});
