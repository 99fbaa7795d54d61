import { formatLink } from '@/domain/links';

/** Opens the app through a link to `spaceId`. `options` are those of `openApp`. */
export function openSpace(openApp, user, spaceId, options = {}) {
  const link = formatLink({ kind: 'space', spaceId });
  return openApp(user, { link, ...options });
}
