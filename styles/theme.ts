import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type SchemeColors } from './colors';
import {
  darkBreakColors,
  darkPhaseStatusColors,
  lightBreakColors,
  workColors,
  type PhaseColors,
} from './phaseColors';

export type ThemePhase = 'work' | 'break';
export type ColorToken = keyof Theme['colors'];

export interface Theme {
  /** Whether the background is dark. True in the work phase in both schemes. */
  isDark: boolean;
  /** Outside a phase, the `phase*` tokens hold the work colours. */
  colors: SchemeColors & PhaseColors;
}

/** Maps the general tokens to `phaseColors`, so that shared components need no phase logic. */
function createPhaseTheme(phaseColors: PhaseColors, isDark: boolean): Theme {
  return {
    isDark,
    colors: {
      ...(isDark ? { ...darkColors, ...darkPhaseStatusColors } : lightColors),
      ...phaseColors,
      background: phaseColors.phaseTop,
      surface: phaseColors.phaseSurface,
      surfaceMuted: phaseColors.phaseSurfaceMuted,
      searchField: phaseColors.phaseSurfaceMuted,
      border: phaseColors.phaseTrack,
      borderStrong: phaseColors.phaseTextSecondary,
      text: phaseColors.phaseText,
      textSecondary: phaseColors.phaseTextSecondary,
      primary: phaseColors.phaseAction,
      primarySoft: phaseColors.phaseSurfaceMuted,
      onPrimary: phaseColors.phaseTop,
    },
  };
}

const workTheme = createPhaseTheme(workColors, true);

export const themes = {
  light: {
    default: { isDark: false, colors: { ...lightColors, ...workColors } },
    work: workTheme,
    break: createPhaseTheme(lightBreakColors, false),
  },
  dark: {
    default: { isDark: true, colors: { ...darkColors, ...workColors } },
    work: workTheme,
    break: createPhaseTheme(darkBreakColors, true),
  },
} satisfies Record<string, Record<ThemePhase | 'default', Theme>>;

export const ThemePhaseContext = createContext<ThemePhase | null>(null);

/** The theme for the system colour scheme and the nearest `PhaseTheme`. */
export function useTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const phase = useContext(ThemePhaseContext);
  return themes[scheme][phase ?? 'default'];
}
