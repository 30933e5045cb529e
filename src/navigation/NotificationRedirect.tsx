import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useUserSession } from '@/hooks/useServices';
import type { NotificationKind, NotificationTarget } from '@/platform/notifier';

import type { StackParamList } from './routes';

const TABS_BY_KIND: Record<NotificationKind, StackParamList['Tabs']> = {
  reminder: { screen: 'Reminders' },
  diary: { screen: 'Home' },
  gem: { screen: 'Learn', params: { section: 'gems' } },
};

/** Opens the target of a pressed notification, including the press that launched the app. */
export function NotificationRedirect() {
  const navigation = useNavigation();
  const { dataStore, dependencies } = useUserSession();

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const { reminders } = dataStore.saved.getState();
    if (target.kind === 'reminder' && reminders.some(({ id }) => id === target.reminderId)) {
      // `navigate` would reuse an open form, which can hold unsaved text.
      navigation.dispatch(StackActions.push('ReminderForm', { reminderId: target.reminderId }));
    } else {
      // The tab navigator ignores a params object that it has already handled, hence the copy.
      navigation.navigate('Tabs', { ...TABS_BY_KIND[target.kind] }, { pop: true });
    }
  });

  useEffect(
    () => dependencies.notifier.subscribeToPresses((target) => openTarget(target)),
    [dependencies],
  );
  return null;
}
