import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/Logo';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScroll } from '@/components/ScreenScroll';
import { StatusMessage } from '@/components/StatusMessage';
import { SECOND_MS } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSession } from '@/hooks/useStores';

const LOADING_TIMEOUT_MS = 10 * SECOND_MS;
/** Equals `imageWidth` in app.config.ts, so that the splash screen ends unnoticed. */
const SPLASH_IMAGE_WIDTH = 120;

/** Shown while the session is restored and the profile is loaded. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const signOut = useAction(
    useSession((state) => state.signOut),
    useErrorToast(),
  );

  useEffect(() => {
    const timeoutId = setTimeout(setHasTimedOut, LOADING_TIMEOUT_MS, true);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ScreenFrame
      background={hasTimedOut ? 'background' : 'stone'}
      // The splash screen centres its image in the window, not in the safe area.
      edges={hasTimedOut ? undefined : []}
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        {hasTimedOut ? (
          <StatusMessage
            icon="cloud-offline-outline"
            title={t('common.launch.slowTitle')}
            message={t('common.launch.slowMessage')}
            action={{
              label: t('common.launch.signOut'),
              onPress: () => signOut.run(),
              isPending: signOut.isPending,
            }}
          />
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.logo}
          >
            <Logo size={SPLASH_IMAGE_WIDTH} />
          </View>
        )}
      </ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
  logo: { alignSelf: 'center' },
});
