export const workColors = {
  phaseTop: '#0D1833',
  phaseBottom: '#1A2E59',
  phaseSurface: '#23375F',
  phaseSurfaceMuted: '#364A75',
  phaseTrack: '#364A75',
  phaseText: '#F6F3EC',
  phaseTextSecondary: '#B3C0DB',
  phaseProgress: '#F6C987',
  phaseAction: '#F6C987',
  phaseWorkMark: '#F6C987',
  phaseBreakMark: '#86D6A2',
};

export type PhaseColors = typeof workColors;

export const lightBreakColors: PhaseColors = {
  phaseTop: '#E9F5E7',
  phaseBottom: '#CFE8D2',
  phaseSurface: '#F7FBF6',
  phaseSurfaceMuted: '#DCEEDC',
  phaseTrack: '#B3D5B9',
  phaseText: '#143521',
  phaseTextSecondary: '#3D5F48',
  phaseProgress: '#1B7F3B',
  // Darker than phaseProgress, which is below 4.5:1 as text on phaseBottom.
  phaseAction: '#166C32',
  phaseWorkMark: '#364A75',
  phaseBreakMark: '#1B7F3B',
};

export const darkBreakColors: PhaseColors = {
  phaseTop: '#0F2017',
  phaseBottom: '#183524',
  phaseSurface: '#21402E',
  phaseSurfaceMuted: '#2B4D39',
  phaseTrack: '#345843',
  phaseText: '#EEF7EE',
  phaseTextSecondary: '#AFCDB7',
  phaseProgress: '#86D6A2',
  phaseAction: '#86D6A2',
  phaseWorkMark: '#F6C987',
  phaseBreakMark: '#86D6A2',
};

/** Status colours for the dark phases, whose surfaces are lighter than the dark scheme's. */
export const darkPhaseStatusColors = {
  success: '#86D6A2',
  danger: '#FF9AA2',
  dangerSoft: '#4A3050',
};
