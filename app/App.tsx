import { useState } from 'react';
import type { AppDependencies } from '@/services/dependencies';
import { createBackend } from '@/services/firebase/createBackend';
import { createAppStores } from '@/stores/createAppStores';
import { AppRoot } from './AppRoot';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [stores] = useState(() => {
    const { firebase, ...adapters } = dependencies;
    return createAppStores({ ...adapters, backend: createBackend(firebase) });
  });
  return <AppRoot stores={stores} />;
}
