export function BackfillScreen() {
  return null;
}
