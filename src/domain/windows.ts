import { getDateOfDay, getDayNumber } from './dayNumber';
import { countDays, type DayCounts, type Diary } from './diary';
import { type DateRange, getLaterDate, intersectRanges, type LocalDate } from './localDate';

export const WINDOW_LENGTH_DAYS = 30;

/** Thirty consecutive days. Window 1 starts on the placement date. */
export interface DiaryWindow extends DateRange {
  windowNumber: number;
  firstDayNumber: number;
  lastDayNumber: number;
}

export interface CountedWindow extends DiaryWindow {
  counts: DayCounts;
}

export function getWindowNumber(dayNumber: number): number {
  return Math.ceil(dayNumber / WINDOW_LENGTH_DAYS);
}

export function getWindow(placementDate: LocalDate, windowNumber: number): DiaryWindow {
  const lastDayNumber = windowNumber * WINDOW_LENGTH_DAYS;
  const firstDayNumber = lastDayNumber - WINDOW_LENGTH_DAYS + 1;
  return {
    windowNumber,
    firstDayNumber,
    lastDayNumber,
    startDate: getDateOfDay(placementDate, firstDayNumber),
    endDate: getDateOfDay(placementDate, lastDayNumber),
  };
}

/** Returns each window that overlaps `range`, counting only its days within `range`. */
export function countWindows(
  diary: Diary,
  placementDate: LocalDate,
  range: DateRange,
): CountedWindow[] {
  const startDate = getLaterDate(range.startDate, placementDate);
  if (range.endDate < startDate) {
    return [];
  }
  const firstWindowNumber = getWindowNumber(getDayNumber(placementDate, startDate));
  const lastWindowNumber = getWindowNumber(getDayNumber(placementDate, range.endDate));
  return Array.from({ length: lastWindowNumber - firstWindowNumber + 1 }, (_, index) => {
    const window = getWindow(placementDate, firstWindowNumber + index);
    return { ...window, counts: countDays(diary, intersectRanges(window, range)) };
  });
}
