import { NativeModules, Platform } from 'react-native';

// Importing notifee's enums would load the library before this module has replaced its native side.
const AUTHORIZED = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];

function createSystemState() {
  return {
    authorizationStatus: AUTHORIZED,
    allowsExactAlarms: true,
    blockedChannelIds: [],
    channels: new Map(),
    /** The triggers that the system would deliver, by notification id. */
    triggers: new Map(),
  };
}

export const systemState = createSystemState();

export function resetSystemState() {
  Object.assign(systemState, createSystemState());
}

/** Android accepts a trigger without these conditions, but never displays it. */
function isDeliverableOnAndroid({ android }, { alarmManager }) {
  const isAlarmAllowed =
    systemState.allowsExactAlarms || !EXACT_ALARM_TYPES.includes(alarmManager.type);
  return isAlarmAllowed && systemState.channels.has(android.channelId);
}

/**
 * Replaces only the native side of notifee, so that the library's own validators run.
 * Import this module before the library.
 */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: async () => ({
    authorizationStatus: systemState.authorizationStatus,
    android: { alarm: Number(systemState.allowsExactAlarms) },
  }),
  requestPermission: jest.fn(() => notifeeNativeModule.getNotificationSettings()),
  openNotificationSettings: jest.fn(async () => undefined),
  createChannels: async (channels) =>
    channels.forEach((channel) => systemState.channels.set(channel.id, channel)),
  isChannelBlocked: async (id) => systemState.blockedChannelIds.includes(id),
  async createTriggerNotification(notification, trigger) {
    if (Platform.OS === 'ios' || isDeliverableOnAndroid(notification, trigger)) {
      systemState.triggers.set(notification.id, { notification, trigger });
    }
  },
  getTriggerNotificationIds: async () => [...systemState.triggers.keys()],
  cancelTriggerNotification: async (id) => systemState.triggers.delete(id),
  cancelAllNotificationsWithIds: async (ids) =>
    ids.forEach((id) => systemState.triggers.delete(id)),
  cancelAllNotifications: async () => systemState.triggers.clear(),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
