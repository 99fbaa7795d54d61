import { StyleSheet, View } from 'react-native';
import type { Person } from '@/domain/models';
import { avatarSizes, radii, useTheme } from '@/styles';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

const OUTLINE_WIDTH = 2;
const OVERLAP = 4;
/** Includes the "+N" circle. */
const MAX_CIRCLE_COUNT = 4;

export function AvatarStack({ users }: { users: readonly Person[] }) {
  const { colors } = useTheme();
  const visibleUsers =
    users.length > MAX_CIRCLE_COUNT
      ? users.slice(0, MAX_CIRCLE_COUNT - 1)
      : users;
  const overflowCount = users.length - visibleUsers.length;
  const outlineStyle = [styles.outline, { backgroundColor: colors.surface }];

  return (
    <View aria-hidden style={styles.stack}>
      {visibleUsers.map((user) => (
        <View key={user.userId} style={outlineStyle}>
          <Avatar user={user} size={avatarSizes.stack} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={outlineStyle}>
          <View
            style={[styles.overflow, { backgroundColor: colors.surfaceMuted }]}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color="textSecondary"
              allowFontScaling={false}
            >
              {`+${overflowCount}`}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingStart: OVERLAP },
  outline: {
    padding: OUTLINE_WIDTH,
    margin: -OUTLINE_WIDTH,
    marginStart: -OUTLINE_WIDTH - OVERLAP,
    borderRadius: radii.full,
  },
  overflow: {
    width: avatarSizes.stack,
    height: avatarSizes.stack,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
