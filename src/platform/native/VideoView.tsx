import { useEffect, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { VideoViewProps } from '../videoView';

// iOS needs an injected script to end with a serialisable value.
const PAUSE_SCRIPT = "document.querySelectorAll('video').forEach((video) => video.pause()); true;";

// A URL outside the whitelist opens in the system browser, without `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function NativeVideoView({ html, baseUrl, isFocused, onMessage, onError }: VideoViewProps) {
  const webViewRef = useRef<WebView>(null);

  useEffect(() => {
    if (!isFocused) {
      webViewRef.current?.injectJavaScript(PAUSE_SCRIPT);
    }
  }, [isFocused]);

  // Android's WebView keeps playing in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        webViewRef.current?.injectJavaScript(PAUSE_SCRIPT);
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank' || url === baseUrl}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      // The user has already pressed play in the video list.
      mediaPlaybackRequiresUserAction={false}
      // The check sends URLs to a third party. AndroidManifest.xml disables Android's equivalents.
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
