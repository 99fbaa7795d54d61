import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SettingsRow } from '@/components/SettingsRow';
import { TitleBar } from '@/components/TitleBar';
import { useDevice, usePreferences } from '@/hooks/useStores';
import type { Chime } from '@/services/device/Device';
import { playPhaseSignal } from '@/stores/focus/phaseSignal';
import { spacing } from '@/styles';

const OPTIONS = [
  { signal: 'sound', icon: 'volume-high-outline' },
  { signal: 'vibration', icon: 'phone-portrait-outline' },
  { signal: 'off', icon: 'volume-mute-outline' },
] as const;

const CHIMES = [
  { chime: 'work', icon: 'moon-outline' },
  { chime: 'break', icon: 'leaf-outline' },
  { chime: 'finish', icon: 'flag-outline' },
] as const;

export function FocusSignalScreen({
  navigation,
}: MainScreenProps<'FocusSignal'>) {
  const { t } = useTranslation();
  const device = useDevice();
  const focusSignal = usePreferences((state) => state.focusSignal);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const hasSound = focusSignal === 'sound';
  const isOff = focusSignal === 'off';

  async function previewChime(chime: Chime) {
    const wasAudible = await playPhaseSignal(device, focusSignal, chime);
    if (hasSound && !wasAudible) {
      Toast.show({ type: 'error', text1: t('focus.signal.previewFailed') });
    }
  }

  return (
    <ScreenFrame>
      <TitleBar
        title={t('focus.signal.title')}
        exit={{
          kind: 'back',
          label: t('common.back'),
          onPress: () => navigation.goBack(),
        }}
      />
      <ScreenScroll>
        <SectionHeading title={t('focus.signal.heading')} isFirst />
        <RowGroup dividerInset="icon">
          {OPTIONS.map(({ signal, icon }) => (
            <SettingsRow
              key={signal}
              role="radio"
              aria-checked={signal === focusSignal}
              icon={icon}
              title={t(`focus.signal.option.${signal}`)}
              trailing={<CheckMark isChecked={signal === focusSignal} />}
              onPress={() => updatePreferences({ focusSignal: signal })}
            />
          ))}
        </RowGroup>
        <AppText variant="subhead" color="textSecondary" style={styles.note}>
          {t(hasSound ? 'focus.signal.soundNote' : 'focus.signal.silentNote')}
        </AppText>

        <SectionHeading title={t('focus.signal.preview')} />
        <RowGroup dividerInset="icon">
          {CHIMES.map(({ chime, icon }) => (
            <SettingsRow
              key={chime}
              leading={
                <Icon
                  name={icon}
                  size={24}
                  color={isOff ? 'textDisabled' : 'primary'}
                />
              }
              title={t(`focus.signal.chime.${chime}`)}
              disabled={isOff}
              trailing={
                <Icon
                  name="play-circle"
                  size={28}
                  color={isOff ? 'textDisabled' : 'primary'}
                />
              }
              onPress={() => previewChime(chime)}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
