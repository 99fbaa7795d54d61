import type { Participant } from '@/domain/models';
import type { MuteReason } from '@/domain/muteRule';
import type { RunningPhase } from '@/domain/runningPhase';

/** Returns a key of `space.caption`. `peers` excludes the user. */
export function getDialCaptionKey(
  phaseKind: RunningPhase['kind'],
  muteReason: MuteReason,
  peers: Participant[],
) {
  if (phaseKind === 'break') {
    if (peers.length === 0 || muteReason === 'permission') return 'rest';
    return muteReason ? 'unmuteToChat' : 'chat';
  }
  if (!muteReason) return 'micOn';
  return peers.length > 0 && peers.every(({ muted }) => muted)
    ? 'everyoneMuted'
    : 'selfMuted';
}
