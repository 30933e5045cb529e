import { addDays, addMonths, getLaterDate, type LocalDate } from './localDate';
import { isPlaced, isSupportedDevice, type PlacedProfile, type Profile } from './profile';
import {
  findNextDate,
  type Reminder,
  type RepeatRule,
  type Schedule,
  type SuggestionKind,
} from './reminder';
import type { CurrentTime } from './timeZone';

const DEFAULT_TIME = '09:00';
const FIRST_CHECK_UP_DELAY_DAYS = 6 * 7;
const MAX_USE_YEARS = { supported_a: 8, supported_b: 5, supported_c: 3 };

interface Suggestion {
  kind: SuggestionKind;
  schedule: Schedule;
}

function createSchedule(firstDueDate: LocalDate, repeat: RepeatRule = 'none'): Schedule {
  return { firstDueDate, time: DEFAULT_TIME, repeat };
}

export function getDefaultSchedule(today: LocalDate): Schedule {
  return createSchedule(addDays(today, 1));
}

/** Returns the end of the device's approved duration of use, or `null` if it is unknown. */
export function findReplacementDate({ placementDate, deviceType }: Profile): LocalDate | null {
  return placementDate !== null && isSupportedDevice(deviceType)
    ? addMonths(placementDate, 12 * MAX_USE_YEARS[deviceType])
    : null;
}

function listFollowUpSuggestions(profile: PlacedProfile, today: LocalDate): Suggestion[] {
  const firstCheckUpDate = addDays(profile.placementDate, FIRST_CHECK_UP_DELAY_DAYS);
  const firstAnniversary = addMonths(profile.placementDate, 12);
  const suggestions: Suggestion[] = [
    { kind: 'firstCheckUp', schedule: createSchedule(firstCheckUpDate) },
    { kind: 'yearlyCheckUp', schedule: createSchedule(firstAnniversary, 'm12') },
  ];
  const replacementDate = findReplacementDate(profile);
  if (replacementDate !== null) {
    // An overdue replacement is suggested for the next day instead of being omitted.
    const dueDate = getLaterDate(replacementDate, addDays(today, 1));
    suggestions.push({ kind: 'replacement', schedule: createSchedule(dueDate) });
  }
  return suggestions;
}

/** Returns the suggestions for `profile` that have a future occurrence, starting at that one. */
export function listSuggestions(profile: Profile, currentTime: CurrentTime): Suggestion[] {
  if (!isPlaced(profile)) {
    return [{ kind: 'fitting', schedule: getDefaultSchedule(currentTime.today) }];
  }
  return listFollowUpSuggestions(profile, currentTime.today).flatMap(({ kind, schedule }) => {
    const firstDueDate = findNextDate(schedule, currentTime);
    return firstDueDate === null ? [] : [{ kind, schedule: { ...schedule, firstDueDate } }];
  });
}

/** Omits each suggestion that has a reminder, unless that reminder ended before the placement. */
export function listUnusedSuggestions(
  profile: Profile,
  reminders: readonly Reminder[],
  currentTime: CurrentTime,
): Suggestion[] {
  const startDate = profile.placementDate ?? currentTime.today;
  const usedKinds = reminders
    .filter(({ repeat, firstDueDate }) => repeat !== 'none' || firstDueDate >= startDate)
    .map(({ suggestion }) => suggestion);
  return listSuggestions(profile, currentTime).filter(({ kind }) => !usedKinds.includes(kind));
}
