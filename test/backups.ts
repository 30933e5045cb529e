import fc from 'fast-check';

import { LEVELS, upsertEntries } from '@/domain/diary';
import { addDays, addMonths } from '@/domain/localDate';
import { type Reminder, REPEAT_RULES } from '@/domain/reminder';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackup, PORTABLE_PROMPTS, serializeBackup } from '@/services/backup/backupFormat';
import { EMPTY_USER_DATA, type UserData } from '@/storage/userData';

import { createEntry, createPrediction, createProfile } from './factories';

const EXPORTED_AT = '2027-03-09T09:00:00.000Z';

export const REMINDER: Reminder = {
  id: 'check-up',
  title: 'Check-up',
  firstDueDate: '2026-08-31',
  time: '09:00',
  repeat: 'm6',
};

/** Returns the data of a phone that has just finished onboarding, with `overrides` applied. */
export function createUserData(overrides: Partial<UserData> = {}): UserData {
  return { ...EMPTY_USER_DATA, profile: createProfile(), ...overrides };
}

export function createTestBackup(overrides?: Partial<UserData>) {
  return createBackup(createUserData(overrides), EXPORTED_AT);
}

export function createBackupText(overrides?: Partial<UserData>) {
  return serializeBackup(createTestBackup(overrides));
}

/** Returns a diary with one entry in each of `monthCount` months from January 2001. */
export function createMonthlyDiary(monthCount: number) {
  return upsertEntries(
    {},
    Array.from({ length: monthCount }, (_, index) => createEntry(addMonths('2001-01-01', index))),
  );
}

// The value ranges are small, so that two generated phones overlap and conflict often.

const placementDateArbitrary = fc.constantFrom('2027-01-01', '2027-01-28');

const entryArbitrary = fc.record({
  date: fc.nat(14).map((dayCount) => addDays('2027-01-25', dayCount)),
  level: fc.constantFrom(...LEVELS),
  note: fc.oneof(fc.constant(''), fc.string({ unit: 'binary', maxLength: 200, size: 'max' })),
  updatedAt: fc.constantFrom('2027-02-10T09:00:00.000Z', '2027-03-10T09:00:00.000Z'),
});

const reminderArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c'),
  repeat: fc.constantFrom(...REPEAT_RULES),
});

export const userDataArbitrary = fc
  .record({
    profile: fc
      .record({
        nickname: fc.constantFrom('Rosa', 'Zoë 🌸'),
        placementDate: fc.option(placementDateArbitrary),
        deviceType: fc.constantFrom('supported_a', 'other'),
      })
      .map(createProfile),
    diary: fc.array(entryArbitrary).map((entries) => upsertEntries({}, entries)),
    prediction: fc.option(
      placementDateArbitrary.map((placementDate) => createPrediction({ placementDate })),
    ),
    reminders: fc.uniqueArray(
      reminderArbitrary.map((overrides) => ({ ...REMINDER, ...overrides })),
      { selector: ({ id }) => id },
    ),
    settings: fc
      .record({ showsNotificationDetails: fc.boolean(), isDailyReminderEnabled: fc.boolean() })
      .map((overrides) => ({ ...DEFAULT_SETTINGS, ...overrides })),
    dismissedPrompts: fc.subarray([...PORTABLE_PROMPTS]),
  })
  .map(createUserData);
