import {
  createEmailAddress,
  createRoom,
  expect,
  listMail,
  readSignInCode,
  test,
} from './support/fixtures';
import { getHeading } from './support/navigation';
import {
  getCodeInput,
  getWrongCode,
  signInByEmail,
  submitEmail,
} from './support/signIn';

test('check 1: Free space on first sign-in', async ({ openApp }) => {
  const page = await openApp(null);

  await signInByEmail(page, createEmailAddress());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Hana');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: /\d+\/\d+/ })).toHaveText([
    /My Free space.*0\/20/,
  ]);
  await expect(
    page.getByText('Add a friend to start working together'),
  ).toBeVisible();
});

test('the session survives a restart', async ({ createUser, openApp }) => {
  const hana = await createUser('Hana');
  const page = await openApp(null);
  await signInByEmail(page, hana.email);
  await expect(getHeading(page, 'Home')).toBeVisible();

  await page.reload();

  await expect(page.getByText('My Free space')).toBeVisible();
});

test('a wrong code is refused, and the right one still works', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await openApp(null);
  await submitEmail(page, hana.email);
  const code = await readSignInCode(hana.email);

  await getCodeInput(page).fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText(
    'That code isn’t right. 4 tries left.',
  );
  await getCodeInput(page).pressSequentially(code);

  await expect(getHeading(page, 'Home')).toBeVisible();
});

test('a full-width code with a space is accepted', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await openApp(null);
  await submitEmail(page, hana.email);
  const digits = [...(await readSignInCode(hana.email))].map(
    (digit) => '０１２３４５６７８９'[digit],
  );

  await getCodeInput(page).fill(digits.toSpliced(3, 0, '　').join(''));

  await expect(getHeading(page, 'Home')).toBeVisible();
});

test('Try again resends the address that an unreachable server missed', async ({
  openApp,
}) => {
  const email = createEmailAddress();
  const page = await openApp(null);
  await page.route('**/requestCode', (route) => route.abort());
  await submitEmail(page, email);
  await expect(page.getByRole('alert')).toContainText('Can’t reach Engawa');
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(email)).toBeVisible();
  expect(await listMail(email)).toHaveLength(1);
});

test('continuing again within the resend interval accepts the first code', async ({
  createUser,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const page = await openApp(null);
  await submitEmail(page, hana.email);
  await page.getByRole('button', { name: 'Change e-mail' }).click();

  await signInByEmail(page, hana.email);

  await expect(getHeading(page, 'Home')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in leads a new user to Profile setup`, async ({
    openApp,
  }) => {
    const page = await openApp(null, { providerEmail: createEmailAddress() });

    await page.getByRole('button', { name: provider }).click();

    await expect(page.getByText('Set up your profile')).toBeVisible();
  });
}

test('cancelling a provider is silent', async ({ openApp }) => {
  const page = await openApp(null);
  const button = page.getByRole('button', { name: 'Apple' });
  await button.waitFor();
  await page.evaluate(() => (window.engawaDevice.providerEmail = null));

  await button.click();

  await expect(button).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a space link from a cold start survives sign-in', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [mio] = await createFriends(hana, ['Mio']);
  const spaceId = await createRoom(mio, 'Manga club', [hana]);
  const page = await openApp(null, { link: `engawa://space/${spaceId}` });

  await signInByEmail(page, hana.email);

  await expect(page.getByRole('heading', { name: 'Manga club' })).toBeVisible();
});
