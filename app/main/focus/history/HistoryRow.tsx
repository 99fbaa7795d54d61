import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { FocusRecord } from '@/domain/models';
import { spacing } from '@/styles';
import { useRecordText } from './useRecordText';

const MAX_NAME_COUNT = 3;

interface HistoryRowProps {
  record: FocusRecord;
  timeRange: string;
  duration: string;
}

export function HistoryRow({ record, timeRange, duration }: HistoryRowProps) {
  const { t } = useTranslation();
  const { getTitle, formatCompanions } = useRecordText();
  const { goal, goalDone } = record;
  const names = formatCompanions(record, MAX_NAME_COUNT);

  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <AppText weight="semibold" style={styles.text}>
          {getTitle(record)}
        </AppText>
        <AppText weight="medium">{duration}</AppText>
      </View>
      <AppText variant="subhead" color="textSecondary">
        {names ? t('history.timeWithNames', { timeRange, names }) : timeRange}
      </AppText>
      {Boolean(goal) && (
        <View style={styles.goal}>
          <View
            // A layout-only view is flattened, together with its label.
            collapsable={false}
            role="img"
            aria-label={t(goalDone ? 'history.goalDone' : 'history.goalOpen')}
          >
            <Icon
              name={goalDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={18}
              color={goalDone ? 'success' : 'textSecondary'}
            />
          </View>
          <AppText variant="subhead" style={styles.text}>
            {goal}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  goal: { flexDirection: 'row', gap: 6, marginTop: spacing.xs },
  text: { flex: 1 },
});
