import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from '@/components/buttonVariants';
import type { IconName } from '@/components/Icon';
import type { LabeledAction } from '@/components/LabeledAction';
import { useAudio, useCall, useDevice } from '@/hooks/useStores';

export interface CallButton extends LabeledAction {
  icon: IconName;
  variant: ButtonVariant;
  disabled?: boolean;
}

/** `unmutedVariant` must contrast with the background of the button. */
export function useMuteButton(unmutedVariant: ButtonVariant): CallButton {
  const { t } = useTranslation();
  const device = useDevice();
  const muteReason = useAudio((state) => state.muteReason);
  const toggleMute = useAudio((state) => state.toggleMute);
  const isListenOnly = muteReason === 'permission';
  const mutedLabel = isListenOnly ? 'listenOnly' : 'unmute';
  return {
    label: t(`space.controls.${muteReason ? mutedLabel : 'mute'}`),
    icon: muteReason ? 'mic-off-outline' : 'mic-outline',
    variant: muteReason ? 'inverse' : unmutedVariant,
    disabled: isListenOnly,
    onPress() {
      device.playHaptic('impact');
      toggleMute();
    },
  };
}

export function useLeaveButton(variant: ButtonVariant): CallButton {
  const { t } = useTranslation();
  const device = useDevice();
  const leave = useCall((state) => state.leave);
  return {
    label: t('space.controls.leave'),
    icon: 'log-out-outline',
    variant,
    onPress() {
      device.playHaptic('impact');
      void leave();
    },
  };
}
