import { type DiaryEntry, listAllEntries } from '@/domain/diary';
import type { Prediction } from '@/domain/prediction';
import type { Profile } from '@/domain/profile';
import type { Reminder } from '@/domain/reminder';
import type { OneTimePrompt, Settings } from '@/domain/settings';
import type { UserData } from '@/storage/userData';

export const BACKUP_FORMAT_NAME = 'ebba-backup';

/**
 * Independent of the storage format's version. Increase it with any change to the shape of
 * `Backup`, and migrate older files in `parseBackup`.
 */
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

/**
 * Each diary month is one storage key, and storage takes 500 keys per call. The remainder is
 * reserved for the user's other keys and for the months that follow a restore.
 */
export const MAX_MONTH_COUNT = 300;

/** A reminder takes at most 1 KB, and all of them share one storage value of at most 1 MB. */
export const MAX_REMINDER_COUNT = 500;

/** The prompts whose dismissal applies to the user. The others concern one phone. */
export const PORTABLE_PROMPTS: readonly OneTimePrompt[] = ['dailyReminder', 'studyInvitation'];

/** The allow-list of what moves between phones. It has no token, consent or upload. */
export interface Backup {
  /** ISO 8601 instant. */
  exportedAt: string;
  profile: Profile;
  settings: Settings;
  dismissedPrompts: OneTimePrompt[];
  prediction: Prediction | null;
  reminders: Reminder[];
  /** Oldest first, with at most one entry per date. */
  entries: DiaryEntry[];
}

export function createBackup(data: UserData, exportedAt: string): Backup {
  if (data.profile === null) {
    throw new Error('createBackup requires data.profile, received null');
  }
  return {
    exportedAt,
    profile: data.profile,
    settings: data.settings,
    dismissedPrompts: data.dismissedPrompts.filter((prompt) => PORTABLE_PROMPTS.includes(prompt)),
    prediction: data.prediction,
    reminders: data.reminders,
    entries: listAllEntries(data.diary),
  };
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns ASCII-only JSON, which survives a mail app or editor that assumes a legacy encoding. */
export function serializeBackup(backup: Backup): string {
  const document = { format: BACKUP_FORMAT_NAME, version: BACKUP_FORMAT_VERSION, ...backup };
  return `${JSON.stringify(document, null, 2).replace(/[\u0080-\uffff]/g, escapeCodeUnit)}\n`;
}
