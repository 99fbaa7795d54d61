import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SettingsRow } from '@/components/SettingsRow';
import { languageSchema } from '@/domain/language';
import { useDevice, usePreferences } from '@/hooks/useStores';
import { sizes, spacing } from '@/styles';
import { Footnote } from './Footnote';
import { SubScreenFrame } from './SubScreenFrame';

/** Null follows the device. */
const LANGUAGE_CHOICES = [null, ...languageSchema.options];

export function LanguageScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const selectedChoice = usePreferences((state) => state.languageChoice);
  const updatePreferences = usePreferences((state) => state.updatePreferences);

  return (
    <SubScreenFrame title={t('settings.language.title')}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <RowGroup dividerInset="text">
          {LANGUAGE_CHOICES.map((choice) => {
            const name = t(
              `settings.language.names.${choice ?? device.getLanguage()}`,
            );
            const isSelected = choice === selectedChoice;
            return (
              <SettingsRow
                key={choice ?? 'device'}
                role="radio"
                aria-checked={isSelected}
                title={choice ? name : t('settings.language.deviceDefault')}
                subtitle={choice ? undefined : name}
                minHeight={sizes.listRow}
                trailing={
                  isSelected && (
                    <Icon name="checkmark" size={24} color="primary" />
                  )
                }
                onPress={() => {
                  device.playHaptic('selection');
                  updatePreferences({ languageChoice: choice });
                }}
              />
            );
          })}
        </RowGroup>
        <Footnote text={t('settings.language.note')} />
      </ScreenScroll>
    </SubScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
