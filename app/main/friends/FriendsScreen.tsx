import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/app/main/OfflineBanner';
import { BackInterceptor } from '@/app/navigation/BackInterceptor';
import type { TabScreenProps } from '@/app/navigation/routes';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { RoundButton } from '@/components/RoundButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { TextLink } from '@/components/TextLink';
import { formatFriendCode } from '@/domain/codes';
import { useIsOnline } from '@/hooks/useStores';
import { sizes, spacing } from '@/styles';
import { AddFriendField } from './AddFriendField';
import { ContactList } from './ContactList';
import { FriendCodeCard } from './FriendCodeCard';
import { useContactSearch } from './useContactSearch';

export function FriendsScreen({ route }: TabScreenProps<'Friends'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, setQuery, matches } = useContactSearch(
    'friend',
    'incoming',
    'outgoing',
  );
  const [typedCode, setTypedCode] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const [linkCount, setLinkCount] = useState(0);
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  const linkedText =
    route.params?.friendCode && formatFriendCode(route.params.friendCode);

  function endSearch() {
    setIsSearching(false);
    setQuery('');
  }

  // Each link creates a new `params` object, even when it repeats a code.
  if (linkedText && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setLinkCount(linkCount + 1);
    setTypedCode(linkedText);
    endSearch();
  }

  if (isSearching) {
    return (
      <ScreenFrame edges={['top']} avoidsKeyboard>
        <View style={styles.searchBar}>
          <View style={styles.searchField}>
            <SearchField
              label={t('friends.search.label')}
              clearLabel={t('friends.search.clear')}
              value={query}
              autoFocus
              onChangeText={setQuery}
            />
          </View>
          <TextLink
            label={t('common.cancel')}
            variant="body"
            weight="regular"
            onPress={endSearch}
          />
        </View>
        <ContactList contacts={matches} query={query} />
        <BackInterceptor onBack={endSearch} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame edges={['top']} avoidsKeyboard>
      <LargeTitleBar
        title={t('common.tabs.friends')}
        trailing={
          matches.length > 0 && (
            <RoundButton
              label={t('friends.search.label')}
              icon="search-outline"
              variant="surface"
              iconSize={22}
              onPress={() => setIsSearching(true)}
            />
          )
        }
      />
      <ContactList
        // Remounting scrolls the code field into view when a link arrives.
        key={linkCount}
        contacts={matches}
        header={
          <View style={styles.header}>
            {!isOnline && (
              <OfflineBanner message={t('friends.offlineMessage')} />
            )}
            <FriendCodeCard />
            <AddFriendField
              value={typedCode}
              isFromLink={typedCode === linkedText}
              onChangeText={setTypedCode}
            />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.titleBar,
    paddingHorizontal: spacing.lg,
  },
  searchField: { flex: 1 },
});
