import notifee from '@notifee/react-native';

import type { Notifier } from '../notifier';

export function createNativeNotifier(): Notifier {
  return { cancelAllNotifications: () => notifee.cancelAllNotifications() };
}
