import { BASELINE_DAY_COUNT, getBaselineRange } from './dayNumber';
import { addDays, type DateRange, isDateInRange, type LocalDate } from './localDate';

export const RANGE_PRESETS = ['allDays', 'first90Days', 'last90Days'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

interface RangeFieldError {
  field: keyof DateRange;
  kind: 'outsideDiary' | 'endBeforeStart';
}

/** Returns the date of day 90, from which a report can be created. */
export function getFirstReportDate(placementDate: LocalDate): LocalDate {
  return getBaselineRange(placementDate).endDate;
}

/** `diaryRange` runs from the placement date to today and has at least 90 days. */
export function getPresetRange(preset: RangePreset, diaryRange: DateRange): DateRange {
  switch (preset) {
    case 'allDays':
      return diaryRange;
    case 'first90Days':
      return getBaselineRange(diaryRange.startDate);
    case 'last90Days':
      return { ...diaryRange, startDate: addDays(diaryRange.endDate, 1 - BASELINE_DAY_COUNT) };
  }
}

export function findRangeError(range: DateRange, diaryRange: DateRange): RangeFieldError | null {
  for (const field of ['startDate', 'endDate'] as const) {
    if (!isDateInRange(range[field], diaryRange)) {
      return { field, kind: 'outsideDiary' };
    }
  }
  return range.endDate < range.startDate ? { field: 'endDate', kind: 'endBeforeStart' } : null;
}
