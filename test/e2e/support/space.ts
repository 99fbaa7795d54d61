import { expect } from '@playwright/test';
import { formatLink } from '@/domain/links';
import { getButton } from './navigation';

/** Opens the app through a link to `spaceId`. `options` are those of `openApp`. */
export function openSpace(openApp, user, spaceId, options = {}) {
  const link = formatLink({ kind: 'space', spaceId });
  return openApp(user, { link, ...options });
}

/** Like `openSpace`, then enters. Requires the English interface. */
export async function enterCall(openApp, user, spaceId, options?) {
  const page = await openSpace(openApp, user, spaceId, options);
  await getButton(page, 'Enter').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  return page;
}
