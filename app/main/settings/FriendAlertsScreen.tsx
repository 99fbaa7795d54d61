import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { SwitchRow } from '@/components/SwitchRow';
import type { AlertSettings } from '@/domain/documents';
import { useAlerts, useContacts } from '@/hooks/useStores';
import { sizes, spacing } from '@/styles';
import { EmptyContactList } from '../friends/EmptyContactList';
import { PersonList } from '../friends/PersonList';
import { useContactSearch } from '../friends/useContactSearch';
import { PendingAlertSettings } from './PendingAlertSettings';
import { SubScreenFrame } from './SubScreenFrame';
import { useAlertChanges } from './useAlertChanges';

export function FriendAlertsScreen() {
  const { t } = useTranslation();
  const settings = useAlerts((state) => state.settings);
  return (
    <SubScreenFrame title={t('settings.perFriend.title')}>
      {settings ? (
        <FriendAlertList settings={settings} />
      ) : (
        <View style={styles.inset}>
          <PendingAlertSettings />
        </View>
      )}
    </SubScreenFrame>
  );
}

function FriendAlertList({ settings }: { settings: AlertSettings }) {
  const { t } = useTranslation();
  const { setEnabled, setUsersMuted } = useAlertChanges();
  const {
    contacts: friends,
    matches,
    query,
    setQuery,
  } = useContactSearch('friend');
  const areFriendsLoaded = useContacts(({ source }) => source !== 'none');
  const mutedIds = new Set(settings.mutedFriendIds);
  const friendIds = new Set(friends.map(({ userId }) => userId));
  // Guests muted during a call, and former friends. Their names are not readable.
  const otherMutedIds = [...mutedIds].filter((id) => !friendIds.has(id));

  return (
    <>
      {friends.length > 0 && (
        <View style={styles.inset}>
          <SearchField
            label={t('friends.search.label')}
            clearLabel={t('friends.search.clear')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <PersonList
        people={matches}
        description={t('settings.perFriend.description')}
        banner={
          !settings.enabled && (
            <Banner
              tone="info"
              icon="notifications-off-outline"
              title={t('settings.perFriend.disabledTitle')}
              message={t('settings.perFriend.disabledMessage')}
              action={{
                label: t('settings.perFriend.enable'),
                onPress: () => setEnabled(true),
              }}
            />
          )
        }
        renderRow={(friend) => (
          <SwitchRow
            aria-label={friend.displayName}
            title={friend.displayName}
            titleWeight="medium"
            leading={<Avatar user={friend} />}
            minHeight={sizes.listRow}
            isOn={!mutedIds.has(friend.userId)}
            onChange={(isOn) => setUsersMuted([friend.userId], !isOn)}
          />
        )}
        ListEmptyComponent={
          <EmptyContactList
            icon="notifications-outline"
            title={t('friends.empty.title')}
            message={t('settings.perFriend.emptyMessage')}
            query={query}
          />
        }
        ListFooterComponent={
          areFriendsLoaded && otherMutedIds.length > 0 ? (
            <RowGroup style={styles.others}>
              <ListRow
                title={t('settings.perFriend.othersMuted', {
                  count: otherMutedIds.length,
                })}
                titleWeight="medium"
                subtitle={t('settings.perFriend.othersHint')}
                trailing={
                  <PillButton
                    label={t('settings.perFriend.unmuteOthers')}
                    variant="soft"
                    size="small"
                    onPress={() => setUsersMuted(otherMutedIds, false)}
                  />
                }
              />
            </RowGroup>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  others: { marginTop: spacing.xl },
});
