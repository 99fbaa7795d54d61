import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, ThemePhaseContext, useTheme } from '@/styles';
import { Divider, type DividerInset } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: DividerInset;
  children: ReactNode;
}

/** One row's section of a card, so that the rows of a virtualised list form one card. */
export function GroupedRow({
  isFirst,
  isLast,
  dividerInset = 'avatar',
  children,
}: GroupedRowProps) {
  const { colors } = useTheme();
  const phase = useContext(ThemePhaseContext);
  const borderColor = phase ? colors.surface : colors.border;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor },
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginBottom: -1 },
});
