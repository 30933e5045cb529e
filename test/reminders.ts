import type { Reminder } from '@/domain/reminder';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { type CurrentTime, toLocalDateTime } from '@/domain/timeZone';

import { parseWallClock, type Phone } from './phone';

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    title: 'Coil check',
    firstDueDate: '2027-06-10',
    time: '09:00',
    repeat: 'none',
    ...overrides,
  };
}

export function createSettings(overrides: Partial<Settings>): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

/** `wallClock` has the format `yyyy-MM-dd HH:mm`. */
export function createCurrentTime(wallClock: string, timeZone = 'Europe/Berlin'): CurrentTime {
  const now = parseWallClock(wallClock, timeZone);
  return { now, timeZone, today: toLocalDateTime(now, timeZone).date };
}

/** Returns the wall-clock time of each pending notification, soonest first. */
export function listPendingTimes({ notifier, clock }: Phone) {
  return notifier.listPendingNotifications().map(({ instant }) => {
    const { date, time } = toLocalDateTime(instant, clock.timeZone);
    return `${date} ${time}`;
  });
}
