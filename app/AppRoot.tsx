import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ToastHost';
import { AppStoresContext } from '@/hooks/useStores';
import type { AppStores } from '@/stores/createAppStores';
import { useTheme } from '@/styles';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function AppRoot({ stores }: { stores: AppStores }) {
  const { colors } = useTheme();
  return (
    // The native root view is white, and shows between screens during a transition.
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoresContext value={stores}>
          <I18nextProvider i18n={stores.i18n}>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <ToastHost />
          </I18nextProvider>
        </AppStoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
