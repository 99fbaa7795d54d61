export { artworkColors } from './artworkColors';
export { getAvatarColor, getTileTint } from './avatarColors';
export { applyOpacity } from './colors';
export {
  avatarSizes,
  getTouchTargetMargin,
  radii,
  sizes,
  spacing,
} from './metrics';
export {
  ThemePhaseContext,
  useTheme,
  type ColorToken,
  type Theme,
  type ThemePhase,
} from './theme';
export {
  fontWeights,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
