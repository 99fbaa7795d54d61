import { LINK_SCHEME, parseLink } from '@/domain/links';

const EMBEDDED_LINK = new RegExp(`${LINK_SCHEME}:/+friend/[a-z0-9]+`, 'i');

/** Returns the code of a friend link anywhere in `text`, or else `text` itself. */
export function extractFriendCode(text: string): string {
  const [url = ''] = EMBEDDED_LINK.exec(text.normalize('NFKC')) ?? [];
  const link = parseLink(url);
  return link?.kind === 'friend' ? link.friendCode : text;
}
