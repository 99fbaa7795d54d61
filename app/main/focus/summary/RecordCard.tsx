import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { AvatarStack } from '@/components/AvatarStack';
import { Card } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { Divider } from '@/components/Divider';
import { PressTarget } from '@/components/PressTarget';
import { getAttendance } from '@/domain/attendance';
import { toWholeMinutes } from '@/domain/focusHistory';
import type { FocusRecord } from '@/domain/models';
import { spacing, useTheme } from '@/styles';
import { useRecordText } from '../history/useRecordText';

const MAX_NAME_COUNT = 5;

interface StatisticProps {
  value: number;
  suffix?: string;
  label: string;
}

function Statistic({ value, suffix, label }: StatisticProps) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="largeTitle" align="center" maxFontSizeMultiplier={1.5}>
        {value}
        {Boolean(suffix) && (
          <AppText
            variant="heading"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
          >{` ${suffix}`}</AppText>
        )}
      </AppText>
      <AppText variant="subhead" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

interface DetailRowProps {
  label: string;
  text: string;
  children: ReactNode;
}

function DetailRow({ label, text, children }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.rowText}>
        <AppText variant="subhead" color="textSecondary">
          {label}
        </AppText>
        <AppText weight="medium">{text}</AppText>
      </View>
      {children}
    </View>
  );
}

interface RecordCardProps {
  record: FocusRecord;
  onGoalDoneChange(goalDone: boolean): void;
}

export function RecordCard({ record, onGoalDoneChange }: RecordCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCompanions } = useRecordText();
  const { cycles, companions, goal, goalDone } = record;
  const minutes = toWholeMinutes(record.attendedMs);
  const { cycleCount } = getAttendance(record, record.intervals);

  return (
    <Card isPadded={false}>
      <View style={styles.statistics}>
        <Statistic
          value={minutes}
          label={t('focus.summary.minutes', { count: minutes })}
        />
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
        <Statistic
          value={cycleCount}
          suffix={
            cycles === null
              ? undefined
              : t('focus.summary.ofTotal', { total: cycles })
          }
          label={t('focus.summary.cycles', { count: cycles ?? cycleCount })}
        />
      </View>
      <Divider />
      <DetailRow
        label={t('focus.summary.with')}
        text={
          formatCompanions(record, MAX_NAME_COUNT) || t('focus.summary.alone')
        }
      >
        <AvatarStack users={companions} />
      </DetailRow>
      {Boolean(goal) && (
        <>
          <Divider inset="text" />
          <PressTarget
            role="checkbox"
            aria-checked={goalDone}
            onPress={() => onGoalDoneChange(!goalDone)}
          >
            <DetailRow label={t('focus.goal.label')} text={goal}>
              <CheckMark isChecked={goalDone} size={32} fill="success" />
            </DetailRow>
          </PressTarget>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', paddingVertical: 14 },
  statistic: { flex: 1, paddingHorizontal: spacing.sm },
  separator: { width: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowText: { flex: 1 },
});
