import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/styles';
import { AppText } from './AppText';

interface LargeTitleBarProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeTitleBar({ title, trailing }: LargeTitleBarProps) {
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.titleBar,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
