export const space = {
  enter: 'Enter',
  enterAgain: 'Enter again',
  entering: 'Entering…',
  edit: 'Edit',
  shareLink: 'Share link',
  shareMessage: 'Work with me in {{title}} on Engawa: {{link}}',
  minimize: 'Minimise',
  backToHome: 'Back to Home',
  occupancy: '{{type}} · {{present}}/{{capacity}}',
  origin: {
    room: 'Room · Created by {{name}}',
    ownRoom: 'Room · Created by you',
    free: 'Open to all of {{name}}’s friends',
    ownFree: 'Open to all your friends',
  },
  hereNow: 'Here now',
  seatsOpen_one: '{{count}} seat open',
  seatsOpen_other: '{{count}} seats open',
  empty: {
    title: 'Nobody’s here yet',
    message: 'Be the first. Friends can drop in any time.',
  },
  hint: {
    leavesCall: 'Entering leaves your current call.',
    otherDevice: 'Entering moves the call to this device.',
    listensOnly: 'No mic access, so you’ll only listen.',
    joinsMuted: 'Focus is running, so you’ll join muted.',
    joinsUnmuted: 'You’ll join with your mic on.',
  },
  noAccessMessage: 'This space is only open to friends its owner lets in.',
  ending: {
    'space-deleted': {
      message: 'Its owner removed it. Your other spaces are on Home.',
    },
    'no-access': {
      message: 'You can no longer enter this space, so your call ended.',
    },
    replaced: {
      title: 'You entered on another device',
      message: 'The call ended here, and your mic is off.',
    },
    expired: {
      title: 'You left while you were away',
      message: 'Engawa lost touch with this device. Your mic is off.',
    },
    'connection-lost': {
      title: 'Connection lost',
      message: 'We couldn’t reconnect, so you left. Your mic is off.',
    },
  },
  waiting: {
    title: 'Waiting for friends',
    message: 'You’ll hear them when they drop in.',
  },
  controls: {
    mute: 'Mute',
    unmute: 'Unmute',
    listenOnly: 'Listen only',
    speaker: 'Speaker',
    startFocus: 'Start focus',
    stopFocus: 'Stop focus',
    leave: 'Leave',
  },
  voice: {
    speaking: 'Speaking',
    micOn: 'Mic on',
    micOff: 'Mic off',
    connecting: 'Connecting…',
    unreachable: 'Can’t connect',
  },
  reconnecting: {
    title: 'Reconnecting…',
    message_one: 'We’ll keep trying for {{count}} more second.',
    message_other: 'We’ll keep trying for {{count}} more seconds.',
  },
  microphoneDenied: {
    title: 'Microphone access is off',
    message: 'You can listen, but friends can’t hear you.',
  },
  voiceFailed: {
    title: 'Voice isn’t working',
    message: 'You’re still here, but you can’t talk or listen.',
  },
  caption: {
    everyoneMuted: 'Everyone is muted',
    selfMuted: 'You’re muted',
    micOn: 'Your mic is on',
    chat: 'Time to chat',
    unmuteToChat: 'Tap Unmute to chat',
    rest: 'Time to rest',
  },
  goal: { add: 'Add a goal', done: 'Goal done', editHint: 'Edits your goal' },
  stopFocus: {
    title: 'Stop focus?',
    message: 'The timer stops for everyone here. The call goes on.',
    cancel: 'Keep going',
  },
  menu: {
    goal: 'Goal: {{goal}}',
    unreachable: 'Your networks can’t connect, so you can’t hear each other.',
    blockAsGuest:
      'You’ll leave this call, and you two won’t share a call again. They aren’t told. You can unblock them in Settings.',
  },
  bar: {
    openHint: 'Opens the space',
    ended: 'Your call ended',
    noVoice: 'No voice',
    call: 'In call',
    muted: 'Muted',
  },
} as const;
