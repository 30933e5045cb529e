export function NotificationRedirect() {
  return null;
}
