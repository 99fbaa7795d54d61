import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '@/styles';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { ThemedInput } from './ThemedInput';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  clearLabel: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  clearLabel,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.searchField }]}>
      <Icon name="search-outline" color="textSecondary" />
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <RoundButton
          label={clearLabel}
          icon="close-circle"
          variant="plainSecondary"
          size={sizes.touchTarget}
          iconSize={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radii.full,
  },
});
