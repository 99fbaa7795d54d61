import { useTranslation } from 'react-i18next';
import type { MenuOption } from '@/components/OptionMenu';
import type { Contact } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useUserStores } from '@/hooks/useStores';
import { usePersonOptions } from './usePersonOptions';

/** The menu for a friend or a request. `isPending` covers removal and blocking. */
export function useContactOptions(contact: Contact) {
  const { userId, displayName, relation } = contact;
  const { t } = useTranslation();
  const { social } = useUserStores();
  const showError = useErrorToast();
  const { muteOption, blockOption, isMuted, isBlocking } =
    usePersonOptions(contact);
  const remove = useAction(() => social.removeFriend(userId), showError);

  const unfriendOption: MenuOption = {
    label: t('friends.unfriend.label'),
    icon: 'person-remove-outline',
    isDestructive: true,
    confirmation: {
      title: t('friends.unfriend.title', { name: displayName }),
      message: t('friends.unfriend.message'),
      confirmLabel: t('friends.unfriend.label'),
    },
    onSelect: remove.run,
  };
  const isIncoming = relation === 'incoming';
  const closeRequestOption: MenuOption = {
    label: t(
      isIncoming ? 'friends.menu.declineRequest' : 'friends.menu.cancelRequest',
    ),
    icon: 'close-circle-outline',
    onSelect: remove.run,
  };
  const blockRequestOption = isIncoming
    ? { ...blockOption, label: t('friends.menu.declineAndBlock') }
    : blockOption;

  return {
    options:
      relation === 'friend'
        ? [muteOption, unfriendOption, blockOption]
        : [closeRequestOption, blockRequestOption],
    isMuted,
    isPending: remove.isPending || isBlocking,
  };
}
