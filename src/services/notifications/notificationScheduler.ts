import type { UserContext } from '../context';

export class NotificationScheduler {
  constructor(private readonly context: UserContext) {}

  /** Stops scheduling and cancels every notification. */
  async close(): Promise<void> {
    await this.context.dependencies.notifier.cancelAllNotifications();
  }
}
