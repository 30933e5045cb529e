import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';

import type { KeyValueStorage } from '../keyValueStorage';
import {
  type LocalNotification,
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationTarget,
  type Notifier,
} from '../notifier';
import { PressDispatcher } from '../pressDispatcher';
import { getPermissionState, requestPermission } from './notificationPermission';

async function createChannels(names: Record<NotificationKind, string>): Promise<void> {
  await notifee.createChannels(
    NOTIFICATION_KINDS.map((kind) => ({
      id: kind,
      name: names[kind],
      importance: kind === 'reminder' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    })),
  );
}

/** Without the permission for exact alarms, an exact type resolves but sets no alarm. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleAndroidNotification(
  { id, title, body, target }: LocalNotification,
  timestamp: number,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      // Android parses both texts as HTML.
      title: escapeHtml(title),
      body: escapeHtml(body),
      data: target,
      android: {
        channelId: target.kind,
        smallIcon: 'ic_notification',
        // Only the id `default` makes a press launch the app.
        pressAction: { id: 'default' },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: await getAlarmType() } },
  );
}

async function scheduleIosNotification(
  { id, title, body, target }: LocalNotification,
  timestamp: number,
): Promise<void> {
  await notifee.createTriggerNotification(
    { id, title, body, data: target, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

function parseTarget({ kind, reminderId }: Notification['data'] = {}): NotificationTarget | null {
  if (kind === 'reminder' && typeof reminderId === 'string') {
    return { kind, reminderId };
  }
  return kind === 'diary' || kind === 'gem' ? { kind } : null;
}

/** Depending on platform and app state, a press arrives from any of three sources, or from two. */
function registerPressHandlers(pressDispatcher: PressDispatcher): void {
  function handleNotificationPress(notification: Notification | undefined): void {
    const target = parseTarget(notification?.data);
    if (notification?.id !== undefined && target !== null) {
      pressDispatcher.dispatchPress(notification.id, target);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleNotificationPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  notifee.getInitialNotification().then(
    (initialNotification) => handleNotificationPress(initialNotification?.notification),
    // The app then opens on Home, as it does without a press.
    () => undefined,
  );
}

/** Call this once per process, before registering the root component, or a press can be lost. */
export function createNativeNotifier(storage: KeyValueStorage): Notifier {
  const isAndroid = Platform.OS === 'android';
  const pressDispatcher = new PressDispatcher();
  registerPressHandlers(pressDispatcher);
  return {
    getPermissionState: () => getPermissionState(storage),
    requestPermission: () => requestPermission(storage),
    openSettings: (kind) =>
      isAndroid ? notifee.openNotificationSettings(kind) : Linking.openSettings(),
    createChannels,
    scheduleNotification: isAndroid ? scheduleAndroidNotification : scheduleIosNotification,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: (listener) => pressDispatcher.subscribe(listener),
  };
}
