import { type DayCounts, getBleedingSpottingCount } from './diary';
import { type DayCountEstimate, listForecastWindows, type Prediction } from './prediction';
import type { CountedWindow, DiaryWindow } from './windows';

/** A window with its recorded days, its forecast, or both. */
export interface TimelineWindow extends DiaryWindow {
  counts: DayCounts | null;
  estimate: DayCountEstimate | null;
}

/** Merges `countedWindows` with the forecast of `prediction`, in window order. */
export function buildTimeline(
  countedWindows: readonly CountedWindow[],
  prediction: Prediction | null,
): TimelineWindow[] {
  const windowsByNumber = new Map<number, TimelineWindow>(
    countedWindows.map((window) => [window.windowNumber, { ...window, estimate: null }]),
  );
  for (const forecast of prediction ? listForecastWindows(prediction) : []) {
    const { expectedDayCount, lowerBound, upperBound, ...window } = forecast;
    windowsByNumber.set(window.windowNumber, {
      ...window,
      counts: windowsByNumber.get(window.windowNumber)?.counts ?? null,
      estimate: { expectedDayCount, lowerBound, upperBound },
    });
  }
  return [...windowsByNumber.values()].sort(
    (first, second) => first.windowNumber - second.windowNumber,
  );
}

/** Returns the bleeding-or-spotting days of `counts`, or `null` if no day is recorded. */
export function getRecordedTotal(counts: DayCounts): number | null {
  const total = getBleedingSpottingCount(counts);
  return total + counts.none === 0 ? null : total;
}
