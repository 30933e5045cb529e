import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SchedulerState } from '@/services/notifications/notificationScheduler';

import { useUserSession } from './useServices';

export function useNotificationScheduling(): void {
  const { notificationScheduler } = useUserSession();
  // A plan made before the query cache is restored would cancel every Gem notification.
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : notificationScheduler.startScheduling()),
    [isRestoring, notificationScheduler],
  );
}

export function useSchedulerState<Selection>(
  selector: (state: SchedulerState) => Selection,
): Selection {
  return useStore(useUserSession().notificationScheduler.state, selector);
}
