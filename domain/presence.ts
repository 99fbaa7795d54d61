import { PRESENCE_TTL_MS } from './limits';

export function isPresenceExpired(
  lastSeenAtMs: number,
  nowMs: number,
): boolean {
  return nowMs - lastSeenAtMs > PRESENCE_TTL_MS;
}
