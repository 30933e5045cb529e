import { getDayNumber } from './dayNumber';
import {
  countDays,
  type DayCounts,
  type Diary,
  type DiaryEntry,
  listEntries,
  upsertEntries,
} from './diary';
import { type DateRange, intersectRanges, type LocalDate } from './localDate';
import { getCheckAdviceDayCount, type Prediction } from './prediction';
import type { PlacedProfile } from './profile';
import { listReferencePeriods, type ReferencePeriod } from './referencePeriods';
import { buildTimeline, type TimelineWindow } from './timeline';
import { type CountedWindow, countWindows } from './windows';

export interface ReportOptions {
  creationDate: LocalDate;
  profile: PlacedProfile;
  range: DateRange;
  includesNotes: boolean;
  /** `null` if the report omits the prediction. */
  prediction: Prediction | null;
}

export interface ReportMetadata extends ReportOptions {
  /** Accompanies the prediction. It depends on days that can lie outside `range`. */
  checkAdviceDayCount: number | null;
}

/** A snapshot of everything that a report shows, and of nothing else. */
export interface Report extends ReportMetadata {
  diary: Diary;
}

interface ReportSummary {
  counts: DayCounts;
  /** The first and the last window are cut to the days that they count. */
  windows: CountedWindow[];
  graphTimeline: TimelineWindow[];
  /** Newest first, because the current pattern matters most at a consultation. */
  referencePeriods: ReferencePeriod[];
  entriesWithNotes: DiaryEntry[];
}

export function createReport(diary: Diary, options: ReportOptions): Report {
  const { profile, range, includesNotes, prediction } = options;
  const entries = listEntries(diary, range).map((entry) =>
    includesNotes ? entry : { ...entry, note: '' },
  );
  return {
    ...options,
    checkAdviceDayCount: prediction && getCheckAdviceDayCount(diary, profile.placementDate),
    diary: upsertEntries({}, entries),
  };
}

/** Returns the dates and day numbers of the part of `dates` that the report covers. */
export function getCoveredDays({ profile, range }: ReportOptions, dates: DateRange = range) {
  const coveredRange = intersectRanges(dates, range);
  return {
    ...coveredRange,
    firstDayNumber: getDayNumber(profile.placementDate, coveredRange.startDate),
    lastDayNumber: getDayNumber(profile.placementDate, coveredRange.endDate),
  };
}

/** Omits a forecast that does not adjoin `windows`, because the axis would hide the gap. */
function buildGraphTimeline(
  windows: CountedWindow[],
  prediction: Prediction | null,
): TimelineWindow[] {
  const timeline = buildTimeline(windows, prediction);
  const isContinuous = timeline.every(
    ({ windowNumber }, index) => windowNumber - index === timeline[0]?.windowNumber,
  );
  return isContinuous ? timeline : buildTimeline(windows, null);
}

export function summarizeReport(report: Report): ReportSummary {
  const { diary, profile, range, prediction } = report;
  const windows = countWindows(diary, profile.placementDate, range).map((window) => ({
    ...window,
    ...getCoveredDays(report, window),
  }));
  return {
    counts: countDays(diary, range),
    windows,
    graphTimeline: buildGraphTimeline(windows, prediction),
    referencePeriods: listReferencePeriods(diary, profile.placementDate, range).reverse(),
    entriesWithNotes: listEntries(diary, range).filter((entry) => entry.note !== ''),
  };
}
