import type {
  LocalNotification,
  NotificationKind,
  Notifier,
  PermissionState,
  PressListener,
} from '@/platform/notifier';
import { PressDispatcher } from '@/platform/pressDispatcher';

const MAX_PENDING_COUNT = 50;

type PendingNotification = LocalNotification & { instant: number };

/** Records every call, and rejects what the phone rejects. */
export class FakeNotifier implements Notifier {
  permissionStatus: PermissionState['status'] = 'granted';
  /** The user's answer to the permission dialog. */
  permissionResponse: PermissionState['status'] = 'granted';
  blockedKinds: NotificationKind[] = [];
  readonly pendingNotifications = new Map<string, PendingNotification>();
  private readonly pressDispatcher = new PressDispatcher();

  getPermissionState = jest.fn(async () => ({
    status: this.permissionStatus,
    blockedKinds: this.blockedKinds,
  }));

  requestPermission = jest.fn(async () => {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.permissionResponse;
    }
  });

  openSettings = jest.fn(async () => undefined);

  createChannels = jest.fn(async () => undefined);

  scheduleNotification = jest.fn(async (notification: LocalNotification, instant: number) => {
    if (instant <= Date.now()) {
      throw new Error(`instant must be after ${Date.now()}, received ${instant}`);
    }
    const isNew = !this.pendingNotifications.has(notification.id);
    if (isNew && this.pendingNotifications.size >= MAX_PENDING_COUNT) {
      throw new Error(`${MAX_PENDING_COUNT} notifications are already pending`);
    }
    this.pendingNotifications.set(notification.id, { ...notification, instant });
  });

  listPendingIds = jest.fn(async () => [...this.pendingNotifications.keys()]);

  cancelNotification = jest.fn(async (id: string) => {
    this.pendingNotifications.delete(id);
  });

  cancelAllNotifications = jest.fn(async () => this.pendingNotifications.clear());

  subscribeToPresses(listener: PressListener) {
    return this.pressDispatcher.subscribe(listener);
  }

  pressNotification({ id, target }: Pick<LocalNotification, 'id' | 'target'>) {
    this.pressDispatcher.dispatchPress(id, target);
  }

  /** Returns the pending notifications, soonest first. */
  listPendingNotifications() {
    return [...this.pendingNotifications.values()].sort(
      (first, second) => first.instant - second.instant,
    );
  }
}
