import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { PressTarget } from '@/components/PressTarget';
import { SectionHeading } from '@/components/SectionHeading';
import type { Space } from '@/domain/models';
import { avatarSizes, spacing } from '@/styles';
import { formatOccupancy } from './spaceText';

const MAX_CHIP_COUNT = 8;

const SpaceChip = memo(function SpaceChip({ space }: { space: Space }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { spaceId, type, name, owner } = space;
  return (
    <PressTarget onPress={() => openSpace(navigation, spaceId)}>
      <Card isPadded={false} style={styles.chip}>
        <Avatar user={owner} size={avatarSizes.stack} />
        <View style={styles.text}>
          <AppText variant="subhead" weight="semibold" numberOfLines={1}>
            {type === 'room' ? name : owner.displayName}
          </AppText>
          <AppText variant="caption" weight="regular" color="textSecondary">
            {`${t(`common.spaceType.${type}`)} · ${formatOccupancy(space)}`}
          </AppText>
        </View>
      </Card>
    </PressTarget>
  );
});

/** The first few of `spaces`, and a link to every friend's space. */
export function FriendSpaceChips({ spaces }: { spaces: Space[] }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  if (spaces.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t('home.sections.friends')}
        action={{
          label: t('home.seeAll'),
          onPress: () => navigation.navigate('FriendSpaces'),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fullBleed}
        contentContainerStyle={styles.chips}
      >
        {spaces.slice(0, MAX_CHIP_COUNT).map((space) => (
          <SpaceChip key={space.spaceId} space={space} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    paddingVertical: 7,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
  },
  text: { flexShrink: 1 },
});
