export interface VideoViewProps {
  /** An app-generated page with one `<video>` element and no links. */
  html: string;
  /** URL of the page. It has the video's scheme, because mixed content is blocked. */
  baseUrl: string;
  /** Playback pauses when this becomes `false`, and when the app moves to the background. */
  isFocused: boolean;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its renderer process. */
  onError: () => void;
}
