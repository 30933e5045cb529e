import { useMutation } from '@tanstack/react-query';

import type { Settings } from '@/domain/settings';

import { useOneTimePrompt } from './useOneTimePrompt';
import { useUserSession } from './useServices';
import { useUserData } from './useUserData';

/** Enabling a kind of notification also requests the permission. */
export function useNotificationSettings() {
  const { dataStore, notificationScheduler } = useUserSession();
  const settings = useUserData((data) => data.settings);
  const dailyReminderOffer = useOneTimePrompt('dailyReminder');
  const { mutate, error, isSuccess } = useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      dataStore.updateData((data) => ({ settings: { ...data.settings, ...changes } })),
    onSuccess: (_result, changes) => {
      if (changes.isDailyReminderEnabled) {
        dailyReminderOffer.dismissPrompt();
      }
      if (changes.isDailyReminderEnabled || changes.areGemNotificationsEnabled) {
        void notificationScheduler.requestPermission();
      }
    },
  });
  return { settings, changeSettings: mutate, error, isSaved: isSuccess };
}
