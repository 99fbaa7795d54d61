import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { AppText } from '@/components/AppText';
import { AvatarStack } from '@/components/AvatarStack';
import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import type { Space } from '@/domain/models';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useProfile } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { FocusBadge } from '../focus/FocusBadge';
import { EnterButton } from './EnterButton';
import { SPACE_ICONS } from './spaceIcons';
import { formatOccupancy, formatOccupantNames } from './spaceText';

const INITIAL_BUTTON_SIZE = { width: 76, height: 36 };

interface OccupiedSpaceProps {
  space: Space;
  /** Whether `space` may be out of date. */
  isStale: boolean;
}

/**
 * The content of an occupied space's card. Controls cannot nest, so Enter is a
 * sibling drawn over a spacer of its own size.
 */
export const OccupiedSpace = memo(function OccupiedSpace({
  space,
  isStale,
}: OccupiedSpaceProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { userId } = useProfile();
  const title = useSpaceTitle()(space);
  const [{ width, height }, setButtonSize] = useState(INITIAL_BUTTON_SIZE);
  const { spaceId, type, occupants, focus } = space;

  return (
    <View>
      <PressTarget
        style={styles.content}
        onPress={() => openSpace(navigation, spaceId)}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading">{title}</AppText>
            <View style={styles.type}>
              <Icon
                name={SPACE_ICONS[type].icon}
                size={14}
                color="textSecondary"
              />
              <AppText
                variant="subhead"
                color="textSecondary"
                style={styles.typeText}
              >
                {`${t(`common.spaceType.${type}`)} · `}
                <AppText variant="subhead" weight="semibold">
                  {formatOccupancy(space)}
                </AppText>
              </AppText>
            </View>
          </View>
          <FocusBadge session={focus} isStale={isStale} />
        </View>
        <View style={styles.footer}>
          <View style={styles.people}>
            <AvatarStack users={occupants} />
            <AppText
              variant="subhead"
              color="textSecondary"
              numberOfLines={2}
              style={styles.names}
            >
              {formatOccupantNames(t, occupants, userId)}
            </AppText>
          </View>
          <View style={{ width, height }} />
        </View>
      </PressTarget>
      <View
        style={styles.button}
        onLayout={(event) => setButtonSize(event.nativeEvent.layout)}
      >
        <EnterButton spaceId={spaceId} spaceTitle={title} />
      </View>
    </View>
  );
});

const VERTICAL_PADDING = 14;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: VERTICAL_PADDING },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  titles: { maxWidth: '100%' },
  type: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
  typeText: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  people: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  names: { maxWidth: '100%' },
  button: { position: 'absolute', end: spacing.lg, bottom: VERTICAL_PADDING },
});
