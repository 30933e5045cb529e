import type { Notifier } from '@/platform/notifier';

export class FakeNotifier implements Notifier {
  cancelAllNotifications = jest.fn(async () => undefined);
}
