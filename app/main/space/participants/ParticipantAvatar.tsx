import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import type { Person } from '@/domain/models';
import { avatarSizes, radii, useTheme } from '@/styles';
import { isDisconnected, type VoiceState } from './voiceState';

const BADGES = {
  speaking: null,
  micOn: null,
  micOff: { icon: 'mic-off', fill: 'textSecondary' },
  connecting: { icon: 'ellipsis-horizontal', fill: 'textSecondary' },
  unreachable: { icon: 'alert', fill: 'warning' },
} as const;
const LARGE_METRICS = { ringWidth: 3, ringOutset: 6, badgeSize: 32 };
const SMALL_METRICS = { ringWidth: 2.5, ringOutset: 4.5, badgeSize: 22 };

interface ParticipantAvatarProps {
  person: Person;
  voiceState: VoiceState;
  size: number;
  hasBadge?: boolean;
}

/** The speaking ring and the badge overflow `size`, so neither shifts the layout. */
export function ParticipantAvatar({
  person,
  voiceState,
  size,
  hasBadge = true,
}: ParticipantAvatarProps) {
  const { colors } = useTheme();
  const { ringWidth, ringOutset, badgeSize } =
    size >= avatarSizes.tile ? LARGE_METRICS : SMALL_METRICS;
  const badge = hasBadge ? BADGES[voiceState] : null;

  return (
    <View aria-hidden>
      {voiceState === 'speaking' && (
        <View
          style={[
            styles.ring,
            {
              margin: -ringOutset,
              borderWidth: ringWidth,
              borderColor: colors.success,
            },
          ]}
        />
      )}
      <View style={isDisconnected(voiceState) && styles.dimmed}>
        <Avatar user={person} size={size} />
      </View>
      {badge && (
        <View
          style={[
            styles.badge,
            {
              width: badgeSize,
              height: badgeSize,
              backgroundColor: colors[badge.fill],
              borderColor: colors.surface,
            },
          ]}
        >
          <Icon name={badge.icon} size={badgeSize * 0.55} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.full },
  dimmed: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
});
