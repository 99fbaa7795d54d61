import * as z from 'zod/v3';
import { logFailure } from '@/services/logFailure';
import type { ClockStore } from './clockStore';
import type { UserContext } from './context';

/** Registers this device for alerts until sign-out. */
export function startPushRegistration(context: UserContext, clock: ClockStore) {
  const { database, device, lifetime, pushGateway } = context;
  const storedToken = context.createUserValue('deviceToken', z.string());

  async function getServerTimeMs() {
    const { sample, getNowMs, synchronize } = clock.getState();
    return sample ? getNowMs() : synchronize();
  }

  async function registerDevice() {
    const [token, previousToken] = await Promise.all([
      pushGateway.register(getServerTimeMs),
      storedToken.load(),
    ]);
    if (lifetime.hasEnded()) return;
    await storedToken.save(token);
    await Promise.all([
      database.saveDeviceToken(token, device.platform),
      previousToken &&
        previousToken !== token &&
        database.deleteDeviceToken(previousToken),
    ]);
  }

  registerDevice().catch(logFailure('Registering the device token'));
  lifetime.add(() => {
    pushGateway.unregister();
    device.notifications
      .dismissAll()
      .catch(logFailure('Dismissing notifications'));
  });

  return {
    async deleteToken() {
      const token = await storedToken.load();
      if (token) await database.deleteDeviceToken(token);
    },
  };
}
