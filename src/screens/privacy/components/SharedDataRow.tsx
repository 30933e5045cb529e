export function SharedDataRow() {
  return null;
}
