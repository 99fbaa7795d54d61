import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { useDevice } from '@/hooks/useStores';
import { spacing } from '@/styles';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Step = -1 | 1;

interface StepperRowProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  unit?: string;
  /** Replaces the number and disables the row. */
  fixedText?: string;
  onChange(value: number): void;
}

/** Steps by one on a tap or a screen reader swipe, and repeats while a button is held. */
export function StepperRow({
  label,
  value,
  range,
  unit,
  fixedText,
  onChange,
}: StepperRowProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [heldStep, setHeldStep] = useState<Step | null>(null);

  function canApplyStep(step: Step) {
    return !fixedText && value + step >= range.min && value + step <= range.max;
  }

  function applyStep(step: Step) {
    if (canApplyStep(step)) {
      device.playHaptic('selection');
      onChange(value + step);
    } else {
      // A button that becomes disabled while held may not report its release.
      setHeldStep(null);
    }
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (heldStep === null) return;
    const intervalId = setInterval(
      () => repeatStep(heldStep),
      REPEAT_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [heldStep]);

  function renderButton(step: Step) {
    return (
      <RoundButton
        label={t(step > 0 ? 'focus.setup.increase' : 'focus.setup.decrease', {
          label,
        })}
        icon={step > 0 ? 'add' : 'remove'}
        variant="soft"
        size={36}
        iconSize={22}
        disabled={!canApplyStep(step)}
        delayLongPress={HOLD_DELAY_MS}
        onPress={() => applyStep(step)}
        onLongPress={() => {
          applyStep(step);
          setHeldStep(step);
        }}
        onPressOut={() => setHeldStep(null)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <AppText weight="medium">{label}</AppText>
      <View style={styles.controls}>
        {renderButton(-1)}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={Boolean(fixedText)}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={fixedText ?? [value, unit].join(' ').trim()}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            applyStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <AppText variant="heading" style={styles.digits}>
            {fixedText ?? value}
          </AppText>
          {Boolean(unit) && (
            <AppText variant="subhead" color="textSecondary">
              {unit}
            </AppText>
          )}
        </View>
        {renderButton(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: 10,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  value: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 84,
    paddingHorizontal: spacing.sm,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
