import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is chronological. */
export type LocalDate = string;

/** A calendar month, as `yyyy-MM`. */
export type MonthKey = string;

/** A range that includes both dates. It is empty when `endDate` is before `startDate`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAY_MS = 86_400_000;

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-\d{2}$/;

// Day arithmetic runs once per diary entry, where integers are many times faster than date-fns.
function toEpochDay(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  // A day that its month lacks either fails to parse or overflows into the next month.
  return (
    DATE_PATTERN.test(text) && new Date(`${text}T00:00:00Z`).getUTCDate() === Number(text.slice(8))
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Adds calendar months, clamping the day to the end of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatISO(addCalendarMonths(toSystemDate(date), monthCount), { representation: 'date' });
}

/** Returns noon of `date` in the engine's zone, for date-fns. Only its date fields are meaningful. */
export function toSystemDate(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function getMonthRange(monthKey: MonthKey): DateRange {
  const startDate = `${monthKey}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the months from that of `startDate` to that of `endDate`. */
export function listMonthKeys({ startDate, endDate }: DateRange): MonthKey[] {
  const monthKeys = [];
  for (let index = toMonthIndex(startDate); index <= toMonthIndex(endDate); index += 1) {
    monthKeys.push(`${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`);
  }
  return monthKeys;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getRangeLength({ startDate, endDate }: DateRange): number {
  return Math.max(0, getDayDifference(startDate, endDate) + 1);
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: getLaterDate(first.startDate, second.startDate),
    endDate: getEarlierDate(first.endDate, second.endDate),
  };
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: getRangeLength(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}
