export function LatestGemCard() {
  return null;
}
