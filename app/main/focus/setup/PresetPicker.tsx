import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import type { FocusSettings } from '@/domain/focusSettings';
import { radii, spacing, useTheme } from '@/styles';

const PRESETS = [
  { name: 'classic', workMin: 25, breakMin: 5 },
  { name: 'deep', workMin: 50, breakMin: 10 },
  { name: 'short', workMin: 15, breakMin: 3 },
] as const;

type Rhythm = Pick<FocusSettings, 'workMin' | 'breakMin'>;

interface PresetPickerProps {
  rhythm: Rhythm;
  onChange(rhythm: Rhythm): void;
}

export function PresetPicker({ rhythm, onChange }: PresetPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = [
    styles.selected,
    { backgroundColor: colors.primarySoft, borderColor: colors.primary },
  ];

  return (
    <View
      role="radiogroup"
      aria-label={t('focus.setup.presets')}
      style={styles.presets}
    >
      {PRESETS.map(({ name, workMin, breakMin }) => {
        const isSelected =
          workMin === rhythm.workMin && breakMin === rhythm.breakMin;
        const title = t(`focus.setup.preset.${name}`);
        return (
          <PressTarget
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${title}, ${t('focus.rhythm', { workMin, breakMin })}`}
            onPress={() => onChange({ workMin, breakMin })}
            style={[
              styles.preset,
              { borderColor: colors.border },
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="heading"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {`${workMin}/${breakMin}`}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {title}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: {
    flex: 1,
    alignItems: 'center',
    minHeight: 64,
    padding: 1,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selected: { padding: 0, borderWidth: 2 },
});
