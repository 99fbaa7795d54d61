import { getDialCaptionKey } from './dialCaption';

const MUTED = { muted: true };
const UNMUTED = { muted: false };

test.each([
  ['work', 'focus', [MUTED, MUTED], 'everyoneMuted'],
  ['work', 'focus', [MUTED, UNMUTED], 'selfMuted'],
  ['work', 'focus', [], 'selfMuted'],
  ['work', null, [MUTED], 'micOn'],
  ['break', null, [UNMUTED], 'chat'],
  ['break', 'focus', [UNMUTED], 'unmuteToChat'],
  ['break', 'user', [UNMUTED], 'unmuteToChat'],
  ['break', 'permission', [UNMUTED], 'rest'],
  ['break', 'focus', [], 'rest'],
])('%s, muteReason %s, peers %j: %s', (kind, muteReason, peers, expected) => {
  expect(getDialCaptionKey(kind, muteReason, peers)).toBe(expected);
});
