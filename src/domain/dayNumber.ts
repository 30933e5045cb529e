import { addDays, type DateRange, getDayDifference, type LocalDate } from './localDate';

/** Length of the first diary period, after which the prediction and the report become available. */
export const BASELINE_DAY_COUNT = 90;

/** Returns the day number of `date`, where `placementDate` is day 1. */
export function getDayNumber(placementDate: LocalDate, date: LocalDate): number {
  return getDayDifference(placementDate, date) + 1;
}

export function getDateOfDay(placementDate: LocalDate, dayNumber: number): LocalDate {
  return addDays(placementDate, dayNumber - 1);
}

/** Returns the dates of days 1 to 90. */
export function getBaselineRange(placementDate: LocalDate): DateRange {
  return { startDate: placementDate, endDate: getDateOfDay(placementDate, BASELINE_DAY_COUNT) };
}
