import { useMutation } from '@tanstack/react-query';

import { createCalendarFile } from '@/domain/calendarFile';
import {
  partitionReminders,
  type Reminder,
  removeReminder,
  upsertReminder,
} from '@/domain/reminder';

import { useCurrentTime } from './useDeviceState';
import { useUserSession } from './useServices';
import { useUserData } from './useUserData';

export function useReminders(): Reminder[] {
  return useUserData((data) => data.reminders);
}

export function useOccurrences() {
  return partitionReminders(useReminders(), useCurrentTime());
}

/** Succeeds once the reminder is stored. It waits for neither the permission nor scheduling. */
export function useSaveReminder() {
  const { dataStore, notificationScheduler } = useUserSession();
  return useMutation({
    mutationFn: (reminder: Reminder) =>
      dataStore.updateData(({ reminders }) => ({ reminders: upsertReminder(reminders, reminder) })),
    onSuccess: () => void notificationScheduler.requestPermission(),
  });
}

export function useDeleteReminder() {
  const { dataStore } = useUserSession();
  return useMutation({
    mutationFn: (id: string) =>
      dataStore.updateData(({ reminders }) => ({ reminders: removeReminder(reminders, id) })),
  });
}

export function useShareCalendarFile(reminder: Reminder, summary: string) {
  const { dependencies, deviceStore } = useUserSession();
  return useMutation({
    mutationFn: async () => {
      const file = await dependencies.temporaryFileStore.writeTextFile({
        fileName: 'ebba-reminder.ics',
        mimeType: 'text/calendar',
        text: createCalendarFile(reminder, summary, deviceStore.getState()),
      });
      await dependencies.fileSharer.shareFile(file, summary);
    },
  });
}
