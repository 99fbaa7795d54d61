import { getOwnVoiceState, getPeerVoiceState } from './voiceState';

const AUDIO = {
  muteReason: null,
  voiceStatus: 'connected',
  peerStatuses: { kai: 'connected' },
  speakingUserIds: [],
};

test.each([
  [{}, 'micOn'],
  [{ speakingUserIds: ['hana'] }, 'speaking'],
  [{ speakingUserIds: ['hana'], muteReason: 'user' }, 'micOff'],
])('the own state with %j is %s', (changes, expected) => {
  expect(getOwnVoiceState({ ...AUDIO, ...changes }, 'hana')).toBe(expected);
});

test.each([
  [{}, false, 'micOn'],
  [{}, true, 'micOff'],
  [{ speakingUserIds: ['kai'] }, false, 'speaking'],
  [{ peerStatuses: {} }, false, 'connecting'],
  [{ peerStatuses: { kai: 'unreachable' } }, true, 'unreachable'],
  [{ voiceStatus: 'failed' }, false, 'unreachable'],
])('a peer with %j and muted %s is %s', (changes, muted, expected) => {
  const peer = { userId: 'kai', muted };

  expect(getPeerVoiceState({ ...AUDIO, ...changes }, peer, false)).toBe(
    expected,
  );
});

test('a connected peer is connecting while the call reconnects', () => {
  const peer = { userId: 'kai', muted: false };

  expect(getPeerVoiceState(AUDIO, peer, true)).toBe('connecting');
});
