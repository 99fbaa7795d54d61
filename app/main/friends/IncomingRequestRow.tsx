import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionMenu } from '@/components/OptionMenu';
import { PillButton } from '@/components/PillButton';
import type { Contact } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDevice, useUserStores } from '@/hooks/useStores';
import { PersonActionsRow } from './PersonActionsRow';
import { useContactOptions } from './useContactOptions';

export function IncomingRequestRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { social } = useUserStores();
  const device = useDevice();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { options, isPending: isDeclining } = useContactOptions(contact);
  const accept = useAction(async () => {
    await social.acceptFriend(contact.userId);
    device.playHaptic('impact');
  }, useErrorToast());

  return (
    <>
      <PersonActionsRow person={contact}>
        <PillButton
          label={t('friends.decline')}
          accessibilityHint={contact.displayName}
          variant="muted"
          size="small"
          isPending={isDeclining}
          disabled={accept.isPending}
          onPress={() => setIsMenuVisible(true)}
        />
        <PillButton
          label={t('friends.accept')}
          accessibilityHint={contact.displayName}
          size="small"
          isPending={accept.isPending}
          disabled={isDeclining}
          onPress={() => accept.run()}
        />
      </PersonActionsRow>
      <OptionMenu
        isVisible={isMenuVisible}
        title={t('friends.menu.declineTitle', { name: contact.displayName })}
        options={options}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
