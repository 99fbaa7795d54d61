import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/styles';

/** Start offsets that align a divider with the text of a row. */
const INSETS = { none: 0, text: 16, icon: 52, avatar: 68 };

export type DividerInset = keyof typeof INSETS;

interface DividerProps {
  inset?: DividerInset;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ inset = 'none', style }: DividerProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.line,
        { marginStart: INSETS[inset], backgroundColor: colors.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
});
