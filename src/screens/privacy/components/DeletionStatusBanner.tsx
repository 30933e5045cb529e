export function DeletionStatusBanner() {
  return null;
}
