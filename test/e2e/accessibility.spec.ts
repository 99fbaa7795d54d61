import { findAxeViolations, findSmallControls } from './support/accessibility';
import { updateAlertSettings } from './support/alerts';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/navigation';

// `npm run screenshots` makes the same checks on every screen and state.
test('the main screens pass axe and have 44-point controls', async ({
  createUser,
  createFriends,
  openApp,
}) => {
  const hana = await createUser('Hana');
  const [mio] = await createFriends(hana, ['Mio']);
  await updateAlertSettings(hana, { enabled: false });
  await mio.enterSpace(mio.freeSpaceId);
  const page = await openApp(hana, { reducedMotion: 'reduce' });

  async function checkScreen(screenName, loadedContent) {
    await expect(loadedContent).toBeVisible();
    expect.soft(await findAxeViolations(page), screenName).toEqual([]);
    expect.soft(await findSmallControls(page), screenName).toEqual([]);
  }

  await checkScreen('Home', page.getByText('1/20'));
  await openTab(page, 'Settings');
  await checkScreen('Settings', page.getByRole('switch').first());
  await openTab(page, 'Friends');
  const friendRow = page.getByRole('button', { name: 'In Mio’s Free space' });
  await checkScreen('Friends', friendRow);
  await friendRow.click();
  await checkScreen('Space detail', getButton(page, 'Enter'));
  await getButton(page, 'Enter').click();
  await checkScreen('Call', getButton(page, 'Leave'));
});
