import { BASELINE_DAY_COUNT, getBaselineRange, getDayNumber } from './dayNumber';
import { countEntries, type Diary } from './diary';
import { intersectRanges, type LocalDate } from './localDate';
import { isSupportedDevice, type PlacedProfile } from './profile';

export const REQUIRED_ENTRY_COUNT = 80;

/** The conditions for the prediction and the study, apart from consent. */
export interface Eligibility {
  dayNumber: number;
  /** Number of entries within days 1 to 90, up to today. */
  baselineEntryCount: number;
  hasCompletedBaseline: boolean;
  hasEnoughEntries: boolean;
  hasSupportedDevice: boolean;
  isEligible: boolean;
}

export function getEligibility(
  diary: Diary,
  { placementDate, deviceType }: PlacedProfile,
  today: LocalDate,
): Eligibility {
  const dayNumber = getDayNumber(placementDate, today);
  const elapsedBaseline = intersectRanges(getBaselineRange(placementDate), {
    startDate: placementDate,
    endDate: today,
  });
  const baselineEntryCount = countEntries(diary, elapsedBaseline);
  const hasCompletedBaseline = dayNumber >= BASELINE_DAY_COUNT;
  const hasEnoughEntries = baselineEntryCount >= REQUIRED_ENTRY_COUNT;
  const hasSupportedDevice = isSupportedDevice(deviceType);
  return {
    dayNumber,
    baselineEntryCount,
    hasCompletedBaseline,
    hasEnoughEntries,
    hasSupportedDevice,
    isEligible: hasCompletedBaseline && hasEnoughEntries && hasSupportedDevice,
  };
}
