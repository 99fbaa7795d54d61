import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import { formatCountdown, SECOND_MS } from '@/domain/time';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';

interface ResendControlProps {
  resendAtMs: number;
  isPending: boolean;
  onResend: () => void;
}

/** A countdown to `resendAtMs`, then a button. */
export function ResendControl({
  resendAtMs,
  isPending,
  onResend,
}: ResendControlProps) {
  const { t } = useTranslation();
  const remainingSeconds = useSecondsUntil(resendAtMs);

  if (remainingSeconds === 0) {
    return (
      <TextLink
        label={t('auth.code.resend')}
        disabled={isPending}
        aria-busy={isPending}
        onPress={onResend}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <Icon name="time-outline" size={18} color="textSecondary" />
      <AppText variant="subhead" color="textSecondary">
        {`${t('auth.code.resendIn')} `}
        <AppText variant="subhead" weight="semibold" style={styles.digits}>
          {formatCountdown(remainingSeconds * SECOND_MS)}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  digits: { fontVariant: ['tabular-nums'] },
});
