export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {
  input: 10,
  card: 12,
  panel: 16,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  titleBar: 52,
  input: 48,
  listRow: 60,
  settingsRow: 48,
} as const;

export const avatarSizes = {
  stack: 32,
  row: 40,
  grid: 44,
  profile: 56,
  tile: 80,
} as const;

/** The margin that makes a full touch target occupy only `visibleSize` in layout. */
export function getTouchTargetMargin(visibleSize: number): number {
  return Math.min(0, (visibleSize - sizes.touchTarget) / 2);
}
