import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import type { AppDependencies } from '@/services/dependencies';
import type { DevVoice } from './createDevVoice';
import { launchOptions } from './launchOptions';
import { DevPanel } from './panel/DevPanel';

interface DevAppProps extends Omit<DevVoice, 'voiceChannel'> {
  dependencies: AppDependencies;
}

export function DevApp({
  dependencies,
  EngineView,
  simulateConnectionLoss,
}: DevAppProps) {
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App dependencies={dependencies} />
        {EngineView && <EngineView />}
      </View>
      {launchOptions.hasPanel && (
        <DevPanel
          auth={dependencies.firebase.auth}
          simulateConnectionLoss={simulateConnectionLoss}
        />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
