import { createEmitter } from '@/services/emitter';
import enginePage from '@/services/voice/dist/enginePage.json';
import type {
  EngineHost,
  EngineHostEvent,
} from '@/services/voice/engineProtocol';

/** The object that react-native-webview gives its page. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, "/") };</script>';

/** The browser's stand-in for the WebView: the same page in an iframe. */
export function createIframeEngineHost(): EngineHost {
  const events = createEmitter<EngineHostEvent>();
  const iframe = document.createElement('iframe');
  iframe.name = 'voice-engine';
  iframe.hidden = true;

  function loadPage() {
    iframe.srcdoc = enginePage.html.replace('<body>', `<body>${BRIDGE_SCRIPT}`);
  }

  window.addEventListener('message', ({ source, data }) => {
    if (source === iframe.contentWindow) events.emit(JSON.parse(data));
  });
  loadPage();
  document.body.append(iframe);

  return {
    send: (command) =>
      iframe.contentWindow?.postMessage(JSON.stringify(command), '/'),
    reload: loadPage,
    subscribe: events.subscribe,
  };
}
