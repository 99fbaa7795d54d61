import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormScroll } from '@/components/FormScroll';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TextField } from '@/components/TextField';
import { VerandaIllustration } from '@/components/VerandaIllustration';
import { Wordmark } from '@/components/Wordmark';
import { spacing } from '@/styles';
import { isRetryable } from './isRetryable';
import { ProviderButtons } from './ProviderButtons';
import { useCodeRequest } from './useCodeRequest';

/** Shrinks the illustration on a short phone, so that Continue shows without scrolling. */
const ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.4;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [email, setEmail] = useState('');
  const requestCode = useCodeRequest((request) =>
    navigation.navigate('CodeEntry', request),
  );
  const inputRef = useRef<TextInput>(null);

  function submitEmail() {
    // The next screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    void requestCode.run(email);
  }

  function changeEmail(text: string) {
    setEmail(text);
    requestCode.clearError();
  }

  return (
    <ScreenFrame background="stone" avoidsKeyboard>
      <FormScroll inputRef={inputRef}>
        <View style={styles.hero}>
          <VerandaIllustration
            width={height * ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT_RATIO}
          />
          <Wordmark label={t('auth.appName')} hasReading />
          <AppText color="onStoneSecondary" align="center">
            {t('auth.welcome.tagline')}
          </AppText>
        </View>
        <Card isPanel style={styles.form}>
          <TextField
            ref={inputRef}
            label={t('auth.welcome.email')}
            placeholder={t('auth.welcome.emailPlaceholder')}
            icon="mail-outline"
            value={email}
            errorMessage={requestCode.errorText}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onChangeText={changeEmail}
            onSubmitEditing={submitEmail}
          />
          <PillButton
            label={
              isRetryable(requestCode.error)
                ? t('common.tryAgain')
                : t('auth.welcome.continue')
            }
            isPending={requestCode.isPending}
            onPress={submitEmail}
          />
          <ProviderButtons />
        </Card>
      </FormScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  form: { gap: spacing.md, padding: spacing.xl },
});
