import type { ColorToken } from '@/styles';

interface ButtonColors {
  fill: ColorToken;
  content: ColorToken;
  outline?: ColorToken;
}

export const buttonVariants = {
  primary: { fill: 'primary', content: 'onPrimary' },
  outline: { fill: 'surface', content: 'text', outline: 'borderStrong' },
  soft: { fill: 'primarySoft', content: 'primary' },
  muted: { fill: 'surfaceMuted', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  surfaceLink: { fill: 'surface', content: 'primary' },
  inverse: { fill: 'text', content: 'background' },
  // Apple requires its sign-in button to be black or white.
  apple: { fill: 'appleButton', content: 'surface' },
  danger: { fill: 'danger', content: 'onPrimary' },
  dangerSoft: { fill: 'dangerSoft', content: 'danger' },
  plain: { fill: 'transparent', content: 'text' },
  plainSecondary: { fill: 'transparent', content: 'textSecondary' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof buttonVariants;

export function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  const enabledColors = buttonVariants[variant];
  if (!isDisabled) {
    return enabledColors;
  }
  return {
    fill: enabledColors.fill === 'transparent' ? 'transparent' : 'surfaceMuted',
    content: 'textDisabled',
  };
}
