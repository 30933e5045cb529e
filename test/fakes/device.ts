import type { Clock } from '@/platform/clock';
import type { Connectivity } from '@/platform/connectivity';

/** Takes the instant from Jest's fake timers. */
export class FakeClock implements Clock {
  constructor(public timeZone: string) {}

  getNow() {
    return Date.now();
  }

  getTimeZone() {
    return this.timeZone;
  }
}

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
