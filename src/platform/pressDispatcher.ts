import type { NotificationTarget, PressListener } from './notifier';

/** Passes each notification press to the listener once, and buffers the last until one subscribes. */
export class PressDispatcher {
  private readonly dispatchedIds = new Set<string>();
  private listener: PressListener | null = null;
  private bufferedTarget: NotificationTarget | null = null;

  dispatchPress(notificationId: string, target: NotificationTarget): void {
    if (this.dispatchedIds.has(notificationId)) {
      return;
    }
    this.dispatchedIds.add(notificationId);
    if (this.listener === null) {
      this.bufferedTarget = target;
    } else {
      this.listener(target);
    }
  }

  subscribe(listener: PressListener): () => void {
    this.listener = listener;
    if (this.bufferedTarget !== null) {
      listener(this.bufferedTarget);
      this.bufferedTarget = null;
    }
    return () => {
      // Android can mount the next Activity's root before it unmounts the previous one.
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }
}
