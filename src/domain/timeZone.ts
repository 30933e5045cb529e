import { DAY_MS, type LocalDate } from './localDate';

/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export interface CurrentTime {
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
  /** The date of `now` in `timeZone`. */
  today: LocalDate;
}

export const MINUTE_MS = 60_000;

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

// Constructing a DateTimeFormat is slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (format === undefined) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/** Returns the UTC offset of `timeZone` at `instant`, in milliseconds. */
function getUtcOffset(instant: number, timeZone: string): number {
  const parts = getZoneFormat(timeZone).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClock = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // With `hour12: false`, some engines format midnight as 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClock - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Converts `instant`, in epoch milliseconds, to the wall-clock date and time of `timeZone`. */
export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const wallClock = new Date(instant + getUtcOffset(instant, timeZone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/**
 * Converts a wall-clock date and time of `timeZone` to epoch milliseconds. A time that daylight
 * saving repeats gives its first instant; a skipped time moves forward by the length of the gap.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffset(wallClock - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(wallClock + DAY_MS, timeZone);
  const matchingOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (matchingOffset ?? offsetBefore);
}
