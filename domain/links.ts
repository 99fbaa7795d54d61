import { friendCodeSchema } from './codes';
import { idSchema } from './ids';

export const LINK_SCHEME = 'engawa';

export type AppLink =
  { kind: 'space'; spaceId: string } | { kind: 'friend'; friendCode: string };

const LINK_PATTERN = new RegExp(
  `^${LINK_SCHEME}:/{2,3}(space|friend)/([^/?#]+)`,
  'i',
);

export function formatLink(link: AppLink): string {
  const value = link.kind === 'space' ? link.spaceId : link.friendCode;
  return `${LINK_SCHEME}://${link.kind}/${value}`;
}

/** Returns null when `url` is not a well-formed space or friend link. */
export function parseLink(url: string): AppLink | null {
  const [, kind, value] = LINK_PATTERN.exec(url.trim()) ?? [];
  if (kind?.toLowerCase() === 'space') {
    const { data: spaceId } = idSchema.safeParse(value);
    return spaceId ? { kind: 'space', spaceId } : null;
  }
  const { data: friendCode } = friendCodeSchema.safeParse(value);
  return friendCode ? { kind: 'friend', friendCode } : null;
}
