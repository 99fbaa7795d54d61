import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/styles';
import { AppText } from './AppText';
import type { LabeledAction } from './LabeledAction';
import { TextLink } from './TextLink';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  description?: string;
  action?: LabeledAction;
  /** Reduces the space above, for a heading directly below a title bar. */
  isFirst?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  detail,
  description,
  action,
  isFirst = false,
  style,
}: SectionHeadingProps) {
  return (
    <View style={[styles.section, isFirst && styles.first, style]}>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="subhead" color="textSecondary">
            {detail}
          </AppText>
        )}
        {action && <TextLink label={action.label} onPress={action.onPress} />}
      </View>
      {Boolean(description) && (
        <AppText variant="subhead" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  first: { paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
