import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorToken } from '@/styles';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  size?: number;
  fill?: ColorToken;
}

/** Not interactive: the enclosing control carries the role and the checked state. */
export function CheckMark({
  isChecked,
  size = 24,
  fill = 'primary',
}: CheckMarkProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        isChecked
          ? { backgroundColor: colors[fill] }
          : [styles.unchecked, { borderColor: colors.borderStrong }],
      ]}
    >
      {isChecked && (
        <Icon
          name="checkmark"
          size={Math.round(size * 0.7)}
          color="onPrimary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  unchecked: { borderWidth: 1.5 },
});
