import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '@/styles';
import { Icon, type IconName } from './Icon';
import type { ButtonAction } from './LabeledAction';
import { PillButton } from './PillButton';
import { Spinner } from './Spinner';
import { TitleBlock } from './TitleBlock';
import { useAnnouncement } from './useAnnouncement';

const ICON_SIZE = 24;
const TONES = {
  info: {
    color: 'primary',
    fill: 'primarySoft',
    icon: 'information-circle-outline',
  },
  success: {
    color: 'success',
    fill: 'successSoft',
    icon: 'checkmark-circle-outline',
  },
  warning: { color: 'warning', fill: 'warningSoft', icon: 'warning-outline' },
  danger: { color: 'danger', fill: 'dangerSoft', icon: 'alert-circle-outline' },
} as const;

export type BannerTone = keyof typeof TONES;

interface BannerProps {
  tone: BannerTone;
  title: string;
  /** Not announced, so it may hold a countdown. */
  message?: string;
  icon?: IconName;
  /** Replaces the icon with a spinner. */
  isPending?: boolean;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  isPending = false,
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { color, fill, icon: defaultIcon } = TONES[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View style={[styles.stripe, { backgroundColor: colors[color] }]} />
      <View
        role="alert"
        accessible
        style={[styles.row, action && styles.topAligned]}
      >
        <View style={styles.icon}>
          {isPending ? (
            <Spinner color={color} />
          ) : (
            <Icon name={icon ?? defaultIcon} size={ICON_SIZE} color={color} />
          )}
        </View>
        <TitleBlock title={title} subtitle={message} />
      </View>
      {action && (
        <PillButton
          {...action}
          icon={undefined}
          trailingIcon={action.icon}
          variant="surfaceLink"
          size="small"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingVertical: 10,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  action: { alignSelf: 'flex-start', marginStart: ICON_SIZE + spacing.md },
});
