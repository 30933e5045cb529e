/** Each kind has its own Android channel, whose id is the kind. */
export const NOTIFICATION_KINDS = ['reminder', 'diary', 'gem'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a press on the notification opens. */
export type NotificationTarget =
  { kind: 'reminder'; reminderId: string } | { kind: 'diary' } | { kind: 'gem' };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PermissionState {
  /** `undetermined` until the user has been asked. */
  status: 'undetermined' | 'granted' | 'denied';
  /** The kinds whose Android channel the user has blocked. */
  blockedKinds: readonly NotificationKind[];
}

export type PressListener = (target: NotificationTarget) => void;

export interface Notifier {
  getPermissionState(): Promise<PermissionState>;
  /** Shows the system dialog and resolves when it closes. Calls must not overlap. */
  requestPermission(): Promise<void>;
  /** Opens the system's notification settings for the app, or for the channel of `kind`. */
  openSettings(kind?: NotificationKind): Promise<void>;
  /** Creates or renames the Android channels. It must precede `scheduleNotification`. */
  createChannels(names: Record<NotificationKind, string>): Promise<void>;
  /**
   * Replaces any pending notification with the same id. Rejects unless `instant`, in epoch
   * milliseconds, is in the future.
   */
  scheduleNotification(notification: LocalNotification, instant: number): Promise<void>;
  /** Android also lists a notification whose alarm the system has discarded. */
  listPendingIds(): Promise<string[]>;
  /** Cancels a pending notification. A displayed one stays. */
  cancelNotification(id: string): Promise<void>;
  /** Cancels every pending notification and removes the displayed ones. */
  cancelAllNotifications(): Promise<void>;
  /**
   * Sets the only press listener, and passes it the last press that occurred without one.
   * Returns the unsubscribe function.
   */
  subscribeToPresses(listener: PressListener): () => void;
}
