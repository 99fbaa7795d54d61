import { useTranslation } from 'react-i18next';
import type { Participant } from '@/domain/models';
import { useAudio, useCall, useProfile } from '@/hooks/useStores';
import { getOwnVoiceState, getPeerVoiceState } from './voiceState';

/** Selects one participant's state, so that the others' speech causes no render. */
export function useParticipantState(
  participant: Participant,
  isInCall: boolean,
) {
  const { t } = useTranslation();
  const isSelf = useProfile().userId === participant.userId;
  const isReconnecting = useCall(({ status }) => status === 'reconnecting');
  const voiceState = useAudio((audio) => {
    if (!isInCall) return participant.muted ? 'micOff' : 'micOn';
    return isSelf
      ? getOwnVoiceState(audio, participant.userId)
      : getPeerVoiceState(audio, participant, isReconnecting);
  });
  const name = isSelf ? t('common.you') : participant.displayName;
  const voiceText = t(`space.voice.${voiceState}`);
  const accessibilityLabel = [
    name,
    voiceText,
    participant.goal,
    participant.goalDone && t('space.goal.done'),
  ]
    .filter(Boolean)
    .join(', ');
  return { isSelf, name, voiceState, voiceText, accessibilityLabel };
}
