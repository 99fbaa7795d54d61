import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { Card } from '@/components/Card';
import { FormScroll } from '@/components/FormScroll';
import { Logo } from '@/components/Logo';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Wordmark } from '@/components/Wordmark';
import { spacing } from '@/styles';

/** In a shorter window, the logo would push the input under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 700;

interface AuthLayoutProps {
  titleBar: ReactNode;
  /** The input to keep above the keyboard. */
  inputRef: RefObject<TextInput | null>;
  children: ReactNode;
}

/** The logo above a card of `children`, on stone. */
export function AuthLayout({ titleBar, inputRef, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScreenFrame background="stone" avoidsKeyboard>
      {titleBar}
      <FormScroll inputRef={inputRef}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && (
          <View style={styles.brand}>
            <Logo />
            <Wordmark label={t('auth.appName')} height={40} />
          </View>
        )}
        <Card isPanel style={styles.card}>
          {children}
        </Card>
      </FormScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  card: { gap: spacing.lg, padding: spacing.xl, paddingTop: 28 },
});
