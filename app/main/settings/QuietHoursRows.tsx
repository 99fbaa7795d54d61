import { Fragment, useState } from 'react';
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
import { sizes, spacing } from '@/styles';
import { useAlertChanges } from './useAlertChanges';

const RANGE_FIELDS = ['quietStart', 'quietEnd'] as const;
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
      {shownRange &&
        RANGE_FIELDS.map((field) => (
          <Fragment key={field}>
            <Divider inset="icon" />
            <View style={[styles.inset, styles.timeRow]}>
              <AppText color="textSecondary">
                {t(`settings.quietHours.${field}.label`)}
              </AppText>
              <TimePicker
                accessibilityLabel={t(`settings.quietHours.${field}.name`)}
                value={shownRange[field]}
                onChange={(time) =>
                  changeRange({ ...shownRange, [field]: time })
                }
              />
            </View>
          </Fragment>
        ))}
      {savedRange && refusedRange && (
        <View style={[styles.inset, styles.error]}>
          <ErrorText message={t('errors.issue.quiet-hours-equal')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingStart: 52, paddingEnd: spacing.lg },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.settingsRow,
    paddingVertical: spacing.xs,
  },
  error: { paddingBottom: spacing.md },
});
