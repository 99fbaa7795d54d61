import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useTheme } from '@/styles';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { ButtonAction } from './LabeledAction';
import { PillButton } from './PillButton';

interface StatusMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Drawn on a full-width stone band, for use inside an unpadded `Card`. */
  illustration?: ReactNode;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An empty or error state. */
export function StatusMessage({
  title,
  message,
  icon,
  illustration,
  action,
  style,
}: StatusMessageProps) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      {illustration && (
        <View style={[styles.band, { backgroundColor: colors.stone }]}>
          {illustration}
        </View>
      )}
      <View style={styles.content}>
        {icon && (
          <View style={styles.icon}>
            <IconTile
              icon={icon}
              size={64}
              color="onStoneSecondary"
              fill="stone"
              isRound
            />
          </View>
        )}
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.text}
        >
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center" style={styles.text}>
            {message}
          </AppText>
        )}
        {action && <PillButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', padding: spacing.xl, paddingTop: spacing.xxl },
  content: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.xxl },
  icon: { alignSelf: 'center', marginBottom: spacing.sm },
  text: { paddingHorizontal: spacing.lg },
  action: { marginTop: spacing.sm },
});
