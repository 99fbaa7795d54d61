import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countCharacters } from '@/domain/text';
import { radii, sizes, useTheme } from '@/styles';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';

interface TextFieldProps extends ThemedInputProps {
  label: string;
  /** With `hidden`, `label` is only the accessibility label. */
  labelPosition?: 'above' | 'inline' | 'hidden';
  value: string;
  icon?: IconName;
  /** Shows a counter. It does not truncate `value`. */
  characterLimit?: number;
  errorMessage?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelPosition = 'above',
  icon,
  characterLimit,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = errorMessage ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      {labelPosition === 'above' && (
        <AppText variant="subhead" weight="medium">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          Boolean(trailing) && styles.boxWithTrailing,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        {labelPosition === 'inline' && (
          <AppText color={inputProps.value ? 'textSecondary' : 'text'}>
            {label}
          </AppText>
        )}
        <ThemedInput
          aria-label={label}
          accessibilityHint={errorMessage ?? undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )}
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  return (
    <AppText
      variant="subhead"
      color={characterCount > limit ? 'danger' : 'textSecondary'}
    >
      {`${characterCount}/${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.input,
    paddingStart: 14,
    paddingEnd: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  boxWithTrailing: { paddingEnd: 5 },
});
