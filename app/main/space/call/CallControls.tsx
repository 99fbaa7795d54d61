import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { RunningPhase } from '@/domain/runningPhase';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAudio, useCall, useDevice, useFocus } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { useLeaveButton, useMuteButton } from '../useCallButtons';
import { CallControl } from './CallControl';

export const CALL_CONTROLS_HEIGHT = 102;

interface CallControlsProps {
  phaseKind: RunningPhase['kind'] | null;
  onStartFocus: () => void;
}

function StopFocusControl({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const stopFocus = useFocus((state) => state.stopFocus);
  const { openDialog, dialogProps } = useConfirmation(stopFocus);
  return (
    <>
      <CallControl
        label={t('space.controls.stopFocus')}
        icon="stop"
        variant="surface"
        disabled={disabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('space.stopFocus.title')}
        message={t('space.stopFocus.message')}
        confirmLabel={t('space.controls.stopFocus')}
        cancelLabel={t('space.stopFocus.cancel')}
        isDestructive
      />
    </>
  );
}

export function CallControls({ phaseKind, onStartFocus }: CallControlsProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const muteButton = useMuteButton('surface');
  const leaveButton = useLeaveButton(
    phaseKind === 'work' ? 'dangerSoft' : 'danger',
  );
  const isReconnecting = useCall(({ status }) => status === 'reconnecting');
  const isSpeakerOn = useAudio((state) => state.isSpeakerOn);
  const toggleSpeaker = useAudio((state) => state.toggleSpeaker);

  return (
    <View style={styles.controls}>
      <CallControl {...muteButton} />
      <CallControl
        label={t('space.controls.speaker')}
        icon="volume-high-outline"
        variant={isSpeakerOn ? 'inverse' : 'surface'}
        isOn={isSpeakerOn}
        onPress={() => {
          device.playHaptic('selection');
          toggleSpeaker();
        }}
      />
      {phaseKind ? (
        <StopFocusControl disabled={isReconnecting} />
      ) : (
        <CallControl
          label={t('space.controls.startFocus')}
          icon="timer-outline"
          variant="primary"
          disabled={isReconnecting}
          onPress={onStartFocus}
        />
      )}
      <CallControl {...leaveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: CALL_CONTROLS_HEIGHT,
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
});
