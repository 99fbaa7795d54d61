/** Spoken by screen readers and shown in notifications when a phase changes. */
export const phase = {
  title: {
    work: 'Time to focus',
    break: 'Time for a break',
    finish: 'Focus ended',
  },
  body: {
    work: '{{minutes}} minutes of work.',
    break: '{{minutes}} min to chat. Open Engawa to unmute.',
    finish: 'Open Engawa to see how it went.',
  },
  notice: {
    mute: 'Your mic mutes in 10 seconds.',
    unmute: 'Your mic opens in 10 seconds.',
  },
} as const;
