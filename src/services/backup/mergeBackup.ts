import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';

import { hasEntries, upsertEntries } from '@/domain/diary';
import { getActivePrediction, type Prediction } from '@/domain/prediction';
import { isPlaced, type Profile } from '@/domain/profile';
import { upsertReminder } from '@/domain/reminder';
import type { UserData } from '@/storage/userData';

import { BackupError } from './backupError';
import { type Backup, MAX_MONTH_COUNT, MAX_REMINDER_COUNT } from './backupFormat';
import { compareBackup, type ListComparison, type MergeSide } from './compareBackup';

/** The only properties that a restore can change. */
type RestorableData = Pick<
  UserData,
  'profile' | 'diary' | 'prediction' | 'reminders' | 'settings' | 'dismissedPrompts'
>;

function listItemsToStore<Item>(
  { additions, conflicts }: ListComparison<Item>,
  side: MergeSide,
): Item[] {
  return side === 'backup' ? [...additions, ...conflicts.map(({ backup }) => backup)] : additions;
}

/** The placement date and the device type come from one side, and a date is never removed. */
function mergeProfiles(phone: Profile, backup: Profile, side: MergeSide): Profile {
  const [preferred, other] = side === 'phone' ? [phone, backup] : [backup, phone];
  return !isPlaced(preferred) && isPlaced(other)
    ? { ...other, nickname: preferred.nickname }
    : preferred;
}

/** Prefers the prediction that was made for `profile`, and then that of the phone. */
function selectPrediction(data: UserData, backup: Backup, profile: Profile): Prediction | null {
  return (
    getActivePrediction(data.prediction, profile) ??
    getActivePrediction(backup.prediction, profile) ??
    data.prediction ??
    backup.prediction
  );
}

function validateStorageLimits({ diary, reminders }: RestorableData): void {
  if (Object.keys(diary).length > MAX_MONTH_COUNT) {
    throw new BackupError('tooManyMonths');
  }
  if (reminders.length > MAX_REMINDER_COUNT) {
    throw new BackupError('tooManyReminders');
  }
}

/**
 * Returns the properties of `data` that `backup` changes, with every conflict resolved in favour
 * of `side`. Throws `BackupError` if the result would exceed a storage limit.
 */
export function mergeBackup(
  data: UserData,
  backup: Backup,
  side: MergeSide,
): Partial<RestorableData> {
  const { entries, reminders, settingsConflict } = compareBackup(data, backup);
  const profile = mergeProfiles(data.profile ?? backup.profile, backup.profile, side);
  const mergedData: RestorableData = {
    profile,
    diary: upsertEntries(data.diary, listItemsToStore(entries, side)),
    prediction: selectPrediction(data, backup, profile),
    reminders: listItemsToStore(reminders, side).reduce(upsertReminder, data.reminders),
    settings: settingsConflict?.[side] ?? backup.settings,
    dismissedPrompts: [...new Set([...data.dismissedPrompts, ...backup.dismissedPrompts])],
  };
  validateStorageLimits(mergedData);
  return Object.fromEntries(
    Object.entries(mergedData).filter(
      ([name, value]) => !isShallowEqual(value, data[name as keyof RestorableData]),
    ),
  );
}

/** Returns `backup` only for a phone that holds no more than the answers from onboarding. */
export function getDefaultSide({ diary, reminders, prediction, study }: UserData): MergeSide {
  const isInUse =
    hasEntries(diary) || reminders.length > 0 || prediction !== null || study !== null;
  return isInUse ? 'phone' : 'backup';
}
