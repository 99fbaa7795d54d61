export const friends = {
  code: {
    title: 'My friend code',
    copy: 'Copy',
    copied: 'Friend code copied',
    share: 'Share',
    shareText:
      'Let’s work together on Engawa. My friend code is {{code}}.\n{{link}}',
  },
  add: {
    label: 'Enter a friend’s code',
    submit: 'Add',
    linkHint: 'This code came from a link. Tap Add to send a request.',
    pending: 'Request sent',
    accepted: 'You two are friends',
  },
  sections: {
    incoming: 'Requests',
    outgoing: 'Sent requests',
    friend: 'My friends',
  },
  search: {
    label: 'Search friends',
    clear: 'Clear search',
    emptyTitle: 'No matches',
    emptyMessage: 'Nobody here is called “{{query}}”.',
  },
  status: {
    inSpace: 'In {{space}}',
    inMyFreeSpace: 'In your Free space',
    notInSpace: 'Not in a space',
    awaitingReply: 'Waiting for a reply',
    alertsMuted: 'Alerts muted',
  },
  accept: 'Accept',
  decline: 'Decline',
  menu: {
    open: 'Options for {{name}}',
    declineTitle: 'Decline {{name}}’s request?',
    declineRequest: 'Decline request',
    declineAndBlock: 'Decline and block',
    cancelRequest: 'Cancel request',
    muteAlerts: 'Mute alerts',
    unmuteAlerts: 'Unmute alerts',
  },
  unfriend: {
    label: 'Unfriend',
    title: 'Unfriend {{name}}?',
    message:
      'You’ll both lose access to each other’s Rooms and Free space, even during a call.',
  },
  block: {
    label: 'Block',
    title: 'Block {{name}}?',
    message:
      'They won’t be able to add you, enter your spaces or share a call with you. They aren’t told. You can unblock them in Settings.',
  },
  empty: {
    title: 'No friends yet',
    message: 'Share your code, or enter a friend’s code above.',
  },
  offlineMessage: 'Reconnect to change friends and see who’s in a space.',
  unavailable: {
    title: 'Can’t load this list',
    message: 'Check your connection. It will appear as soon as it’s back.',
  },
  blocked: {
    title: 'Blocked people',
    description: 'They can’t add you or share a call with you.',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'You can block someone from Friends or during a call.',
    unnamed: 'Guest',
    unblock: 'Unblock',
    unblockTitle: 'Unblock {{name}}?',
    unblockMessage:
      'They’ll be able to send you a request again. You won’t become friends automatically.',
  },
} as const;
