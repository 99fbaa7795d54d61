import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import type { AppDependencies } from '@/services/dependencies';
import { createBackend } from '@/services/firebase/createBackend';
import { type AppStores, createAppStores } from '@/stores/createAppStores';
import { AppRoot } from './AppRoot';

let processStores: AppStores | undefined;

/**
 * Android remounts the root when it recreates the activity, as after a change of
 * font size. A second set of stores would show no call while the first kept it open.
 */
function getStores({ firebase, ...adapters }: AppDependencies): AppStores {
  processStores ??= createAppStores({
    ...adapters,
    backend: createBackend(firebase),
  });
  return processStores;
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  // Loads during the launch screen. Otherwise the first screen's icons appear late.
  useFonts(Ionicons.font);
  const [stores] = useState(() => getStores(dependencies));
  return <AppRoot stores={stores} />;
}
