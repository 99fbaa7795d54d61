export const SPACE_ICONS = {
  room: { icon: 'key-outline', color: 'primary', fill: 'primarySoft' },
  free: { icon: 'cafe-outline', color: 'onStoneSecondary', fill: 'stone' },
} as const;
