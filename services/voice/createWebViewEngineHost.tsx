import { createRef, useEffect, useReducer, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createEmitter } from '@/services/emitter';
import enginePage from './dist/enginePage.json';
import type { EngineHost, EngineHostEvent } from './engineProtocol';

/** Never requested. An HTTPS origin makes the page a secure context, which capture needs. */
const PAGE_URL = 'https://localhost/';
const PAGE_SOURCE = { html: enginePage.html, baseUrl: PAGE_URL };
/** A URL outside this list would be opened in the system browser instead of refused. */
const ALL_ORIGINS = ['*'];

export interface WebViewEngineHost extends EngineHost {
  /** Render once beside the app's root, so that the page is loaded before a call. */
  EngineView: ComponentType;
}

export function createWebViewEngineHost(): WebViewEngineHost {
  const webViewRef = createRef<WebView>();
  const events = createEmitter<EngineHostEvent>();
  const reloadRequests = createEmitter<void>();
  const emitTerminated = () => events.emit({ type: 'terminated' });

  function EngineView() {
    // Android cannot reuse a WebView whose process died, so a reload remounts it.
    const [pageKey, incrementPageKey] = useReducer((key: number) => key + 1, 0);
    useEffect(() => reloadRequests.subscribe(incrementPageKey), []);

    return (
      <View style={styles.container} aria-hidden>
        <WebView
          key={pageKey}
          ref={webViewRef}
          source={PAGE_SOURCE}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={({ url }) =>
            url === PAGE_URL || url === 'about:blank'
          }
          mediaCapturePermissionGrantType="grant"
          mediaPlaybackRequiresUserAction={false}
          allowsInlineMediaPlayback
          // By default iOS restyles the status bar whenever another window appears.
          autoManageStatusBarEnabled={false}
          onMessage={({ nativeEvent }) =>
            events.emit(JSON.parse(nativeEvent.data))
          }
          onError={emitTerminated}
          onContentProcessDidTerminate={emitTerminated}
          onRenderProcessGone={emitTerminated}
        />
      </View>
    );
  }

  return {
    EngineView,
    send: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
    reload: () => reloadRequests.emit(),
    subscribe: events.subscribe,
  };
}

const styles = StyleSheet.create({
  // The OS suspends a WebView that has no size or is not displayed.
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0.01,
    pointerEvents: 'none',
  },
});
