import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CurrentTime, MINUTE_MS, toLocalDateTime } from '@/domain/timeZone';
import type { Clock } from '@/platform/clock';
import type { Dependencies } from '@/platform/dependencies';

/** The time is refreshed at the start of each minute and when the app resumes. */
export interface DeviceState extends CurrentTime {
  isOnline: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

function readCurrentTime(clock: Clock): CurrentTime {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDateTime(now, timeZone).date };
}

export function createDeviceStore(clock: Clock): DeviceStore {
  return createStore<DeviceState>(() => ({ ...readCurrentTime(clock), isOnline: true }));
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
    const currentTime = readCurrentTime(clock);
    store.setState(currentTime);
    clearTimeout(timer);
    timer = setTimeout(refreshTime, MINUTE_MS - (currentTime.now % MINUTE_MS));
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
