import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SettingsRow } from '@/components/SettingsRow';
import { useDevice, usePreferences } from '@/hooks/useStores';
import type { Chime } from '@/services/device/Device';
import { playPhaseSignal } from '@/stores/focus/phaseSignal';
import { Footnote } from '../settings/Footnote';
import { SubScreenFrame } from '../settings/SubScreenFrame';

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

export function FocusSignalScreen() {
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
    <SubScreenFrame title={t('focus.signal.title')}>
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
        <Footnote
          text={t(
            hasSound ? 'focus.signal.soundNote' : 'focus.signal.silentNote',
          )}
        />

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
    </SubScreenFrame>
  );
}
