import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { type PhaseProps, useRemainingTime } from './useRemainingTime';

type CountdownProps = PhaseProps & ComponentProps<typeof AppText>;

/** The time left as m:ss. Its accessibility label changes once a minute. */
export function Countdown({
  session,
  phase,
  style,
  ...textProps
}: CountdownProps) {
  const { t } = useTranslation();
  const { remainingMs } = useRemainingTime({ session, phase }, SECOND_MS);

  return (
    <AppText
      role="timer"
      aria-label={t('focus.timerLabel', {
        phase: t(`focus.phase.${phase.kind}`),
        count: Math.ceil(remainingMs / MINUTE_MS),
      })}
      style={[styles.digits, style]}
      {...textProps}
    >
      {formatCountdown(remainingMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
