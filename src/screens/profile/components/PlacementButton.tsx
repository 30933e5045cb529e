export function PlacementButton() {
  return null;
}
