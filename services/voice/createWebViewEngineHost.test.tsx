import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createWebViewEngineHost } from './createWebViewEngineHost';

// The library's native module does not exist under Jest.
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  class MockWebView extends Component {
    postMessage = jest.fn();
    render = () => null;
  }
  return { WebView: MockWebView };
});

let host;
let events;
const getWebView = () => screen.UNSAFE_getByType(WebView);

beforeEach(() => {
  host = createWebViewEngineHost();
  events = [];
  host.subscribe((event) => events.push(event));
  render(<host.EngineView />);
});

test('loads the bundled page in a secure context', () => {
  expect(getWebView().props.source).toEqual({
    baseUrl: 'https://localhost/',
    html: expect.stringContaining('RTCPeerConnection'),
  });
});

test('captures and plays without a prompt or a gesture', () => {
  expect(getWebView().props).toMatchObject({
    mediaCapturePermissionGrantType: 'grant',
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
});

test('leaves the status bar to the screens', () => {
  expect(getWebView().props.autoManageStatusBarEnabled).toBe(false);
});

test('is 1×1 and hidden from touches and screen readers', () => {
  expect(screen.toJSON().props).toMatchObject({
    'aria-hidden': true,
    style: { width: 1, height: 1, pointerEvents: 'none' },
  });
});

test.each([
  ['https://localhost/', true],
  ['about:blank', true],
  ['https://localhost.example/', false],
  ['engawa://space/1', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(
    isAllowed,
  );
});

test('posts commands as JSON', () => {
  host.send({ type: 'stop' });
  expect(getWebView().instance.postMessage).toHaveBeenCalledWith(
    '{"type":"stop"}',
  );
});

test('emits the events that the page posts', () => {
  getWebView().props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });
  expect(events).toEqual([{ type: 'ready' }]);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  '%s emits terminated',
  (propName) => {
    getWebView().props[propName]();
    expect(events).toEqual([{ type: 'terminated' }]);
  },
);

test('after reload, commands go to a new WebView', () => {
  const firstInstance = getWebView().instance;
  act(() => host.reload());
  host.send({ type: 'stop' });
  expect(firstInstance.postMessage).not.toHaveBeenCalled();
  expect(getWebView().instance.postMessage).toHaveBeenCalled();
});
