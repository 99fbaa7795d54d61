import { useTranslation } from 'react-i18next';
import type { MenuOption } from '@/components/OptionMenu';
import type { Person } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useAlerts, useUserStores } from '@/hooks/useStores';

/** The menu options that apply to anyone, friend or not. */
export function usePersonOptions({ userId, displayName }: Person) {
  const { t } = useTranslation();
  const { social } = useUserStores();
  const showError = useErrorToast();
  const setUserMuted = useAlerts((state) => state.setUserMuted);
  const isMuted = useAlerts(
    ({ settings }) => settings?.mutedFriendIds.includes(userId) ?? false,
  );
  const block = useAction(() => social.blockUser(userId), showError);

  const muteOption: MenuOption = {
    label: t(isMuted ? 'friends.menu.unmuteAlerts' : 'friends.menu.muteAlerts'),
    icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
    onSelect: () => setUserMuted(userId, !isMuted).catch(showError),
  };
  const blockOption = {
    label: t('friends.block.label'),
    icon: 'ban-outline',
    isDestructive: true,
    confirmation: {
      title: t('friends.block.title', { name: displayName }),
      message: t('friends.block.message'),
      confirmLabel: t('friends.block.label'),
    },
    onSelect: block.run,
  } satisfies MenuOption;

  return { muteOption, blockOption, isMuted, isBlocking: block.isPending };
}
