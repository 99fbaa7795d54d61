import { useTranslation } from 'react-i18next';
import type { MenuOption } from '@/components/OptionMenu';
import type { Contact } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useAlerts, useUserStores } from '@/hooks/useStores';

/** The menu for a friend or a request. `isPending` covers removal and blocking. */
export function useContactOptions({ userId, displayName, relation }: Contact) {
  const { t } = useTranslation();
  const { social } = useUserStores();
  const showError = useErrorToast();
  const setUserMuted = useAlerts((state) => state.setUserMuted);
  const isMuted = useAlerts(
    ({ settings }) => settings?.mutedFriendIds.includes(userId) ?? false,
  );
  const remove = useAction(() => social.removeFriend(userId), showError);
  const block = useAction(() => social.blockUser(userId), showError);

  const getConfirmation = (key: 'unfriend' | 'block') => ({
    title: t(`friends.${key}.title`, { name: displayName }),
    message: t(`friends.${key}.message`),
    confirmLabel: t(`friends.${key}.label`),
  });

  const muteOption: MenuOption = {
    label: t(isMuted ? 'friends.menu.unmuteAlerts' : 'friends.menu.muteAlerts'),
    icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
    onSelect: () => setUserMuted(userId, !isMuted).catch(showError),
  };
  const unfriendOption: MenuOption = {
    label: t('friends.unfriend.label'),
    icon: 'person-remove-outline',
    isDestructive: true,
    confirmation: getConfirmation('unfriend'),
    onSelect: remove.run,
  };
  const isIncoming = relation === 'incoming';
  const closeRequestOption: MenuOption = {
    label: t(isIncoming ? 'friends.decline' : 'friends.menu.cancelRequest'),
    icon: 'close-circle-outline',
    onSelect: remove.run,
  };
  const blockOption: MenuOption = {
    label: t(
      isIncoming ? 'friends.menu.declineAndBlock' : 'friends.block.label',
    ),
    icon: 'ban-outline',
    isDestructive: true,
    confirmation: getConfirmation('block'),
    onSelect: block.run,
  };

  return {
    options:
      relation === 'friend'
        ? [muteOption, unfriendOption, blockOption]
        : [closeRequestOption, blockOption],
    isMuted,
    isPending: remove.isPending || block.isPending,
  };
}
