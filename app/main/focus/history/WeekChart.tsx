import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getChartTotals, sumWorkMinutes } from '@/domain/focusHistory';
import { spacing, useTheme } from '@/styles';
import { PageStatus } from './PageStatus';
import { useHistoryDays } from './useHistoryDays';
import { useHistoryFormat } from './useHistoryFormat';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
/** The lowest value that fills the chart, so that a small total gets a short bar. */
const MIN_SCALE_MINUTES = 60;
/** Seven columns must fit a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface DayBarProps {
  label: string;
  accessibilityLabel: string;
  workMinutes: number;
  scaleMinutes: number;
  isToday: boolean;
}

function DayBar({
  label,
  accessibilityLabel,
  workMinutes,
  scaleMinutes,
  isToday,
}: DayBarProps) {
  const { colors } = useTheme();
  const filledColor = isToday ? colors.primary : colors.chartBar;
  const textProps = {
    variant: 'caption',
    color: isToday ? 'primary' : 'textSecondary',
    weight: isToday ? 'bold' : 'medium',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.column}
    >
      <AppText {...textProps}>{workMinutes}</AppText>
      <View
        style={[
          styles.bar,
          {
            height: (workMinutes / scaleMinutes) * MAX_BAR_HEIGHT,
            backgroundColor: workMinutes > 0 ? filledColor : colors.border,
          },
        ]}
      />
      <AppText {...textProps} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Minutes of work on each of the last seven local days. */
export function WeekChart() {
  const { t } = useTranslation();
  const history = useHistoryDays('chart');
  const { days, today } = history;
  const { formatDay, formatMinutes, formatWeekday } = useHistoryFormat(today);
  const totals = getChartTotals(days ?? [], today);
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...totals.map(({ workMinutes }) => workMinutes),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('history.chartTitle')}
        </AppText>
        {days && (
          <AppText variant="subhead" color="textSecondary">
            {t('history.total', {
              duration: formatMinutes(sumWorkMinutes(totals)),
            })}
          </AppText>
        )}
      </View>
      <View style={styles.plot}>
        {days ? (
          <View style={styles.columns}>
            {totals.map(({ day, workMinutes }) => (
              <DayBar
                key={day}
                label={day === today ? formatDay(day) : formatWeekday(day)}
                accessibilityLabel={`${formatDay(day)}: ${formatMinutes(workMinutes)}`}
                workMinutes={workMinutes}
                scaleMinutes={scaleMinutes}
                isToday={day === today}
              />
            ))}
          </View>
        ) : (
          <PageStatus history={history} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  plot: { justifyContent: 'flex-end', minHeight: MAX_BAR_HEIGHT + 44 },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: '60%',
    maxWidth: 28,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 6,
  },
  // Wider than its column, so that "Today" never wraps.
  label: { width: 56, marginTop: spacing.xs },
});
