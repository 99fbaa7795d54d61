import { createAppStores } from '@/stores/createAppStores';
import { createFakeServices } from './createFakeServices';

/** Runs due timers and pending promises. Requires Jest's fake timers. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the real stores on fake services and returns both. */
export async function startStores(options) {
  const services = createFakeServices(options);
  const appStores = createAppStores(services);
  await advanceTime();
  const userStores = appStores.session.getState().session.stores;
  return { ...services, ...appStores, ...userStores };
}
