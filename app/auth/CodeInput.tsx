import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import {
  CodeField,
  type RenderCellOptions,
} from 'react-native-confirmation-code-field';
import { AppText } from '@/components/AppText';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { radii, useTheme } from '@/styles';
import { parseCodeInput } from './parseCodeInput';

/** A larger digit would be wider than its cell on a 320-point screen. */
const MAX_DIGIT_SCALE = 1.5;

interface CodeInputProps {
  ref: Ref<TextInput>;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ ref, code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  function renderCell({ index, symbol, isFocused }: RenderCellOptions) {
    return (
      <View
        key={index}
        aria-hidden
        style={[
          styles.cell,
          { borderColor: hasError ? colors.danger : colors.borderStrong },
          isFocused && [
            styles.focusedCell,
            {
              borderColor: colors.primary,
              backgroundColor: colors.primarySoft,
            },
          ],
        ]}
      >
        {isFocused ? (
          <View style={[styles.caret, { backgroundColor: colors.primary }]} />
        ) : (
          <AppText variant="codeDigit" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
            {symbol}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <CodeField
      ref={ref}
      aria-label={t('auth.code.label')}
      value={code}
      cellCount={SIGN_IN_CODE_LENGTH}
      // The default limit would truncate a pasted code that contains spaces.
      maxLength={undefined}
      // Android offers Paste only on an input that has a caret.
      caretHidden={code !== ''}
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      rootStyle={styles.cells}
      textInputStyle={{ color: colors.transparent }}
      renderCell={renderCell}
      onChangeText={(text) => onChange(parseCodeInput(text, code))}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focusedCell: { borderWidth: 2 },
  caret: { width: 2, height: 26, borderRadius: 1 },
});
