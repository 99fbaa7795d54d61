import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import type { Participant } from '@/domain/models';
import {
  applyOpacity,
  getAvatarColor,
  getTileTint,
  radii,
  spacing,
  useTheme,
} from '@/styles';
import { ParticipantAvatar } from './ParticipantAvatar';
import { SpeakingIcon } from './SpeakingIcon';
import { getTileAppearance, type TileProps } from './tileAppearance';
import { useParticipantState } from './useParticipantState';
import { isDisconnected, type VoiceState } from './voiceState';

interface ParticipantTileProps extends TileProps {
  participant: Participant;
  /** Must keep its identity, or every tile renders with its parent. */
  onPress: (participant: Participant) => void;
}

function TileBackground({
  userId,
  voiceState,
}: {
  userId: string;
  voiceState: VoiceState;
}) {
  const theme = useTheme();
  const { colors } = theme;
  const { fill } = getAvatarColor(userId);
  return (
    <View style={[styles.background, { backgroundColor: colors.surface }]}>
      <View
        style={[
          styles.background,
          styles.outline,
          isDisconnected(voiceState)
            ? {
                backgroundColor: colors.surfaceMuted,
                borderColor: colors.border,
              }
            : {
                backgroundColor: getTileTint(userId, theme),
                borderColor: applyOpacity(fill, theme.isDark ? 0.1 : 0.6),
              },
          voiceState === 'speaking' && [
            styles.speakingOutline,
            { borderColor: colors.success },
          ],
        ]}
      />
    </View>
  );
}

export const ParticipantTile = memo(function ParticipantTile({
  participant,
  avatarSize,
  variant,
  onPress,
}: ParticipantTileProps) {
  const { name, voiceState, voiceText, accessibilityLabel } =
    useParticipantState(participant, true);
  const { userId, goal, goalDone } = participant;
  const isWide = variant === 'wide';
  const detail = isDisconnected(voiceState) ? voiceText : goal;
  const { nameVariant, tileStyle, textStyle } = getTileAppearance({
    avatarSize,
    variant,
  });

  return (
    <PressTarget
      aria-label={accessibilityLabel}
      onPress={() => onPress(participant)}
      style={tileStyle}
    >
      {variant !== 'bare' && (
        <TileBackground userId={userId} voiceState={voiceState} />
      )}
      <ParticipantAvatar
        person={participant}
        voiceState={voiceState}
        size={avatarSize}
      />
      <View style={textStyle}>
        <View style={styles.nameRow}>
          {voiceState === 'speaking' && (
            <SpeakingIcon size={isWide ? 14 : 10} />
          )}
          <AppText
            variant={nameVariant}
            weight={variant === 'bare' ? 'medium' : 'semibold'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
        {isWide && Boolean(detail) && (
          <AppText
            variant="caption"
            color={voiceState === 'unreachable' ? 'warning' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            style={goalDone && detail === goal && styles.doneGoal}
          >
            {detail}
          </AppText>
        )}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, borderRadius: radii.panel },
  outline: { borderWidth: 1 },
  speakingOutline: { borderWidth: 2 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  doneGoal: { textDecorationLine: 'line-through' },
});
