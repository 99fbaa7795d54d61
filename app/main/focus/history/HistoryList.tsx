import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupedRow } from '@/components/GroupedRow';
import { SectionHeading } from '@/components/SectionHeading';
import type { HistoryDay } from '@/domain/focusHistory';
import { useClockFormat } from '@/hooks/useClockFormat';
import { spacing } from '@/styles';
import { HistoryRow } from './HistoryRow';
import { PageStatus } from './PageStatus';
import type { History } from './useHistoryDays';
import { useHistoryFormat } from './useHistoryFormat';
import { WeekChart } from './WeekChart';

interface HistoryListProps {
  history: History;
  days: HistoryDay[];
}

export function HistoryList({ history, days }: HistoryListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatTime } = useClockFormat();
  const { formatDay, formatMinutes } = useHistoryFormat(history.today);
  const sections = days.map(({ day, workMinutes, entries }, index) => ({
    key: String(day),
    data: entries,
    title: formatDay(day),
    // The next page may add to the oldest day.
    total:
      history.hasNextPage && index === days.length - 1
        ? undefined
        : formatMinutes(workMinutes),
  }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ record }) => record.sessionId}
      stickySectionHeadersEnabled={false}
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
      ListHeaderComponent={WeekChart}
      ListFooterComponent={
        history.hasNextPage ? <PageStatus history={history} /> : null
      }
      onEndReached={() => {
        if (!history.error) void history.loadNextPage();
      }}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.title} detail={section.total} />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          dividerInset="text"
        >
          <HistoryRow
            record={item.record}
            timeRange={t('history.timeRange', {
              start: formatTime(item.startMs),
              end: formatTime(item.endMs),
            })}
            duration={formatMinutes(item.workMinutes)}
          />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
