import { createRoom, expect, test } from './support/fixtures';
import { getButton } from './support/navigation';

const getNameInput = (page) => page.getByRole('textbox', { name: 'Name' });

test('a new Room appears for its owner and the chosen friend', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [mio] = await createFriends(hana, ['Mio', 'Ren']);
  const page = await openApp(hana);

  await getButton(page, 'New Room').click();
  await getNameInput(page).fill('Thesis crew');
  await page.getByRole('checkbox', { name: 'Mio' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Thesis crew' })).toContainText(
    'Room · 1 friend',
  );
  const friendPage = await openApp(mio);
  await expect(friendPage.getByText('Thesis crew')).toBeVisible();
});

test('saving again after a lost response creates one Room', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser('Hana'));
  await page.route('**/saveRoom', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'New Room').click();
  await getNameInput(page).fill('Thesis');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Can’t reach Engawa')).toBeVisible();
  await page.unrouteAll();

  await getNameInput(page).fill('Thesis crew');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Thesis' })).toHaveText([
    /Thesis crew/,
  ]);
});

test.describe('editing a Room', () => {
  let page;

  test.beforeEach(async ({ createUser, createFriends, openApp }) => {
    const hana = await createUser('Hana');
    const [mio] = await createFriends(hana, ['Mio', 'Ren']);
    await createRoom(hana, 'Thesis crew', [mio]);
    page = await openApp(hana);
    await page.getByRole('button', { name: 'Thesis crew' }).click();
    await getButton(page, 'Edit').click();
    await getNameInput(page).fill('Night owls');
  });

  test('Save returns to Home with the changes', async () => {
    await page.getByRole('checkbox', { name: 'Ren' }).click();

    await getButton(page, 'Save').click();

    await expect(
      page.getByRole('button', { name: 'Night owls' }),
    ).toContainText('Room · 2 friends');
  });

  test('Discard leaves the Room unchanged', async () => {
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();

    await expect(
      page.getByRole('heading', { name: 'Thesis crew' }),
    ).toBeVisible();
  });
});
