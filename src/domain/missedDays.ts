import { BASELINE_DAY_COUNT, getBaselineRange } from './dayNumber';
import { type Diary, findEntry } from './diary';
import { addDays, type DateRange, intersectRanges, listDates, type LocalDate } from './localDate';

const MAX_RUN_LENGTH = 14;

/** `recent` is the 90 days before today; `baseline` is days 1 to 90. */
export type BackfillScope = 'recent' | 'baseline';

/** Consecutive missed dates, newest first. */
export type MissedRun = [LocalDate, ...LocalDate[]];

/** Returns the days of `scope` that can be missed. Today is never among them. */
export function getBackfillRange(
  scope: BackfillScope,
  placementDate: LocalDate,
  today: LocalDate,
): DateRange {
  const scopeRange =
    scope === 'baseline'
      ? getBaselineRange(placementDate)
      : { startDate: addDays(today, -BASELINE_DAY_COUNT), endDate: today };
  return intersectRanges(scopeRange, { startDate: placementDate, endDate: addDays(today, -1) });
}

/** Groups the dates of `range` without an entry into runs of at most 14, newest first. */
export function listMissedRuns(diary: Diary, range: DateRange): MissedRun[] {
  const missedDates = listDates(range).filter((date) => findEntry(diary, date) === undefined);
  const runs: MissedRun[] = [];
  for (const date of missedDates.reverse()) {
    const run = runs.at(-1);
    if (run && run.length < MAX_RUN_LENGTH && run.at(-1) === addDays(date, 1)) {
      run.push(date);
    } else {
      runs.push([date]);
    }
  }
  return runs;
}
