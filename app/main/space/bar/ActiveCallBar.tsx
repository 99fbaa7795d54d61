import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Countdown } from '@/app/main/focus/Countdown';
import { PHASE_ICONS } from '@/app/main/focus/phaseIcons';
import { PhaseRing } from '@/app/main/focus/PhaseRing';
import type { PhaseProps } from '@/app/main/focus/useRemainingTime';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PhaseTheme } from '@/components/PhaseTheme';
import { RoundButton } from '@/components/RoundButton';
import { Spinner } from '@/components/Spinner';
import type { Space } from '@/domain/models';
import { useRunningPhase } from '@/hooks/useServerTime';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useAudio, useCall } from '@/hooks/useStores';
import { sizes } from '@/styles';
import { useLeaveButton, useMuteButton } from '../useCallButtons';
import { BAR_ICON_SIZE, BarFrame } from './BarFrame';

/** In a narrower window, only the mute button shows the microphone state. */
const MIN_WIDTH_FOR_MICROPHONE_TEXT = 375;

interface TimerProps {
  /** Null without a running focus session. */
  timer: PhaseProps | null;
}

function useIsReconnecting(): boolean {
  return useCall(({ status }) => status === 'reconnecting');
}

function CallIcon({ timer }: TimerProps) {
  if (useIsReconnecting()) return <Spinner color="warning" />;
  return timer ? (
    <PhaseRing {...timer} size={BAR_ICON_SIZE} strokeWidth={3}>
      <Icon
        name={PHASE_ICONS[timer.phase.kind]}
        size={16}
        color="phaseProgress"
      />
    </PhaseRing>
  ) : (
    <IconTile
      icon="headset"
      size={BAR_ICON_SIZE}
      color="success"
      fill="successSoft"
      isRound
    />
  );
}

/** Inline text: the state of the call, the time left, and the state of the audio. */
function CallStatus({ timer }: TimerProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isReconnecting = useIsReconnecting();
  const audioText = useAudio(({ voiceStatus, muteReason }) => {
    if (voiceStatus === 'failed') return t('space.bar.noVoice');
    if (isReconnecting || width / fontScale < MIN_WIDTH_FOR_MICROPHONE_TEXT) {
      return null;
    }
    return muteReason ? t('space.bar.muted') : t('space.voice.micOn');
  });
  const activityText = timer
    ? t(`focus.phase.${timer.phase.kind}`)
    : t('space.bar.call');

  return (
    <>
      {isReconnecting ? t('space.reconnecting.title') : activityText}
      {timer && (
        <>
          {' '}
          <Countdown
            {...timer}
            variant="subhead"
            weight="semibold"
            color="primary"
          />
        </>
      )}
      {audioText && ` · ${audioText}`}
    </>
  );
}

export function ActiveCallBar({ space }: { space: Space }) {
  const getTitle = useSpaceTitle();
  const muteButton = useMuteButton('muted');
  const leaveButton = useLeaveButton('dangerSoft');
  const session = space.focus;
  const phase = useRunningPhase(session);
  const timer = session && phase && { session, phase };

  return (
    <PhaseTheme phase={phase?.kind ?? null}>
      <BarFrame
        spaceId={space.spaceId}
        title={getTitle(space)}
        icon={<CallIcon timer={timer} />}
        status={<CallStatus timer={timer} />}
      >
        <RoundButton size={sizes.touchTarget} iconSize={22} {...muteButton} />
        <RoundButton size={sizes.touchTarget} iconSize={22} {...leaveButton} />
      </BarFrame>
    </PhaseTheme>
  );
}
