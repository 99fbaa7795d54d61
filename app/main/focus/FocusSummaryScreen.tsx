import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useCall, useDevice, useFocus, useUserStores } from '@/hooks/useStores';
import { spacing, useTheme } from '@/styles';
import { WeekChart } from './history/WeekChart';
import { RecordCard } from './summary/RecordCard';
import { SummaryHeader } from './summary/SummaryHeader';
import { useFocusRecord } from './summary/useFocusRecord';
import { useStartFocus } from './useStartFocus';

/** How far the first card extends over the stone header. */
const CARD_OVERLAP = spacing.xxxl;

export function FocusSummaryScreen({
  navigation,
  route,
}: MainScreenProps<'FocusSummary'>) {
  const { spaceId, session } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const device = useDevice();
  const { focusRecords } = useUserStores();
  const showError = useErrorToast();
  const record = useFocusRecord(session.sessionId);
  const isInSpace = useCall((state) => state.entry?.spaceId === spaceId);
  const setPresenceGoalDone = useCall((state) => state.setGoalDone);
  const hasNewSession = useFocus((state) => state.session !== null);
  const isFocused = useIsFocused();
  const restart = useStartFocus();

  useEffect(() => {
    if (hasNewSession && isFocused) navigation.goBack();
  }, [hasNewSession, isFocused, navigation]);

  function changeGoalDone(goalDone: boolean) {
    device.playHaptic('selection');
    focusRecords.setGoalDone(session.sessionId, goalDone).catch(showError);
    if (isInSpace) setPresenceGoalDone(goalDone).catch(showError);
  }

  return (
    <ScreenFrame background="stone" edges={['top']}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <SummaryHeader session={session} record={record} />
        </View>
        <View style={[styles.body, { backgroundColor: colors.background }]}>
          <View style={styles.record}>
            {record && (
              <RecordCard record={record} onGoalDoneChange={changeGoalDone} />
            )}
            {record === undefined && (
              <SkeletonRows label={t('common.loading')} />
            )}
            {record === null && (
              <Card>
                <AppText color="textSecondary" align="center">
                  {t('focus.summary.missingRecord')}
                </AppText>
              </Card>
            )}
          </View>
          <WeekChart />
        </View>
      </ScrollView>
      <SafeAreaView
        edges={{ bottom: 'maximum' }}
        style={[styles.footer, { backgroundColor: colors.background }]}
      >
        <ErrorText message={restart.errorText} />
        <View style={styles.buttons}>
          {isInSpace && (
            <PillButton
              label={t('focus.summary.again')}
              icon="refresh"
              variant="outline"
              size="large"
              isPending={restart.isPending}
              style={styles.button}
              onPress={() => restart.run(session)}
            />
          )}
          <PillButton
            label={t('common.done')}
            size="large"
            style={styles.button}
            onPress={() => navigation.goBack()}
          />
        </View>
      </SafeAreaView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + CARD_OVERLAP,
  },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  record: { marginTop: -CARD_OVERLAP },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
