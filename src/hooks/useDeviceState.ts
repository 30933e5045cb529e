import { useStore } from 'zustand';

import type { LocalDate } from '@/domain/localDate';
import { type CurrentTime, toLocalDateTime } from '@/domain/timeZone';
import type { DeviceState } from '@/store/deviceStore';

import { useAppServices, useDateFormatter } from './useServices';

export function useDeviceState<Selection>(selector: (state: DeviceState) => Selection): Selection {
  return useStore(useAppServices().deviceStore, selector);
}

/** Renders the calling component again at the start of each minute. */
export function useCurrentTime(): CurrentTime {
  return useDeviceState((state) => state);
}

/** Returns the local date, following midnight and time zone changes. */
export function useToday(): LocalDate {
  return useDeviceState((state) => state.today);
}

export function useIsOnline(): boolean {
  return useDeviceState((state) => state.isOnline);
}

/** Returns a function that formats the local date of an ISO 8601 instant, as "9 March 2027". */
export function useFormatTimestamp(): (timestamp: string) => string {
  const timeZone = useDeviceState((state) => state.timeZone);
  const { formatDate } = useDateFormatter();
  return (timestamp) => formatDate(toLocalDateTime(Date.parse(timestamp), timeZone).date, 'long');
}
