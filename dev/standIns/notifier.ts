import type { LocalNotification, Notifier } from '@/platform/notifier';
import { PressDispatcher } from '@/platform/pressDispatcher';

import { createDialogButton, showDialog } from './dialog';
import { readSettings, writeSettings } from './settings';

export const PENDING_NOTIFICATIONS_KEY = 'preview/pendingNotifications';
const DELIVERY_INTERVAL_MS = 1000;

type PendingNotification = LocalNotification & { instant: number };

function readPendingNotifications(): PendingNotification[] {
  return JSON.parse(
    localStorage.getItem(PENDING_NOTIFICATIONS_KEY) ?? '[]',
  ) as PendingNotification[];
}

function writePendingNotifications(notifications: PendingNotification[]): void {
  localStorage.setItem(PENDING_NOTIFICATIONS_KEY, JSON.stringify(notifications));
}

function removePendingNotification(id: string): void {
  writePendingNotifications(
    readPendingNotifications().filter((notification) => notification.id !== id),
  );
}

/** Makes `AppState` report `active`, as a phone does on return from its settings. */
function emitResumeEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Replaces both the system's permission dialog and its settings page. */
function showPermissionDialog(title: string): Promise<void> {
  return showDialog(title, [
    title,
    createDialogButton('Allow', () => writeSettings({ notificationPermission: 'granted' })),
    createDialogButton('Don’t allow', () => writeSettings({ notificationPermission: 'denied' })),
  ]);
}

function createNotificationElement(
  { title, body }: LocalNotification,
  onPress: () => void,
): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText =
    'display: flex; margin: 8px; border-radius: 16px; background: #303338; box-shadow: 0 8px 20px #0005';
  const createButton = (text: string, style: string) => {
    const button = Object.assign(document.createElement('button'), { innerText: text });
    button.style.cssText = `all: unset; padding: 14px 16px; color: white; font: 15px/1.4 Roboto-Regular; cursor: pointer; ${style}`;
    return button;
  };
  element.append(
    Object.assign(createButton(`${title}\n${body}`, 'flex: 1'), { onclick: onPress }),
    Object.assign(createButton('×', 'font-size: 22px'), { ariaLabel: 'Dismiss' }),
  );
  element.onclick = () => element.remove();
  return element;
}

/** Keeps pending notifications across reloads, and shows each above the app when it is due. */
export function createBrowserNotifier(): Notifier {
  const pressDispatcher = new PressDispatcher();
  const tray = Object.assign(document.createElement('section'), { ariaLabel: 'Notification tray' });
  tray.style.cssText = 'position: fixed; inset: 0 0 auto; z-index: 10000';
  document.body.append(tray);

  setInterval(() => {
    for (const notification of readPendingNotifications().filter(
      ({ instant }) => instant <= Date.now(),
    )) {
      const { id, target } = notification;
      removePendingNotification(id);
      if (readSettings().notificationPermission === 'granted') {
        tray.append(
          createNotificationElement(notification, () => pressDispatcher.dispatchPress(id, target)),
        );
      }
    }
  }, DELIVERY_INTERVAL_MS);

  let reportedStatus = readSettings().notificationPermission;
  window.addEventListener('storage', () => {
    if (readSettings().notificationPermission !== reportedStatus) {
      emitResumeEvent();
    }
  });

  return {
    async getPermissionState() {
      reportedStatus = readSettings().notificationPermission;
      return { status: reportedStatus, blockedKinds: [] };
    },
    requestPermission: () => showPermissionDialog('Allow Ebba to send notifications?'),
    openSettings: () => showPermissionDialog('Notification settings').then(emitResumeEvent),
    createChannels: async () => undefined,
    async scheduleNotification(notification, instant) {
      removePendingNotification(notification.id);
      writePendingNotifications([...readPendingNotifications(), { ...notification, instant }]);
    },
    listPendingIds: async () => readPendingNotifications().map(({ id }) => id),
    cancelNotification: async (id) => removePendingNotification(id),
    async cancelAllNotifications() {
      localStorage.removeItem(PENDING_NOTIFICATIONS_KEY);
      tray.replaceChildren();
    },
    subscribeToPresses: (listener) => pressDispatcher.subscribe(listener),
  };
}
