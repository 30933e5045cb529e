import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/domain/localDate';
import { MINUTE_MS, toLocalDateTime } from '@/domain/timeZone';
import type { Clock } from '@/platform/clock';
import type { Dependencies } from '@/platform/dependencies';

interface TimeState {
  /** Epoch milliseconds, refreshed at the start of each minute and when the app resumes. */
  now: number;
  timeZone: string;
  today: LocalDate;
}

export interface DeviceState extends TimeState {
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

function readTimeState(clock: Clock): TimeState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDateTime(now, timeZone).date };
}

export function createDeviceStore(clock: Clock): DeviceStore {
  return createStore<DeviceState>(() => ({ ...readTimeState(clock), isOnline: true }));
}

/** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Keeps `store` current until the returned function is called. */
export function trackDeviceState(
  store: DeviceStore,
  { clock, connectivity }: Dependencies,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshTime(): void {
    const timeState = readTimeState(clock);
    store.setState(timeState);
    clearTimeout(timer);
    timer = setTimeout(refreshTime, MINUTE_MS - (timeState.now % MINUTE_MS));
  }

  refreshTime();
  const unsubscribeFromResume = subscribeToResume(refreshTime);
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) =>
    store.setState({ isOnline }),
  );
  return () => {
    clearTimeout(timer);
    unsubscribeFromResume();
    unsubscribeFromConnectivity();
  };
}
