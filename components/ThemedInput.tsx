import type { ComponentType, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, sizes, spacing, typography, useTheme } from '@/styles';

/** `maxLength` is omitted: it counts UTF-16 code units and truncates IME composition. */
export interface ThemedInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  /** Replaces `TextInput`, for example inside a bottom sheet. */
  InputComponent?: ComponentType<TextInputProps>;
}

/** The borderless input inside `TextField` and `SearchField`. */
export function ThemedInput({
  InputComponent = TextInput,
  style,
  ...inputProps
}: ThemedInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <InputComponent
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
