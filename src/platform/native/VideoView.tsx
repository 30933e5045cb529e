export function NativeVideoView() {
  return null;
}
