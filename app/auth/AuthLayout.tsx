import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Wordmark } from '@/components/Wordmark';
import { spacing } from '@/styles';

/** In a shorter window, the logo would push the input under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 700;

interface AuthLayoutProps {
  titleBar: ReactNode;
  children: ReactNode;
}

/** The logo above a card of `children`, on stone. */
export function AuthLayout({ titleBar, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScreenFrame background="stone" avoidsKeyboard>
      {titleBar}
      <ScreenScroll>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && (
          <View style={styles.brand}>
            <Logo />
            <Wordmark label={t('auth.appName')} height={40} />
          </View>
        )}
        <Card isPanel style={styles.card}>
          {children}
        </Card>
      </ScreenScroll>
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
