import NetInfo from '@react-native-community/netinfo';
import { createOnlineSignal } from './createOnlineSignal';

function emitNetworkState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

test('disables the reachability request', () => {
  createOnlineSignal();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('is online before the first report', () => {
  expect(createOnlineSignal().getValue()).toBe(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('maps %j to %s', (state, expected) => {
  const signal = createOnlineSignal();
  emitNetworkState(state);
  expect(signal.getValue()).toBe(expected);
});

test('notifies on change only', () => {
  const listener = jest.fn();
  createOnlineSignal().subscribe(listener);

  emitNetworkState({ type: 'wifi', isConnected: true });
  emitNetworkState({ type: 'none', isConnected: false });
  emitNetworkState({ type: 'none', isConnected: false });
  emitNetworkState({ type: 'cellular', isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports a handover between networks as an outage that has ended', () => {
  const listener = jest.fn();
  createOnlineSignal().subscribe(listener);

  emitNetworkState({ type: 'wifi', isConnected: true });
  emitNetworkState({ type: 'wifi', isConnected: true });
  emitNetworkState({ type: 'cellular', isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
