import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import type { Participant } from '@/domain/models';
import {
  applyOpacity,
  avatarSizes,
  getAvatarColor,
  getTileTint,
  radii,
  spacing,
  typography,
  useTheme,
} from '@/styles';
import { ParticipantAvatar } from './ParticipantAvatar';
import { SpeakingIcon } from './SpeakingIcon';
import { useParticipantState } from './useParticipantState';
import { isDisconnected, type VoiceState } from './voiceState';

interface ParticipantTileProps {
  participant: Participant;
  avatarSize: number;
  /** `wide` adds the goal or the connection state; `bare` has no background. */
  variant: 'wide' | 'narrow' | 'bare';
  /** Keeps a line below the name, which aligns this tile with neighbours that use theirs. */
  reservesDetail?: boolean;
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
  reservesDetail = false,
  onPress,
}: ParticipantTileProps) {
  const { name, voiceState, voiceText, accessibilityLabel } =
    useParticipantState(participant, true);
  const { userId, goal, goalDone } = participant;
  const isWide = variant === 'wide';
  const isLarge = avatarSize >= avatarSizes.tile;
  const detail = isDisconnected(voiceState) ? voiceText : goal;
  const narrowNameVariant =
    avatarSize > avatarSizes.grid ? 'subhead' : 'caption';

  return (
    <PressTarget
      aria-label={accessibilityLabel}
      onPress={() => onPress(participant)}
      style={[
        styles.tile,
        variant === 'bare' && styles.bare,
        isWide && styles.wide,
        isLarge && styles.large,
      ]}
    >
      {variant !== 'bare' && (
        <TileBackground userId={userId} voiceState={voiceState} />
      )}
      <ParticipantAvatar
        person={participant}
        voiceState={voiceState}
        size={avatarSize}
      />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          {voiceState === 'speaking' && (
            <SpeakingIcon size={isWide ? 14 : 10} />
          )}
          <AppText
            variant={isWide ? 'body' : narrowNameVariant}
            weight={variant === 'bare' ? 'medium' : 'semibold'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
        {isWide && (Boolean(detail) || reservesDetail) && (
          <AppText
            variant="caption"
            color={voiceState === 'unreachable' ? 'warning' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            style={[
              styles.detail,
              goalDone && detail === goal && styles.doneGoal,
            ]}
          >
            {detail}
          </AppText>
        )}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  bare: { gap: spacing.xs, paddingTop: 6, paddingBottom: 2 },
  wide: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  large: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  background: { position: 'absolute', inset: 0, borderRadius: radii.panel },
  outline: { borderWidth: 1 },
  speakingOutline: { borderWidth: 2 },
  texts: { alignSelf: 'stretch' },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  detail: { minHeight: typography.caption.lineHeight },
  doneGoal: { textDecorationLine: 'line-through' },
});
