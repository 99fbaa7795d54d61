import { avatarSizes } from '@/styles';

/** Above this count, tiles become narrow and the focus screen shows a grid instead of rows. */
export const MAX_WIDE_TILE_COUNT = 6;
export const FOCUS_GRID_COLUMN_COUNT = 5;

const DIAL_SIZE_RANGE = { min: 168, max: 264 };
const HERO_AVATAR_SIZE = 112;
const AVATAR_SIZES = [HERO_AVATAR_SIZE, avatarSizes.tile, avatarSizes.profile];
/** The largest share of a tile that its avatar may take. */
const AVATAR_TO_TILE_RATIO = { width: 0.68, height: 0.5 };
/** The waiting card takes the rest. */
const SINGLE_TILE_HEIGHT_RATIO = 0.38;

export interface Size {
  width: number;
  height: number;
}

function getColumnCount(participantCount: number): number {
  if (participantCount <= 2) return 1;
  if (participantCount <= MAX_WIDE_TILE_COUNT) return 2;
  return participantCount <= 12 ? 3 : 4;
}

/** Chooses the columns and the largest avatar with which the tiles fit `area`. */
export function getTileLayout(participantCount: number, area: Size) {
  const columnCount = getColumnCount(participantCount);
  const tileHeight =
    participantCount === 1
      ? area.height * SINGLE_TILE_HEIGHT_RATIO
      : area.height / Math.ceil(participantCount / columnCount);
  const maxAvatarSize = Math.min(
    (area.width / columnCount) * AVATAR_TO_TILE_RATIO.width,
    tileHeight * AVATAR_TO_TILE_RATIO.height,
    columnCount === 1 ? HERO_AVATAR_SIZE : avatarSizes.tile,
  );
  return {
    columnCount,
    avatarSize:
      AVATAR_SIZES.find((size) => size <= maxAvatarSize) ?? avatarSizes.grid,
    hasEmptyCell: participantCount % columnCount !== 0,
  };
}

/** The dial takes `freeHeight`, within its limits. Below the minimum, the screen scrolls. */
export function getDialSize(freeHeight: number): number {
  const { min, max } = DIAL_SIZE_RANGE;
  return Math.round(Math.min(max, Math.max(min, freeHeight)));
}
