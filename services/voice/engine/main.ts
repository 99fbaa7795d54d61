/** The entry point of the engine page. */
import { openAudioCapture, setAudioSessionType } from './audioCapture';
import { createAudioConnection } from './audioConnection';
import { createAudioOutput } from './audioOutput';
import { startEngine } from './engine';

declare const ReactNativeWebView: { postMessage(json: string): void };

// iOS Lockdown Mode removes WebRTC. Without `ready`, `join` rejects.
if (!('RTCPeerConnection' in window)) {
  throw new Error('RTCPeerConnection is not available in this WebView');
}

const handleCommand = startEngine(
  {
    openAudioCapture,
    setAudioSessionType,
    createAudioConnection,
    createAudioOutput,
  },
  (event) => ReactNativeWebView.postMessage(JSON.stringify(event)),
);

// react-native-webview dispatches on `window` on iOS and on `document` on
// Android. A capturing listener on `window` receives both.
window.addEventListener(
  'message',
  (event) => handleCommand(JSON.parse(event.data)),
  { capture: true },
);
