import { addMonths, type DateRange, getDayDifference, type LocalDate } from './localDate';
import { type CurrentTime, type LocalDateTime, type LocalTime, toInstant } from './timeZone';

export const REPEAT_RULES = ['none', 'm6', 'm12'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];
export const REPEAT_INTERVAL_MONTHS = { m6: 6, m12: 12 };

export const SUGGESTION_KINDS = [
  'fitting',
  'firstCheckUp',
  'yearlyCheckUp',
  'replacement',
] as const;
export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

export const REMINDER_TITLE_MAX_LENGTH = 80;
export const REMINDER_DATE_LIMITS: DateRange = { startDate: '2000-01-01', endDate: '2099-12-31' };

export interface Schedule {
  /** Every occurrence is computed from this date. */
  firstDueDate: LocalDate;
  /** Wall-clock time in whichever zone the phone is in. */
  time: LocalTime;
  repeat: RepeatRule;
}

export interface Reminder extends Schedule {
  id: string;
  title: string;
  /** The suggestion from which the reminder was created. */
  suggestion?: SuggestionKind;
}

export interface Occurrence extends LocalDateTime {
  reminder: Reminder;
}

export function isFuture(dateTime: LocalDateTime, { now, timeZone, today }: CurrentTime): boolean {
  const dayDifference = getDayDifference(today, dateTime.date);
  // A zone conversion is slow on Hermes, and only a date next to `today` needs one.
  return Math.abs(dayDifference) > 1 ? dayDifference > 0 : toInstant(dateTime, timeZone) > now;
}

export function compareDateTimes(first: LocalDateTime, second: LocalDateTime): number {
  const firstKey = first.date + first.time;
  const secondKey = second.date + second.time;
  if (firstKey === secondKey) {
    return 0;
  }
  return firstKey < secondKey ? -1 : 1;
}

/** Returns the date of the zero-based occurrence `index`, or `null` if `schedule` has none. */
function findOccurrenceDate({ firstDueDate, repeat }: Schedule, index: number): LocalDate | null {
  if (index === 0) {
    return firstDueDate;
  }
  if (index < 0 || repeat === 'none') {
    return null;
  }
  return addMonths(firstDueDate, index * REPEAT_INTERVAL_MONTHS[repeat]);
}

function countPastOccurrences(schedule: Schedule, currentTime: CurrentTime): number {
  const { firstDueDate, time, repeat } = schedule;
  if (isFuture({ date: firstDueDate, time }, currentTime)) {
    return 0;
  }
  if (repeat === 'none') {
    return 1;
  }
  const intervalMonths = REPEAT_INTERVAL_MONTHS[repeat];
  const elapsedDayCount = Math.max(0, getDayDifference(firstDueDate, currentTime.today));
  // No month exceeds 31 days, so the initial count is a lower bound.
  let count = Math.floor(elapsedDayCount / (31 * intervalMonths));
  while (!isFuture({ date: addMonths(firstDueDate, count * intervalMonths), time }, currentTime)) {
    count += 1;
  }
  return count;
}

/** Returns the dates of at most `maxCount` future occurrences, soonest first. */
export function listNextDates(
  schedule: Schedule,
  currentTime: CurrentTime,
  maxCount: number,
): LocalDate[] {
  const nextIndex = countPastOccurrences(schedule, currentTime);
  return Array.from({ length: maxCount }, (_, offset) =>
    findOccurrenceDate(schedule, nextIndex + offset),
  ).filter((date) => date !== null);
}

export function findNextDate(schedule: Schedule, currentTime: CurrentTime): LocalDate | null {
  return findOccurrenceDate(schedule, countPastOccurrences(schedule, currentTime));
}

export function findPreviousDate(schedule: Schedule, currentTime: CurrentTime): LocalDate | null {
  return findOccurrenceDate(schedule, countPastOccurrences(schedule, currentTime) - 1);
}

/** Returns one occurrence per reminder: `upcoming` soonest first, `earlier` latest first. */
export function partitionReminders(
  reminders: readonly Reminder[],
  currentTime: CurrentTime,
): { upcoming: Occurrence[]; earlier: Occurrence[] } {
  const upcoming: Occurrence[] = [];
  const earlier: Occurrence[] = [];
  for (const reminder of reminders) {
    const nextDate = findNextDate(reminder, currentTime);
    if (nextDate === null) {
      earlier.push({ reminder, date: reminder.firstDueDate, time: reminder.time });
    } else {
      upcoming.push({ reminder, date: nextDate, time: reminder.time });
    }
  }
  return {
    upcoming: upcoming.sort(compareDateTimes),
    earlier: earlier.sort(compareDateTimes).reverse(),
  };
}

export function removeReminder(reminders: readonly Reminder[], reminderId: string): Reminder[] {
  return reminders.filter(({ id }) => id !== reminderId);
}

/** Adds `reminder`, replacing any existing reminder with the same id. */
export function upsertReminder(reminders: readonly Reminder[], reminder: Reminder): Reminder[] {
  return [...removeReminder(reminders, reminder.id), reminder];
}
