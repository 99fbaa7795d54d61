import type { Backend } from './Backend';

/** Reads no document, so that the round trip is short and symmetric. */
export async function getServerTime({ clock }: Backend) {
  return { serverTimeMs: clock.now() };
}
