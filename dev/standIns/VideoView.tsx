export function BrowserVideoView() {
  return null;
}
