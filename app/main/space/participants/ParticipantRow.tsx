import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import type { Participant } from '@/domain/models';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useCall, useDevice } from '@/hooks/useStores';
import { avatarSizes, sizes, spacing } from '@/styles';
import { ParticipantAvatar } from './ParticipantAvatar';
import { SpeakingIcon } from './SpeakingIcon';
import { useParticipantState } from './useParticipantState';
import { isDisconnected } from './voiceState';

export const PARTICIPANT_ROW_HEIGHT = 58;
const VOICE_ICONS = {
  micOn: { name: 'mic', color: 'success' },
  micOff: { name: 'mic-off-outline', color: 'textSecondary' },
  connecting: { name: 'ellipsis-horizontal', color: 'textSecondary' },
  unreachable: { name: 'alert-circle-outline', color: 'warning' },
} as const;

interface ParticipantRowProps {
  participant: Participant;
  isInCall: boolean;
  /** Must keep its identity, or every row renders with its parent. */
  onPress: (participant: Participant) => void;
}

function GoalCheckbox({ isChecked }: { isChecked: boolean }) {
  const { t } = useTranslation();
  const device = useDevice();
  const setGoalDone = useCall((state) => state.setGoalDone);
  const showError = useErrorToast();
  return (
    <PressTarget
      role="checkbox"
      aria-label={t('space.goal.done')}
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => {
        device.playHaptic('selection');
        setGoalDone(!isChecked).catch(showError);
      }}
    >
      <CheckMark isChecked={isChecked} fill="success" />
    </PressTarget>
  );
}

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  isInCall,
  onPress,
}: ParticipantRowProps) {
  const { t } = useTranslation();
  const { isSelf, name, voiceState, voiceText, accessibilityLabel } =
    useParticipantState(participant, isInCall);
  const { goal, goalDone } = participant;
  const isEditable = isSelf && isInCall;
  const needsGoal = isEditable && !goal;
  const goalText = needsGoal ? t('space.goal.add') : goal;
  const nameText = isDisconnected(voiceState) ? `${name} · ${voiceText}` : name;

  return (
    <View style={styles.row}>
      <PressTarget
        aria-label={
          needsGoal ? `${accessibilityLabel}, ${goalText}` : accessibilityLabel
        }
        accessibilityHint={isEditable ? t('space.goal.editHint') : undefined}
        disabled={isSelf && !isInCall}
        style={styles.target}
        onPress={() => onPress(participant)}
      >
        <ParticipantAvatar
          person={participant}
          voiceState={voiceState}
          size={avatarSizes.row}
          hasBadge={false}
        />
        <View style={styles.texts}>
          {Boolean(goalText) && (
            <AppText variant="subhead" color="textSecondary" numberOfLines={1}>
              {nameText}
            </AppText>
          )}
          <View style={styles.goal}>
            <AppText
              weight="medium"
              color={needsGoal ? 'primary' : 'text'}
              numberOfLines={2}
              style={styles.goalText}
            >
              {goalText || nameText}
            </AppText>
            {isEditable && (
              <Icon name="create-outline" size={18} color="primary" />
            )}
          </View>
        </View>
      </PressTarget>
      {isEditable && !needsGoal && <GoalCheckbox isChecked={goalDone} />}
      {!isEditable && goalDone && (
        <View style={styles.checkbox}>
          <CheckMark isChecked fill="success" />
        </View>
      )}
      <View style={styles.voiceIcon}>
        {voiceState === 'speaking' ? (
          <SpeakingIcon size={16} />
        ) : (
          <Icon {...VOICE_ICONS[voiceState]} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PARTICIPANT_ROW_HEIGHT,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  goal: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  goalText: { flexShrink: 1 },
  checkbox: {
    width: sizes.touchTarget,
    alignItems: 'center',
    marginEnd: -spacing.xs,
  },
  voiceIcon: { width: 28, alignItems: 'center' },
});
