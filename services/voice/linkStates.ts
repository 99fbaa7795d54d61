import type { LinkState } from './engineProtocol';
import type { VoiceEvents } from './VoiceChannel';

export function getParticipants(
  states: Record<string, LinkState>,
): VoiceEvents['participants'] {
  return Object.fromEntries(
    Object.entries(states).map(([userId, state]) => [
      userId,
      state === 'reconnecting' ? 'connecting' : state,
    ]),
  );
}

/** One lost link may be the peer's fault; the loss of all of several is local. */
export function isNetworkLost(states: Record<string, LinkState>): boolean {
  const values = Object.values(states);
  return (
    !values.includes('connected') &&
    values.filter((state) => state === 'reconnecting').length > 1
  );
}
