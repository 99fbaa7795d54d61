import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import type { Space } from '@/domain/models';
import { spacing } from '@/styles';
import { FriendSpaceChips } from './FriendSpaceChips';
import { GroupedSpace } from './GroupedSpace';
import { isOccupied } from './groupSpaces';
import { NobodyWorkingCard, NoFriendsCard } from './HomeEmptyStates';
import { OccupiedSpace } from './OccupiedSpace';
import { useAsOfLabel } from './useAsOfLabel';
import { useIsStale } from './useIsStale';
import { useSpaceGroups } from './useSpaceGroups';

interface HomeSection {
  key: 'working' | 'own';
  data: Space[];
}

export function HomeList() {
  const { t } = useTranslation();
  const { working, own, vacant } = useSpaceGroups();
  const isStale = useIsStale();
  const asOfLabel = useAsOfLabel(isStale);
  const listRef = useRef<SectionList<Space, HomeSection>>(null);
  useScrollToTop(listRef);

  // Every friend has a Free space that the user may enter.
  const hasFriends = working.length + vacant.length > 0;
  const hasWorkingSection =
    working.length > 0 || (hasFriends && !own.some(isOccupied));
  const sections: HomeSection[] = [{ key: 'own', data: own }];
  if (hasWorkingSection) sections.unshift({ key: 'working', data: working });

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={(space) => space.spaceId}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasFriends ? null : <NoFriendsCard />}
      ListFooterComponent={<FriendSpaceChips spaces={vacant} />}
      renderSectionHeader={({ section }) => {
        const isFirst = section.key === sections[0]?.key;
        return (
          <SectionHeading
            title={t(`home.sections.${section.key}`)}
            detail={isFirst ? asOfLabel : undefined}
            isFirst={isFirst && hasFriends}
          />
        );
      }}
      renderSectionFooter={({ section }) =>
        section.key === 'working' && working.length === 0 ? (
          <NobodyWorkingCard />
        ) : null
      }
      renderItem={({ item: space, index, section }) =>
        section.key === 'working' ? (
          <Card isPadded={false} style={index > 0 && styles.cardGap}>
            <OccupiedSpace space={space} isStale={isStale} />
          </Card>
        ) : (
          <GroupedSpace
            space={space}
            isFirst={index === 0}
            isLast={index === own.length - 1}
            isStale={isStale}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  cardGap: { marginTop: spacing.sm },
});
