import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { BackTitleBar } from '@/app/navigation/BackTitleBar';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { ErrorText } from '@/components/ErrorText';
import { PillButton } from '@/components/PillButton';
import { Spinner } from '@/components/Spinner';
import { TextLink } from '@/components/TextLink';
import { getErrorDetails } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MS } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useDevice, useSession } from '@/hooks/useStores';
import { spacing, typography } from '@/styles';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { isRetryable } from './isRetryable';
import { ResendControl } from './ResendControl';
import { useCodeRequest } from './useCodeRequest';

export function CodeEntryScreen({
  navigation,
  route,
}: AuthScreenProps<'CodeEntry'>) {
  const { t } = useTranslation();
  const device = useDevice();
  const { email, wasSent, resendAtMs } = route.params;
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);
  const inputRef = useRef<TextInput>(null);

  const signIn = useAction(
    useSession((state) => state.signInWithCode),
    (error) => {
      device.playHaptic('impact');
      if (!isRetryable(getErrorDetails(error))) setCode('');
    },
  );
  const resend = useCodeRequest((request) => {
    navigation.setParams(request);
    setHasResent(true);
    setCode('');
  });

  function changeCode(newCode: string) {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.clearError();
    resend.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void signIn.run(email, newCode);
  }

  function resendCode() {
    signIn.clearError();
    void resend.run(email);
  }

  function getHint() {
    if (!wasSent) return t('auth.code.notSent');
    if (hasResent) return t('auth.code.resent');
    return t('auth.code.validity', {
      minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS,
    });
  }

  const errorText = signIn.errorText ?? resend.errorText;
  const canRetry = isRetryable(signIn.error);

  return (
    <AuthLayout inputRef={inputRef} titleBar={<BackTitleBar />}>
      <View>
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {t('auth.code.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.code.instruction', { length: SIGN_IN_CODE_LENGTH })}
        </AppText>
        <AppText weight="semibold" align="center">
          {email}
        </AppText>
      </View>
      <CodeInput
        ref={inputRef}
        code={code}
        hasError={signIn.error !== null && !canRetry}
        onChange={changeCode}
      />
      <View style={styles.status}>
        <ErrorText message={errorText} />
        {signIn.isPending && <Spinner label={t('auth.code.verifying')} />}
        {!signIn.isPending && !errorText && (
          <AppText variant="subhead" color="textSecondary" align="center">
            {getHint()}
          </AppText>
        )}
      </View>
      {canRetry && (
        <PillButton
          label={t('common.tryAgain')}
          onPress={() => signIn.run(email, code)}
        />
      )}
      <Divider />
      <View style={styles.links}>
        <ResendControl
          resendAtMs={resendAtMs}
          isPending={resend.isPending}
          onResend={resendCode}
        />
        <TextLink
          label={t('auth.code.changeEmail')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  status: { alignItems: 'center', minHeight: typography.subhead.lineHeight },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxl,
  },
});
