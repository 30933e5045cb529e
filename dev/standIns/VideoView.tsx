import { type CSSProperties, useEffect, useRef } from 'react';

import type { VideoViewProps } from '@/platform/videoView';

/** Provides the object that react-native-webview injects into a page. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) };</script>';

const FRAME_STYLE: CSSProperties = { width: '100%', height: '100%', border: 0 };

export function BrowserVideoView({ html, isFocused, onMessage }: VideoViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    if (!isFocused) {
      frameRef.current?.contentDocument?.querySelector('video')?.pause();
    }
  }, [isFocused]);

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) {
        onMessage(data);
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Video player"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      allow="autoplay; fullscreen"
      style={FRAME_STYLE}
    />
  );
}
