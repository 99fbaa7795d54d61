export const settings = {
  editProfile: 'Edit name and picture',
  sections: { alerts: 'Alerts', general: 'General', account: 'Account' },
  alerts: {
    enabled: 'When a friend enters',
    deliveryNote: 'Alerts arrive while Engawa is open or you’re in a call.',
    offlineMessage: 'Reconnect to change your alerts.',
  },
  permission: {
    deniedTitle: 'Notifications are off',
    undeterminedTitle: 'Notifications aren’t on yet',
    message:
      'Turn them on to get alerts and timer changes while you use another app during a call.',
    allow: 'Allow notifications',
  },
  perFriend: {
    title: 'Per friend',
    summary: '{{onCount}} of {{friendCount}} on',
    description: 'Get an alert when these friends enter a space.',
    disabledTitle: 'All alerts are off',
    disabledMessage: 'These choices apply once you turn alerts on.',
    enable: 'Turn on alerts',
    emptyMessage: 'Once you add friends, choose here whose alerts you get.',
    othersMuted_one: '{{count}} other person muted',
    othersMuted_other: '{{count}} other people muted',
    othersHint: 'Not on your friend list',
    unmuteOthers: 'Unmute',
  },
  quietHours: {
    title: 'Quiet hours',
    quietStart: { label: 'No alerts from', name: 'Quiet hours start' },
    quietEnd: { label: 'Until', name: 'Quiet hours end' },
  },
  language: {
    title: 'Language',
    deviceDefault: 'Device default',
    note: 'Alerts use this language too.',
    names: { en: 'English', ja: '日本語' },
  },
  focusSounds: 'Focus sounds',
  focusHistory: 'Focus history',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your friends, Rooms and history will be here when you return.',
    inCallMessage: 'You’ll leave your call.',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'This deletes your profile, friends, Rooms, Free space and focus history. Anyone in your spaces is disconnected. It can’t be undone.',
  },
} as const;
