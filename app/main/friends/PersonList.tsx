import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { GroupedRow } from '@/components/GroupedRow';
import type { Contact } from '@/domain/models';
import { spacing } from '@/styles';

interface PersonListProps extends Pick<
  FlatListProps<Contact>,
  'ListEmptyComponent' | 'ListFooterComponent'
> {
  people: Contact[];
  /** Shown above the rows, if there are any. */
  description: string;
  banner?: ReactElement | false;
  renderRow: (contact: Contact) => ReactElement;
}

/** A virtualised card of people that scrolls under the bottom safe area. */
export function PersonList({
  people,
  description,
  banner,
  renderRow,
  ...listProps
}: PersonListProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={people}
      keyExtractor={({ userId }) => userId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {banner}
          {people.length > 0 && (
            <AppText variant="subhead" color="textSecondary">
              {description}
            </AppText>
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === people.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});
