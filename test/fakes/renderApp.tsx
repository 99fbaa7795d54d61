import { act, render } from '@testing-library/react-native';
import { AppRoot } from '@/app/AppRoot';
import { advanceTime, startStores } from './startStores';

/** Runs `change`, then lets `durationMs` of fake time pass, inside `act`. */
export function applyChange(change = () => {}, durationMs = 0) {
  return act(async () => {
    change();
    await advanceTime(durationMs);
  });
}

/** Renders the whole app on fake services. Requires Jest's fake timers. */
export async function renderApp(options) {
  const app = await startStores(options);
  render(<AppRoot stores={app} />);
  await applyChange();
  return app;
}
