import type { Diary } from './diary';
import {
  addDays,
  addMonths,
  type DateRange,
  getMonthKey,
  getMonthRange,
  listDates,
  type LocalDate,
  type MonthKey,
  toSystemDate,
} from './localDate';

const DAYS_PER_WEEK = 7;

export interface MonthLimits {
  firstMonthKey: MonthKey;
  lastMonthKey: MonthKey;
}

/** Returns the whole weeks that overlap the month. For `firstDayOfWeek`, 0 is Sunday. */
export function listCalendarWeeks(monthKey: MonthKey, firstDayOfWeek: number): LocalDate[][] {
  const { startDate, endDate } = getMonthRange(monthKey);
  const leadingDayCount =
    (toSystemDate(startDate).getDay() - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks = [];
  for (
    let date = addDays(startDate, -leadingDayCount);
    date <= endDate;
    date = addDays(date, DAYS_PER_WEEK)
  ) {
    weeks.push(listDates({ startDate: date, endDate: addDays(date, DAYS_PER_WEEK - 1) }));
  }
  return weeks;
}

export function shiftMonth(monthKey: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(addMonths(`${monthKey}-01`, monthCount));
}

/** Returns the months that cover the placement date, today and every entry. */
export function getMonthLimits(
  diary: Diary,
  placementDate: LocalDate | null,
  today: LocalDate,
): MonthLimits {
  const currentMonthKey = getMonthKey(today);
  const monthKeys = [
    currentMonthKey,
    getMonthKey(placementDate ?? today),
    ...Object.keys(diary).filter((monthKey) => diary[monthKey]?.length),
  ].sort();
  return {
    firstMonthKey: monthKeys.at(0) ?? currentMonthKey,
    lastMonthKey: monthKeys.at(-1) ?? currentMonthKey,
  };
}

/** Returns the dates that can have a new entry. The range is empty before placement. */
export function getEditableRange(placementDate: LocalDate | null, today: LocalDate): DateRange {
  return { startDate: placementDate ?? addDays(today, 1), endDate: today };
}

/** Returns the years of `limits`, newest first. */
export function listYears({ firstMonthKey, lastMonthKey }: MonthLimits): number[] {
  const lastYear = Number(lastMonthKey.slice(0, 4));
  const yearCount = lastYear - Number(firstMonthKey.slice(0, 4)) + 1;
  return Array.from({ length: yearCount }, (_, index) => lastYear - index);
}
