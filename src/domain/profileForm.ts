import { type Diary, listAllEntries } from './diary';
import type { LocalDate } from './localDate';
import { getPlacementDateLimits, NICKNAME_MAX_LENGTH } from './profile';
import { countCodePoints, normalizeSingleLine } from './text';

export function findNicknameError(text: string) {
  const length = countCodePoints(normalizeSingleLine(text));
  if (length === 0) {
    return 'nicknameRequired';
  }
  return length > NICKNAME_MAX_LENGTH ? 'nicknameTooLong' : undefined;
}

/** Accepts `storedDate` at any age, because the limits apply only when a date is entered. */
export function findPlacementDateError(
  date: LocalDate | null,
  storedDate: LocalDate | null,
  today: LocalDate,
) {
  if (date === null) {
    return 'dateRequired';
  }
  if (date === storedDate) {
    return undefined;
  }
  const { startDate, endDate } = getPlacementDateLimits(today);
  if (date > endDate) {
    return 'dateInFuture';
  }
  return date < startDate ? 'dateTooOld' : undefined;
}

/** Counts the entries that have no day number with `placementDate`: all of them if it is `null`. */
export function countExcludedEntries(diary: Diary, placementDate: LocalDate | null): number {
  return listAllEntries(diary).filter(({ date }) => placementDate === null || date < placementDate)
    .length;
}
