import { type BleedingPattern, getBleedingPattern } from './bleedingPattern';
import { getDateOfDay, getDayNumber } from './dayNumber';
import { countDays, type DayCounts, type DayState, type Diary, listEntries } from './diary';
import { type DateRange, getDayDifference, getRangeLength, type LocalDate } from './localDate';

const PERIOD_LENGTH_DAYS = 90;

/** One of the successive 90-day blocks that clinicians use in place of cycles. */
export interface ReferencePeriod extends DateRange {
  firstDayNumber: number;
  lastDayNumber: number;
  counts: DayCounts;
  pattern: BleedingPattern;
}

/** Returns the state of each day of `range`, oldest first. */
export function listDayStates(diary: Diary, range: DateRange): DayState[] {
  const states = new Array<DayState>(getRangeLength(range)).fill('notRecorded');
  for (const { date, level } of listEntries(diary, range)) {
    states[getDayDifference(range.startDate, date)] = level;
  }
  return states;
}

/** Returns the periods (days 1–90, 91–180, …) that lie wholly within `range`, oldest first. */
export function listReferencePeriods(
  diary: Diary,
  placementDate: LocalDate,
  range: DateRange,
): ReferencePeriod[] {
  const precedingDayCount = Math.max(0, getDayDifference(placementDate, range.startDate));
  const startIndex = Math.ceil(precedingDayCount / PERIOD_LENGTH_DAYS);
  const endIndex = Math.floor(getDayNumber(placementDate, range.endDate) / PERIOD_LENGTH_DAYS);
  return Array.from({ length: Math.max(0, endIndex - startIndex) }, (_, offset) => {
    const firstDayNumber = (startIndex + offset) * PERIOD_LENGTH_DAYS + 1;
    const lastDayNumber = firstDayNumber + PERIOD_LENGTH_DAYS - 1;
    const periodRange = {
      startDate: getDateOfDay(placementDate, firstDayNumber),
      endDate: getDateOfDay(placementDate, lastDayNumber),
    };
    return {
      ...periodRange,
      firstDayNumber,
      lastDayNumber,
      counts: countDays(diary, periodRange),
      pattern: getBleedingPattern(listDayStates(diary, periodRange)),
    };
  });
}
