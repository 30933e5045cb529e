import {
  type DateRange,
  getMonthKey,
  getRangeLength,
  isDateInRange,
  listMonthKeys,
  type LocalDate,
  type MonthKey,
} from './localDate';

export const LEVELS = ['none', 'spotting', 'bleeding'] as const;
export type Level = (typeof LEVELS)[number];

/** A day without an entry is `notRecorded`, never `none`. */
export type DayState = Level | 'notRecorded';
export const DAY_STATES = ['bleeding', 'spotting', 'none', 'notRecorded'] as const;
export type DayCounts = Record<DayState, number>;

export const NOTE_MAX_LENGTH = 200;

export interface DiaryEntry {
  date: LocalDate;
  level: Level;
  /** Empty when the entry has no note. */
  note: string;
  /** ISO 8601 instant of the last change. */
  updatedAt: string;
}

/**
 * Entries partitioned by month and sorted by date. A change replaces only the affected months,
 * which is how storage detects the partitions to write.
 */
export type Diary = Readonly<Record<MonthKey, readonly DiaryEntry[]>>;

export function findEntry(diary: Diary, date: LocalDate): DiaryEntry | undefined {
  return diary[getMonthKey(date)]?.find((entry) => entry.date === date);
}

export function getDayState(diary: Diary, date: LocalDate): DayState {
  return findEntry(diary, date)?.level ?? 'notRecorded';
}

/** Adds `entries`, replacing any existing entry with the same date. */
export function upsertEntries(diary: Diary, entries: readonly DiaryEntry[]): Diary {
  const updatedDiary = { ...diary };
  for (const entry of entries) {
    const monthKey = getMonthKey(entry.date);
    const monthEntries = updatedDiary[monthKey] ?? [];
    updatedDiary[monthKey] = [
      ...monthEntries.filter(({ date }) => date < entry.date),
      entry,
      ...monthEntries.filter(({ date }) => date > entry.date),
    ];
  }
  return updatedDiary;
}

export function removeEntries(diary: Diary, dates: readonly LocalDate[]): Diary {
  const updatedDiary = { ...diary };
  for (const date of dates) {
    const monthKey = getMonthKey(date);
    updatedDiary[monthKey] = (updatedDiary[monthKey] ?? []).filter((entry) => entry.date !== date);
  }
  return updatedDiary;
}

/** Sets the level of each date and keeps its note. */
export function setLevels(
  diary: Diary,
  dates: readonly LocalDate[],
  level: Level,
  updatedAt: string,
): Diary {
  return upsertEntries(
    diary,
    dates.map((date) => ({ date, level, note: findEntry(diary, date)?.note ?? '', updatedAt })),
  );
}

export function hasEntries(diary: Diary): boolean {
  return Object.values(diary).some((monthEntries) => monthEntries.length > 0);
}

/** Returns every entry, oldest first. */
export function listAllEntries(diary: Diary): DiaryEntry[] {
  return Object.keys(diary)
    .sort()
    .flatMap((monthKey) => diary[monthKey] ?? []);
}

/** Returns the entries within `range` by month. Only its first and last month need filtering. */
function listEntriesByMonth(diary: Diary, range: DateRange): (readonly DiaryEntry[])[] {
  return listMonthKeys(range).map((monthKey, index, monthKeys) => {
    const monthEntries = diary[monthKey] ?? [];
    const isInnerMonth = index > 0 && index < monthKeys.length - 1;
    return isInnerMonth
      ? monthEntries
      : monthEntries.filter(({ date }) => isDateInRange(date, range));
  });
}

/** Returns the entries within `range`, oldest first. */
export function listEntries(diary: Diary, range: DateRange): DiaryEntry[] {
  return listEntriesByMonth(diary, range).flat();
}

/** Returns the date and level, and nothing else, of each of `dates` that has an entry. */
export function listDayLevels(
  diary: Diary,
  dates: readonly LocalDate[],
): { date: LocalDate; level: Level }[] {
  return dates.flatMap((date) => {
    const entry = findEntry(diary, date);
    return entry ? [{ date, level: entry.level }] : [];
  });
}

export function countEntries(diary: Diary, range: DateRange): number {
  return listEntriesByMonth(diary, range).reduce((sum, entries) => sum + entries.length, 0);
}

/** Counts the days of `range` by state. The four counts add up to the length of the range. */
export function countDays(diary: Diary, range: DateRange): DayCounts {
  const counts = { bleeding: 0, spotting: 0, none: 0, notRecorded: getRangeLength(range) };
  for (const monthEntries of listEntriesByMonth(diary, range)) {
    counts.notRecorded -= monthEntries.length;
    for (const { level } of monthEntries) {
      counts[level] += 1;
    }
  }
  return counts;
}

export function getBleedingSpottingCount(counts: DayCounts): number {
  return counts.bleeding + counts.spotting;
}
