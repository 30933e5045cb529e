import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';

import { type Diary, type DiaryEntry, findEntry, listAllEntries } from '@/domain/diary';
import { isPlaced, isSamePlacement, type PlacedProfile, type Profile } from '@/domain/profile';
import type { Reminder } from '@/domain/reminder';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { UserData } from '@/storage/userData';

import type { Backup } from './backupFormat';

export const MERGE_SIDES = ['phone', 'backup'] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];

/** Two versions of one value, of which the user selects one. */
export type Conflict<Value> = Record<MergeSide, Value>;

export interface ListComparison<Item> {
  /** The items of the backup that are stored whichever side the user selects. */
  additions: Item[];
  conflicts: Conflict<Item>[];
}

export interface BackupComparison {
  entries: ListComparison<DiaryEntry>;
  reminders: ListComparison<Reminder>;
  nicknameConflict: Conflict<string> | null;
  placementConflict: Conflict<PlacedProfile> | null;
  settingsConflict: Conflict<Settings> | null;
}

/** Returns whether `entry` holds all the information of `other`. */
function includesEntry(entry: DiaryEntry, other: DiaryEntry): boolean {
  return entry.level === other.level && (other.note === '' || other.note === entry.note);
}

/** An absent note is no conflict if the levels agree: the entry that has the note is kept. */
function compareEntries(diary: Diary, backupEntries: DiaryEntry[]): ListComparison<DiaryEntry> {
  const comparison: ListComparison<DiaryEntry> = { additions: [], conflicts: [] };
  for (const backup of backupEntries) {
    const phone = findEntry(diary, backup.date);
    if (phone !== undefined && includesEntry(phone, backup)) {
      continue;
    }
    if (phone === undefined || includesEntry(backup, phone)) {
      comparison.additions.push(backup);
    } else {
      comparison.conflicts.push({ phone, backup });
    }
  }
  return comparison;
}

function getContentKey({ firstDueDate, time, repeat, title }: Reminder): string {
  return [firstDueDate, time, repeat, title].join('/');
}

/** Matches by id, and then by content, since the user may have entered a reminder again. */
function compareReminders(
  phoneReminders: Reminder[],
  backupReminders: Reminder[],
): ListComparison<Reminder> {
  const phoneRemindersById = new Map(phoneReminders.map((reminder) => [reminder.id, reminder]));
  const backupIds = new Set(backupReminders.map(({ id }) => id));
  const phoneOnlyKeys = new Set(
    phoneReminders.filter(({ id }) => !backupIds.has(id)).map(getContentKey),
  );
  const comparison: ListComparison<Reminder> = { additions: [], conflicts: [] };
  for (const backup of backupReminders) {
    const phone = phoneRemindersById.get(backup.id);
    if (phone === undefined && !phoneOnlyKeys.has(getContentKey(backup))) {
      comparison.additions.push(backup);
    } else if (phone !== undefined && getContentKey(phone) !== getContentKey(backup)) {
      comparison.conflicts.push({ phone, backup });
    }
  }
  return comparison;
}

function findNicknameConflict(phone: Profile | null, backup: Profile): Conflict<string> | null {
  return phone !== null && phone.nickname !== backup.nickname
    ? { phone: phone.nickname, backup: backup.nickname }
    : null;
}

function findPlacementConflict(
  phone: Profile | null,
  backup: Profile,
): Conflict<PlacedProfile> | null {
  const areBothPlaced = phone !== null && isPlaced(phone) && isPlaced(backup);
  return areBothPlaced && !isSamePlacement(phone, backup) ? { phone, backup } : null;
}

/** Ignores the time of a daily reminder that is switched off. */
function areSettingsEquivalent(first: Settings, second: Settings): boolean {
  const { dailyReminderTime } = first.isDailyReminderEnabled ? first : second;
  return isShallowEqual({ ...first, dailyReminderTime }, second);
}

/**
 * Default settings on a phone whose diary began after the export are not a decision of the user.
 * On any other phone she may have switched a setting off since.
 */
function hasInitialSettings({ settings, diary }: UserData, exportedAt: string): boolean {
  return (
    isShallowEqual(settings, DEFAULT_SETTINGS) &&
    listAllEntries(diary).every(({ updatedAt }) => Date.parse(updatedAt) > Date.parse(exportedAt))
  );
}

function findSettingsConflict(data: UserData, backup: Backup): Conflict<Settings> | null {
  return areSettingsEquivalent(data.settings, backup.settings) ||
    hasInitialSettings(data, backup.exportedAt)
    ? null
    : { phone: data.settings, backup: backup.settings };
}

export function compareBackup(data: UserData, backup: Backup): BackupComparison {
  return {
    entries: compareEntries(data.diary, backup.entries),
    reminders: compareReminders(data.reminders, backup.reminders),
    nicknameConflict: findNicknameConflict(data.profile, backup.profile),
    placementConflict: findPlacementConflict(data.profile, backup.profile),
    settingsConflict: findSettingsConflict(data, backup),
  };
}

export function hasConflicts(comparison: BackupComparison): boolean {
  return (
    comparison.entries.conflicts.length > 0 ||
    comparison.reminders.conflicts.length > 0 ||
    comparison.nicknameConflict !== null ||
    comparison.placementConflict !== null ||
    comparison.settingsConflict !== null
  );
}
