import { AppError } from '@/domain/errors';
import { buildOwnFreeSpace, buildSpace } from './models';
import { advanceTime, startStores } from './startStores';

/** Starts the stores with the user's Free space and a friend's Room, `room`. */
export function startWithRoom({ room, ...options } = {}) {
  return startStores({
    spaces: [buildOwnFreeSpace(), buildSpace(room)],
    ...options,
  });
}

/** Like `startWithRoom`, with the user already in the Room. */
export async function startCall(options) {
  const app = await startWithRoom(options);
  await app.call.getState().enter('room');
  await advanceTime();
  return app;
}

export function refuseCallable(app, name, reason) {
  app.backend.handlers[name].mockRejectedValue(new AppError({ reason }));
}

export function delayCallable(app, name, delayMs) {
  const handler = app.backend.handlers[name];
  const handleRequest = handler.getMockImplementation();
  handler.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return handleRequest(request);
  });
}

/** Moves the clock without running timers, as when the OS suspends the app. */
export async function suspendApp({ device }, durationMs) {
  device.isForeground.setValue(false);
  await advanceTime();
  jest.setSystemTime(Date.now() + durationMs);
  device.isForeground.setValue(true);
  await advanceTime();
}
