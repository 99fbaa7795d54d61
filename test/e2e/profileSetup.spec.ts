import { expect, getAdmin, test } from './support/fixtures';
import { createRotatedPhoto, describePhoto, pickPhoto } from './support/photo';

const ARTIST = '👩‍🎨';

async function submitName(page, displayName) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function waitForProfile(page, { userId }) {
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  return (await getAdmin().firestore.doc(`users/${userId}`).get()).data();
}

test('a name of twenty emoji is accepted', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp(account);

  await submitName(page, ARTIST.repeat(20));

  const { displayName } = await waitForProfile(page, account);
  expect(displayName).toBe(ARTIST.repeat(20));
});

test('a name of twenty-one emoji is refused and kept', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount());

  await submitName(page, ARTIST.repeat(21));

  await expect(page.getByRole('alert')).toHaveText(
    'Use 20 characters or fewer.',
  );
  await expect(page.getByRole('textbox')).toHaveValue(ARTIST.repeat(21));
});

test('a 4032×3024 photo with EXIF orientation 6 becomes an upright 512×512 avatar', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp(account);

  await pickPhoto(
    page.getByRole('button', { name: 'Add photo' }),
    await createRotatedPhoto(page),
  );
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await submitName(page, 'Hana');

  const { avatarUrl } = await waitForProfile(page, account);
  expect(await describePhoto(page, avatarUrl)).toEqual({
    width: 512,
    height: 512,
    topRight: 'red',
    bottomLeft: 'blue',
  });
});

test('the focused name field stays visible when the viewport shrinks, as under a keyboard', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount());
  await page.getByRole('textbox').focus();

  await page.setViewportSize({ width: 320, height: 300 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});
