import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import type { Contact } from '@/domain/models';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useUserStores } from '@/hooks/useStores';
import { SubScreenFrame } from '../settings/SubScreenFrame';
import { EmptyContactList } from './EmptyContactList';
import { PersonActionsRow } from './PersonActionsRow';
import { PersonList } from './PersonList';
import { useContactSearch } from './useContactSearch';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const { matches: blockedContacts } = useContactSearch('blocked');
  return (
    <SubScreenFrame title={t('friends.blocked.title')}>
      <PersonList
        people={blockedContacts}
        description={t('friends.blocked.description')}
        renderRow={(contact) => <BlockedUserRow contact={contact} />}
        ListEmptyComponent={
          <EmptyContactList
            icon="ban-outline"
            title={t('friends.blocked.emptyTitle')}
            message={t('friends.blocked.emptyMessage')}
          />
        }
      />
    </SubScreenFrame>
  );
}

function BlockedUserRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { social } = useUserStores();
  const { openDialog, dialogProps } = useConfirmation(() =>
    social.unblockUser(contact.userId),
  );
  const displayName = contact.displayName || t('friends.blocked.unnamed');

  return (
    <>
      <PersonActionsRow person={{ ...contact, displayName }}>
        <PillButton
          label={t('friends.blocked.unblock')}
          accessibilityHint={displayName}
          variant="muted"
          size="small"
          onPress={openDialog}
        />
      </PersonActionsRow>
      <ConfirmDialog
        {...dialogProps}
        title={t('friends.blocked.unblockTitle', { name: displayName })}
        message={t('friends.blocked.unblockMessage')}
        confirmLabel={t('friends.blocked.unblock')}
      />
    </>
  );
}
