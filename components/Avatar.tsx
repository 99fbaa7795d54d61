import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import type { Person } from '@/domain/models';
import { getInitial } from '@/domain/text';
import { avatarSizes, fontWeights, getAvatarColor, radii } from '@/styles';

const INITIAL_TO_DIAMETER_RATIO = 0.4;

interface AvatarProps {
  user: Person;
  size?: number;
}

/**
 * The image covers the initial, which therefore shows while it loads or if it fails.
 * Hidden from screen readers: the adjacent text carries the name.
 */
export function Avatar({ user, size = avatarSizes.row }: AvatarProps) {
  const { fill, initial } = getAvatarColor(user.userId);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initial,
          { color: initial, fontSize: size * INITIAL_TO_DIAMETER_RATIO },
        ]}
      >
        {getInitial(user.displayName)}
      </Text>
      {user.avatarUrl ? (
        <Image
          source={{ uri: user.avatarUrl }}
          recyclingKey={user.userId}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  initial: { fontWeight: fontWeights.semibold },
});
