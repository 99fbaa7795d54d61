import { expect, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  openTab,
  pressAndConfirm,
} from './support/navigation';
import { signInByEmail } from './support/signIn';

function getCodeField(page) {
  return page.getByRole('textbox', { name: 'Enter a friend’s code' });
}

async function addFriend(page, text) {
  await getCodeField(page).fill(text);
  await getButton(page, 'Add').click();
}

test('check 2: Adding a friend', async ({ createUser, openApp }) => {
  const [hana, kai] = [await createUser('Hana'), await createUser('Kai')];
  const [hanaPage, kaiPage] = [await openApp(hana), await openApp(kai)];

  await openTab(hanaPage, 'Friends');
  await addFriend(hanaPage, kai.friendCode);
  await openTab(kaiPage, 'Friends, 1 request');
  await getButton(kaiPage, 'Accept').click();

  for (const [page, friendName] of [
    [hanaPage, 'Kai'],
    [kaiPage, 'Hana'],
  ]) {
    await expect(getHeading(page, 'My friends')).toBeVisible();
    await expect(getButton(page, `Options for ${friendName}`)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'requests' })).toBeHidden();
  }
});

test('a friend link from a cold start survives sign-in', async ({
  createUser,
  openApp,
}) => {
  const [hana, kai] = [await createUser('Hana'), await createUser('Kai')];
  const page = await openApp(null, {
    link: `engawa://friend/${kai.friendCode}`,
  });

  await signInByEmail(page, hana.email);
  await getButton(page, 'Add').click();

  await expect(getHeading(page, 'Sent requests')).toBeVisible();
  await expect(getButton(page, 'Options for Kai')).toBeVisible();
});

test('a blocked friend can add the user again only after an unblock', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [kai] = await createFriends(hana, ['Kai']);
  const requestHana = () =>
    kai.call('requestFriend', { friendCode: hana.friendCode });
  const page = await openApp(hana);

  await openTab(page, 'Friends');
  await getButton(page, 'Options for Kai').click();
  await pressAndConfirm(page, 'Block');
  await expect(getHeading(page, 'No friends yet')).toBeVisible();
  await expect(requestHana()).rejects.toMatchObject({
    details: { reason: 'friend-code-unknown' },
  });

  await openTab(page, 'Settings');
  await getButton(page, 'Blocked people').click();
  await pressAndConfirm(page, 'Unblock');
  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
  expect(await requestHana()).toEqual({ status: 'pending' });
});
