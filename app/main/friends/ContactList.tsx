import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { GroupedRow } from '@/components/GroupedRow';
import { SectionHeading } from '@/components/SectionHeading';
import type { Contact } from '@/domain/models';
import { spacing } from '@/styles';
import { ContactRow } from './ContactRow';
import { EmptyContactList } from './EmptyContactList';
import { IncomingRequestRow } from './IncomingRequestRow';
import { useContactSections } from './useContactSections';

interface ContactListProps {
  contacts: Contact[];
  /** The search that produced `contacts`. */
  query?: string;
  header?: ReactElement;
}

export function ContactList({ contacts, query, header }: ContactListProps) {
  const { t } = useTranslation();
  const { sections, spacesByOccupant, isStatusKnown } =
    useContactSections(contacts);

  function renderContact(contact: Contact) {
    if (contact.relation === 'incoming') {
      return <IncomingRequestRow contact={contact} />;
    }
    const isFriend = contact.relation === 'friend';
    return (
      <ContactRow
        contact={contact}
        space={isFriend ? spacesByOccupant.get(contact.userId) : undefined}
        isStatusKnown={isStatusKnown}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ userId }) => userId}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyContactList
            icon="people-outline"
            title={t('friends.empty.title')}
            message={t('friends.empty.message')}
            query={query}
          />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={t(`friends.sections.${section.key}`)}
          detail={String(section.data.length)}
        />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          {renderContact(item)}
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  empty: { paddingTop: spacing.xl },
});
