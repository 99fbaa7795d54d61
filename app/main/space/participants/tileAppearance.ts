import { avatarSizes, spacing, type TextVariant, typography } from '@/styles';

export interface TileProps {
  avatarSize: number;
  /** `wide` has a line for the goal or the connection state; `bare` has no background. */
  variant: 'wide' | 'narrow' | 'bare';
}

const VARIANT_SPACING = {
  wide: { gap: 6, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  narrow: { gap: 6, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  bare: { gap: spacing.xs, paddingTop: 6, paddingBottom: 2 },
};
const LARGE_AVATAR_SPACING = { gap: spacing.md, paddingTop: spacing.xl };

/** Wide tiles keep their second line even when it is empty, so that the avatars of a row align. */
const WIDE_TEXT_HEIGHT =
  typography.body.lineHeight + typography.caption.lineHeight;

function getNameVariant({ avatarSize, variant }: TileProps): TextVariant {
  if (variant === 'wide') return 'body';
  return avatarSize >= avatarSizes.tile ? 'subhead' : 'caption';
}

/** The metrics that a participant's tile and the open seats' tile share. */
export function getTileAppearance(props: TileProps) {
  const { avatarSize, variant } = props;
  return {
    nameVariant: getNameVariant(props),
    tileStyle: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingBottom: spacing.xs,
      ...VARIANT_SPACING[variant],
      ...(avatarSize >= avatarSizes.tile && LARGE_AVATAR_SPACING),
    },
    textStyle: {
      alignSelf: 'stretch',
      minHeight: variant === 'wide' ? WIDE_TEXT_HEIGHT : 0,
    },
  } as const;
}
