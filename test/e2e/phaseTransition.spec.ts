import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';
import { enterCall } from './support/space';

test.describe('the change to a work phase', () => {
  async function startWork({ createUser, openApp }, reducedMotion) {
    const hana = await createUser('Hana');
    const spaceId = hana.freeSpaceId;
    const page = await enterCall(openApp, hana, spaceId, { reducedMotion });
    await hana.call('startFocus', { ...DEFAULT_FOCUS_SETTINGS, spaceId });
    await expect(getButton(page, 'Stop focus')).toBeVisible();
    return page.getByTestId('previous-background');
  }

  test('fades the previous background out', async ({ createUser, openApp }) => {
    const background = await startWork(
      { createUser, openApp },
      'no-preference',
    );

    await expect(background).toHaveCSS('opacity', '0');
  });

  test('is not animated with reduced motion', async ({
    createUser,
    openApp,
  }) => {
    const background = await startWork({ createUser, openApp }, 'reduce');

    await expect(background).toHaveCount(0);
  });
});
