export const lightColors = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF1',
  border: '#E5E7EB',
  borderStrong: '#848D9A',
  text: '#1F2937',
  textSecondary: '#5B6472',
  textDisabled: '#848D9A',
  primary: '#0A6BCB',
  onPrimary: '#FFFFFF',
  primarySoft: '#E8F2FC',
  chartBar: '#BFDBF7',
  stone: '#E4DAD0',
  onStoneSecondary: '#5E5247',
  success: '#1B7F3B',
  successSoft: '#E6F4EA',
  danger: '#C62839',
  dangerSoft: '#FCECEE',
  warning: '#8A5300',
  warningSoft: '#FDF1DC',
  searchField: '#E5E7EB',
  appleButton: '#000000',
  switchThumb: '#FFFFFF',
  backdrop: '#0D183380',
  shadow: '#0D183329',
  transparent: 'transparent',
};

export type SchemeColors = typeof lightColors;

export const darkColors: SchemeColors = {
  background: '#111418',
  surface: '#1B2027',
  surfaceMuted: '#272E38',
  border: '#2C333D',
  borderStrong: '#6F7A89',
  text: '#F3F4F6',
  textSecondary: '#A3ACB9',
  textDisabled: '#6F7A89',
  primary: '#5EB0FF',
  onPrimary: '#0B1B2E',
  primarySoft: '#182E46',
  chartBar: '#2F5680',
  stone: '#2A2521',
  onStoneSecondary: '#C4B7A9',
  success: '#5BD083',
  successSoft: '#16301F',
  danger: '#FF7B86',
  dangerSoft: '#3A1F25',
  warning: '#F5C272',
  warningSoft: '#35290F',
  searchField: '#272E38',
  appleButton: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: '#000000A6',
  shadow: '#00000080',
  transparent: 'transparent',
};

/** Appends an alpha channel to `hexColor` (#RRGGBB). `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
