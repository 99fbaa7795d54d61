import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import type { LabeledAction } from '@/components/LabeledAction';
import { formatLink } from '@/domain/links';
import type { Space } from '@/domain/models';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDevice, useProfile } from '@/hooks/useStores';

interface SpaceActions {
  share: LabeledAction;
  /** Null unless the user owns the space and it is a Room. */
  edit: LabeledAction | null;
}

export function useSpaceActions(space: Space): SpaceActions {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const device = useDevice();
  const { userId } = useProfile();
  const showError = useErrorToast();
  const { spaceId, type, name, owner } = space;

  function shareLink() {
    // The recipient reads this title, so it is never "My Free space".
    const title =
      type === 'room'
        ? name
        : t('common.namedFreeSpace', { name: owner.displayName });
    const link = formatLink({ kind: 'space', spaceId });
    device.shareText(t('space.shareMessage', { title, link })).catch(showError);
  }

  return {
    share: { label: t('space.shareLink'), onPress: shareLink },
    edit:
      type === 'room' && owner.userId === userId
        ? {
            label: t('space.edit'),
            onPress: () => navigation.navigate('RoomEditor', { spaceId }),
          }
        : null,
  };
}
