import type { ReactNode } from 'react';
import { ThemePhaseContext, type ThemePhase } from '@/styles';

interface PhaseThemeProps {
  /** Null selects the plain light or dark theme, also inside another phase. */
  phase: ThemePhase | null;
  children: ReactNode;
}

/** Makes `useTheme` return the colours of `phase` in `children`. */
export function PhaseTheme({ phase, children }: PhaseThemeProps) {
  return <ThemePhaseContext value={phase}>{children}</ThemePhaseContext>;
}
