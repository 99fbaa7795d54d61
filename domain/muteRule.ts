/** Why the microphone is closed; null when it is open. */
export type MuteReason = 'user' | 'focus' | 'permission' | null;

export type MuteEvent =
  | 'mute-tapped'
  | 'unmute-tapped'
  | 'work-started'
  /** The notice ran out and the chime played, for a break, a stop or a finish. */
  | 'focus-lifted'
  | 'permission-denied'
  | 'permission-granted';

/** Only `unmute-tapped` and `focus-lifted` ever open the microphone. */
export function getNextMuteReason(
  reason: MuteReason,
  event: MuteEvent,
): MuteReason {
  if (reason === 'permission') {
    return event === 'permission-granted' ? 'user' : 'permission';
  }
  switch (event) {
    case 'mute-tapped':
      return 'user';
    case 'unmute-tapped':
      return null;
    case 'work-started':
      return reason ?? 'focus';
    case 'focus-lifted':
      return reason === 'focus' ? null : reason;
    case 'permission-denied':
      return 'permission';
    case 'permission-granted':
      return reason;
  }
}
