import { StyleSheet, View } from 'react-native';
import { getTouchTargetMargin, radii, spacing, useTheme } from '@/styles';
import { AppText } from './AppText';
import { getButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';
import { Spinner } from './Spinner';

const SIZE_METRICS = {
  small: { minHeight: 36, textVariant: 'subhead', iconSize: 18, gap: 6 },
  medium: { minHeight: 48, textVariant: 'body', iconSize: 20, gap: 8 },
  large: { minHeight: 56, textVariant: 'heading', iconSize: 24, gap: 8 },
} as const;

interface PillButtonProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_METRICS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. The button keeps its size. */
  isPending?: boolean;
}

export function PillButton({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isPending = false,
  disabled,
  style,
  ...targetProps
}: PillButtonProps) {
  const { colors } = useTheme();
  const { minHeight, textVariant, iconSize, gap } = SIZE_METRICS[size];
  const { fill, content, outline } = getButtonColors(
    variant,
    Boolean(disabled) && !isPending,
  );

  return (
    <View style={style}>
      <PressTarget
        aria-label={label}
        aria-busy={isPending}
        disabled={disabled || isPending}
        style={{ marginVertical: getTouchTargetMargin(minHeight) }}
        {...targetProps}
      >
        <View
          style={[
            styles.pill,
            {
              minHeight,
              backgroundColor: colors[fill],
              borderColor: colors[outline ?? fill],
            },
          ]}
        >
          <View style={[styles.content, { gap }, isPending && styles.hidden]}>
            {icon && <Icon name={icon} size={iconSize} color={content} />}
            <AppText
              variant={textVariant}
              weight="semibold"
              color={content}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
            {trailingIcon && (
              <Icon name={trailingIcon} size={iconSize} color={content} />
            )}
          </View>
          {isPending && (
            <View style={[StyleSheet.absoluteFill, styles.content]}>
              <Spinner color={content} />
            </View>
          )}
        </View>
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
