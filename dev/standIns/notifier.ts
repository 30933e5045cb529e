import type { Notifier } from '@/platform/notifier';

export function createBrowserNotifier(): Notifier {
  return { cancelAllNotifications: async () => undefined };
}
