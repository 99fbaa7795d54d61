import { SECOND_MS } from '@/domain/time';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime } from '@/test/fakes/startStores';
import { installFakeTimers } from '@/test/setup/fakeTimers';
import { createClockStore } from './clockStore';
import { createLifetime } from './lifetime';

installFakeTimers();

test('a device clock that is 90 s slow yields server time', async () => {
  const services = createFakeServices();
  const getServerTimeMs = () => Date.now() + 90 * SECOND_MS;
  services.backend.handlers.getServerTime.mockImplementation(() => ({
    serverTimeMs: getServerTimeMs(),
  }));

  const clock = createClockStore({ ...services, lifetime: createLifetime() });
  await advanceTime();

  expect(clock.getState().getNowMs()).toBe(getServerTimeMs());
});
