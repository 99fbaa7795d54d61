import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { BackTitleBar } from '@/app/navigation/BackTitleBar';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { StatusMessage } from '@/components/StatusMessage';
import type { Space } from '@/domain/models';
import { useSearch } from '@/hooks/useSearch';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';
import { spacing } from '@/styles';
import { ConnectionBanner } from './ConnectionBanner';
import { GroupedSpace } from './GroupedSpace';
import { useIsStale } from './useIsStale';
import { useSpaceGroups } from './useSpaceGroups';

export function FriendSpacesScreen() {
  const { t } = useTranslation();
  const { working, vacant } = useSpaceGroups();
  const isStale = useIsStale();
  const getSpaceTitle = useSpaceTitle();
  const spaces = useMemo(() => [...working, ...vacant], [working, vacant]);
  const getSearchText = useCallback(
    (space: Space) => `${getSpaceTitle(space)}/${space.owner.displayName}`,
    [getSpaceTitle],
  );
  const { query, setQuery, matches } = useSearch(spaces, getSearchText);
  const emptyState = spaces.length === 0 ? 'empty' : 'noMatch';

  return (
    <ScreenFrame avoidsKeyboard>
      <BackTitleBar title={t('home.sections.friends')} />
      <ConnectionBanner />
      <View style={styles.search}>
        <SearchField
          label={t('home.search.label')}
          clearLabel={t('home.search.clear')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(space) => space.spaceId}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StatusMessage
            icon={spaces.length === 0 ? 'people-outline' : 'search-outline'}
            title={t(`home.search.${emptyState}Title`)}
            message={t(`home.search.${emptyState}Message`)}
          />
        }
        renderItem={({ item: space, index }) => (
          <GroupedSpace
            space={space}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            isStale={isStale}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
