import { applyOpacity } from './colors';
import type { Theme } from './theme';

export const avatarColors = [
  { name: 'clay', fill: '#F3C9B5', initial: '#7A3418' },
  { name: 'ochre', fill: '#F2DCA0', initial: '#664A05' },
  { name: 'moss', fill: '#CFE2B4', initial: '#38541A' },
  { name: 'teal', fill: '#B5E0D8', initial: '#12544B' },
  { name: 'sky', fill: '#BFDBF7', initial: '#144A80' },
  { name: 'iris', fill: '#D3CFF5', initial: '#40368C' },
  { name: 'plum', fill: '#E8C8E6', initial: '#6B2A68' },
  { name: 'rose', fill: '#F7C6CE', initial: '#862238' },
] as const;

type AvatarColor = (typeof avatarColors)[number];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Deterministic, so that `userId` has the same colour on every device. */
export function getAvatarColor(userId: string): AvatarColor {
  let hash = 0;
  for (let index = 0; index < userId.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + userId.charCodeAt(index)) % HASH_MODULUS;
  }
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

/** The translucent tint of a participant tile, to be drawn over `surface`. */
export function getTileTint(userId: string, theme: Theme): string {
  return applyOpacity(getAvatarColor(userId).fill, theme.isDark ? 0.12 : 0.34);
}
