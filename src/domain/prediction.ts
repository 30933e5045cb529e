import { BASELINE_DAY_COUNT } from './dayNumber';
import { countDays, type Diary, getBleedingSpottingCount } from './diary';
import type { LocalDate } from './localDate';
import { isSamePlacement, type Placement, type Profile } from './profile';
import { type DiaryWindow, getWindow, getWindowNumber } from './windows';

export const BLEEDING_PROFILES = [
  'P1_mostly_absent',
  'P2_decreasing',
  'P3_irregular_persistent',
] as const;
type BleedingProfile = (typeof BLEEDING_PROFILES)[number];

export const FORECAST_WINDOW_COUNT = 6;
export const LAST_FORECAST_DAY = 270;

const CHECK_ADVICE_DAY_COUNT = 15;
const CHECK_ADVICE_INCREASE = 5;

/** Bleeding-or-spotting days in one window: the median and the likely range. */
export interface DayCountEstimate {
  expectedDayCount: number;
  lowerBound: number;
  upperBound: number;
}

export interface Prediction extends Placement {
  /** ISO 8601 instant of the unlock request. */
  requestedAt: string;
  algorithmVersion: string;
  bleedingProfile: BleedingProfile;
  /** One estimate for each window of days 91 to 270. */
  estimates: DayCountEstimate[];
}

export type ForecastWindow = DiaryWindow & DayCountEstimate;

/** Returns `prediction` only while the placement date and device type that it was made for apply. */
export function getActivePrediction(
  prediction: Prediction | null,
  profile: Profile | null,
): Prediction | null {
  return prediction && isSamePlacement(profile, prediction) ? prediction : null;
}

export function listForecastWindows({ placementDate, estimates }: Prediction): ForecastWindow[] {
  const firstWindowNumber = getWindowNumber(BASELINE_DAY_COUNT + 1);
  return estimates.map((estimate, index) => ({
    ...getWindow(placementDate, firstWindowNumber + index),
    ...estimate,
  }));
}

/**
 * Returns the bleeding-or-spotting days of window 3 if they call for a check whatever the forecast
 * says: at least 15, or at least 5 more than in window 2. Otherwise returns `null`.
 */
export function getCheckAdviceDayCount(diary: Diary, placementDate: LocalDate): number | null {
  const countWindow = (windowNumber: number) =>
    getBleedingSpottingCount(countDays(diary, getWindow(placementDate, windowNumber)));
  const dayCount = countWindow(3);
  const needsCheck =
    dayCount >= CHECK_ADVICE_DAY_COUNT || dayCount - countWindow(2) >= CHECK_ADVICE_INCREASE;
  return needsCheck ? dayCount : null;
}
