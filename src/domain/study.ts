import { BASELINE_DAY_COUNT, getDateOfDay, getDayNumber } from './dayNumber';
import { type Diary, findEntry, type Level, listDayLevels } from './diary';
import { getEligibility } from './eligibility';
import { type DateRange, getEarlierDate, listDates, type LocalDate } from './localDate';
import { isPlaced, isSupportedDevice, type Placement, type Profile } from './profile';

const STUDY_LAST_DAY = 270;

/** The server accepts changes for 14 more days, so that days recorded offline still arrive. */
const SYNC_LAST_DAY = STUDY_LAST_DAY + 14;

/** Change this with the wording of `study.consent` in the translations. */
export const STUDY_CONSENT_VERSION = 'study-1';

export interface Participation extends Placement {
  /** The server's instant of the join, once this phone has fetched it. */
  joinedAt?: string;
  /** The levels that need no upload. A day is absent until this phone has synced it. */
  syncedLevels: Readonly<Record<LocalDate, Level>>;
}

export type IneligibilityReason = 'unsupportedDevice' | 'tooEarly' | 'tooLate' | 'tooFewEntries';

/** Returns the dates of days 90 to 270. */
export function getStudyRange(placementDate: LocalDate): DateRange {
  return {
    startDate: getDateOfDay(placementDate, BASELINE_DAY_COUNT),
    endDate: getDateOfDay(placementDate, STUDY_LAST_DAY),
  };
}

export function isStudyCompleted({ placementDate }: Placement, today: LocalDate): boolean {
  return getDayNumber(placementDate, today) > STUDY_LAST_DAY;
}

/** Returns why the user cannot join an open study on `today`, or `null` if she can. */
export function findIneligibilityReason(
  diary: Diary,
  profile: Profile,
  today: LocalDate,
): IneligibilityReason | null {
  if (!isSupportedDevice(profile.deviceType)) {
    return 'unsupportedDevice';
  }
  const eligibility = isPlaced(profile) ? getEligibility(diary, profile, today) : null;
  if (!eligibility?.hasCompletedBaseline) {
    return 'tooEarly';
  }
  if (eligibility.dayNumber > STUDY_LAST_DAY) {
    return 'tooLate';
  }
  return eligibility.hasEnoughEntries ? null : 'tooFewEntries';
}

/** Returns the study days up to `today` that were added, changed or deleted since their sync. */
export function listChangedDates(
  diary: Diary,
  { placementDate, syncedLevels }: Participation,
  today: LocalDate,
): LocalDate[] {
  if (getDayNumber(placementDate, today) > SYNC_LAST_DAY) {
    return [];
  }
  const { startDate, endDate } = getStudyRange(placementDate);
  return listDates({ startDate, endDate: getEarlierDate(endDate, today) }).filter(
    (date) => findEntry(diary, date)?.level !== syncedLevels[date],
  );
}

/** Records that `dates` need no upload while they stay as they are in `diary`. */
export function markDatesSynced(
  participation: Participation,
  diary: Diary,
  dates: readonly LocalDate[],
): Participation {
  const syncedLevels = Object.fromEntries(
    Object.entries(participation.syncedLevels).filter(([date]) => !dates.includes(date)),
  );
  for (const { date, level } of listDayLevels(diary, dates)) {
    syncedLevels[date] = level;
  }
  return { ...participation, syncedLevels };
}
