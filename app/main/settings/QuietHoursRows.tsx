import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { ErrorText } from '@/components/ErrorText';
import { SwitchRow } from '@/components/SwitchRow';
import {
  type QuietHours,
  type QuietRange,
  quietRangeSchema,
} from '@/domain/quietHours';
import { useDevice } from '@/hooks/useStores';
import { spacing } from '@/styles';
import { useAlertChanges } from './useAlertChanges';

const DEFAULT_RANGE: QuietRange = { quietStart: '23:00', quietEnd: '07:00' };

export function QuietHoursRows({ quietStart, quietEnd }: QuietHours) {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const { setQuietRange } = useAlertChanges();
  const [rangeToRestore, setRangeToRestore] = useState(DEFAULT_RANGE);
  // Equal times stay in the pickers unsaved, so that the user can swap start and end.
  const [refusedRange, setRefusedRange] = useState<QuietRange | null>(null);
  const savedRange = quietStart && quietEnd ? { quietStart, quietEnd } : null;
  const shownRange = savedRange && (refusedRange ?? savedRange);

  function toggleQuietHours(isOn: boolean) {
    if (savedRange) setRangeToRestore(savedRange);
    setRefusedRange(null);
    setQuietRange(isOn ? rangeToRestore : null);
  }

  function changeRange(range: QuietRange) {
    const isValid = quietRangeSchema.safeParse(range).success;
    setRefusedRange(isValid ? null : range);
    if (isValid) setQuietRange(range);
  }

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('settings.quietHours.title')}
        isOn={savedRange !== null}
        onChange={toggleQuietHours}
      />
      {shownRange && (
        <>
          <Divider inset="icon" />
          <View style={styles.range}>
            <AppText variant="subhead" color="textSecondary">
              {t('settings.quietHours.beforeStart')}
            </AppText>
            <View style={styles.pickers}>
              <TimePicker
                accessibilityLabel={t('settings.quietHours.start')}
                value={shownRange.quietStart}
                onChange={(time) =>
                  changeRange({ ...shownRange, quietStart: time })
                }
              />
              <AppText variant="subhead" color="textSecondary">
                {t('settings.quietHours.beforeEnd')}
              </AppText>
              <TimePicker
                accessibilityLabel={t('settings.quietHours.end')}
                value={shownRange.quietEnd}
                onChange={(time) =>
                  changeRange({ ...shownRange, quietEnd: time })
                }
              />
            </View>
            {refusedRange && (
              <View style={styles.error}>
                <ErrorText message={t('errors.issue.quiet-hours-equal')} />
              </View>
            )}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingStart: 52,
    paddingEnd: spacing.lg,
    paddingVertical: 6,
  },
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
  },
  error: { width: '100%', paddingBottom: spacing.xs },
});
