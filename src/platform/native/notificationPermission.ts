import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../keyValueStorage';
import { NOTIFICATION_KINDS, type PermissionState } from '../notifier';

const HAS_REQUESTED_KEY = 'installation/hasRequestedNotificationPermission';
const ANDROID_13_API_LEVEL = 33;

/** Android 13 and later report `DENIED` before the first request. Earlier versions have no dialog. */
async function isDeniedByDefault(storage: KeyValueStorage): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) {
    return false;
  }
  const storedValues = await storage.getMany([HAS_REQUESTED_KEY]);
  return storedValues[HAS_REQUESTED_KEY] !== 'true';
}

async function getPermissionStatus(storage: KeyValueStorage): Promise<PermissionState['status']> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isDeniedByDefault(storage)) ? 'undetermined' : 'denied';
  }
}

export async function getPermissionState(storage: KeyValueStorage): Promise<PermissionState> {
  const blockedFlags = await Promise.all(
    NOTIFICATION_KINDS.map((kind) => notifee.isChannelBlocked(kind)),
  );
  return {
    status: await getPermissionStatus(storage),
    blockedKinds: NOTIFICATION_KINDS.filter((_, index) => blockedFlags[index]),
  };
}

export async function requestPermission(storage: KeyValueStorage): Promise<void> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await storage.setMany({ [HAS_REQUESTED_KEY]: 'true' });
}
