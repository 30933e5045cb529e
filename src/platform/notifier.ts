export interface Notifier {
  cancelAllNotifications(): Promise<void>;
}
