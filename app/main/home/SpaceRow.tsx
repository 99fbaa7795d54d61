import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { openSpace } from '@/app/navigation/openSpace';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Space } from '@/domain/models';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { useProfile } from '@/hooks/useStores';
import { SPACE_ICONS } from './spaceIcons';
import { formatOccupancy } from './spaceText';

function formatOwnSubtitle(t: TFunction, space: Space): string {
  return space.type === 'free'
    ? t('home.openToFriends')
    : t('home.roomFriends', { count: space.allowedUserIds.length });
}

function formatFriendSubtitle(t: TFunction, { type, owner }: Space): string {
  return type === 'free'
    ? t('home.openToOwnersFriends')
    : `${t('common.spaceType.room')} · ${owner.displayName}`;
}

export const SpaceRow = memo(function SpaceRow({ space }: { space: Space }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const getSpaceTitle = useSpaceTitle();
  const isOwn = useProfile().userId === space.owner.userId;

  return (
    <ListRow
      title={getSpaceTitle(space)}
      subtitle={
        isOwn ? formatOwnSubtitle(t, space) : formatFriendSubtitle(t, space)
      }
      leading={
        isOwn ? (
          <IconTile {...SPACE_ICONS[space.type]} />
        ) : (
          <Avatar user={space.owner} />
        )
      }
      value={formatOccupancy(space)}
      hasChevron
      onPress={() => openSpace(navigation, space.spaceId)}
    />
  );
});
