import { BackHandler } from 'react-native';
import { applyChange } from './renderApp';

/** Returns a function that presses Android back under either preset. Call it before rendering. */
export function installAndroidBack() {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  // As on Android, the newest handler runs first and may consume the event.
  return () =>
    applyChange(() => [...handlers].reverse().some((handler) => handler()));
}
