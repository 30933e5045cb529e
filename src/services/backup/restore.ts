import { findEntry } from '@/domain/diary';
import { partitionReminders } from '@/domain/reminder';

import type { UserContext } from '../context';
import type { UserSession } from '../userSession';
import { BackupError } from './backupError';
import { type Backup, MAX_FILE_BYTE_COUNT } from './backupFormat';
import { type BackupComparison, compareBackup, type MergeSide } from './compareBackup';
import { getDefaultSide, mergeBackup } from './mergeBackup';
import { parseBackup } from './parseBackup';

/** A valid backup, compared with the data that the phone held when the file was picked. */
export interface RestorePreview {
  backup: Backup;
  comparison: BackupComparison;
  defaultSide: MergeSide;
  /** Number of dates that have an entry only in the backup. */
  newEntryCount: number;
  /** Whether a restore with either side would change anything. */
  hasChanges: boolean;
}

/** Resolves with `null` if the user cancels. Stores nothing. */
export async function pickBackup({
  dependencies,
  dataStore,
}: UserContext): Promise<RestorePreview | null> {
  const result = await dependencies.documentPicker.pickTextFile(MAX_FILE_BYTE_COUNT);
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status !== 'picked') {
    throw new BackupError(result.status === 'tooLarge' ? 'tooLarge' : 'notText');
  }
  const backup = parseBackup(result.text);
  const data = dataStore.saved.getState();
  return {
    backup,
    comparison: compareBackup(data, backup),
    defaultSide: getDefaultSide(data),
    newEntryCount: backup.entries.filter(({ date }) => !findEntry(data.diary, date)).length,
    hasChanges: Object.keys(mergeBackup(data, backup, 'backup')).length > 0,
  };
}

function needsNotifications({ dataStore, deviceStore }: UserContext): boolean {
  const { reminders, settings } = dataStore.saved.getState();
  return (
    settings.isDailyReminderEnabled ||
    settings.areGemNotificationsEnabled ||
    partitionReminders(reminders, deviceStore.getState()).upcoming.length > 0
  );
}

/** Stores all of the merged data in one transaction, or rejects and stores none of it. */
export async function restoreBackup(
  session: UserSession,
  backup: Backup,
  side: MergeSide,
): Promise<void> {
  await session.dataStore.updateData((data) => mergeBackup(data, backup, side));
  // A new phone has not been asked for the permission, without which nothing is scheduled.
  if (needsNotifications(session)) {
    void session.notificationScheduler.requestPermission();
  }
}
