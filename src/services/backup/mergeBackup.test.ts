import fc from 'fast-check';

import { listAllEntries, upsertEntries } from '@/domain/diary';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { EMPTY_USER_DATA } from '@/storage/userData';
import { UserStorage } from '@/storage/userStorage';
import {
  createBackupText,
  createMonthlyDiary,
  createTestBackup,
  createUserData,
  REMINDER,
  userDataArbitrary,
} from '@test/backups';
import { createDiary, createEntry, createPrediction, createProfile } from '@test/factories';
import { FakeStorage } from '@test/fakes/storage';

import { MAX_MONTH_COUNT, MAX_REMINDER_COUNT } from './backupFormat';
import { compareBackup, hasConflicts, MERGE_SIDES } from './compareBackup';
import { getDefaultSide, mergeBackup } from './mergeBackup';
import { parseBackup } from './parseBackup';

const sideArbitrary = fc.constantFrom(...MERGE_SIDES);

function mergeData(phoneData, backupData, side) {
  const data = createUserData(phoneData);
  return { ...data, ...mergeBackup(data, createTestBackup(backupData), side) };
}

function listEntryDates({ diary }) {
  return listAllEntries(diary).map(({ date }) => date);
}

describe('any merge', () => {
  test('changes nothing when it is repeated', () => {
    fc.assert(
      fc.property(userDataArbitrary, userDataArbitrary, sideArbitrary, (phone, backup, side) => {
        const mergedData = mergeData(phone, backup, side);

        expect(mergeBackup(mergedData, parseBackup(createBackupText(backup)), side)).toEqual({});
      }),
    );
  });

  test('keeps each date of both sides exactly once', () => {
    fc.assert(
      fc.property(userDataArbitrary, userDataArbitrary, sideArbitrary, (phone, backup, side) => {
        const expectedDates = new Set([...listEntryDates(phone), ...listEntryDates(backup)]);

        expect(listEntryDates(mergeData(phone, backup, side))).toEqual([...expectedDates].sort());
      }),
    );
  });

  test('finds no conflict between a phone and its own backup', () => {
    fc.assert(
      fc.property(userDataArbitrary, (data) => {
        expect(hasConflicts(compareBackup(data, parseBackup(createBackupText(data))))).toBe(false);
      }),
    );
  });
});

describe.each(MERGE_SIDES)('in favour of the %s', (side) => {
  const withoutNote = { diary: createDiary({ '2027-03-01': 'spotting' }) };
  const withNote = { diary: upsertEntries({}, [createEntry('2027-03-01', 'spotting', 'Cramps')]) };
  const notPlaced = { profile: createProfile({ placementDate: null, deviceType: 'other' }) };

  test('adds a note that the phone lacks', () => {
    expect(mergeData(withoutNote, withNote, side)).toMatchObject(withNote);
  });

  test('keeps a note that the backup lacks', () => {
    expect(mergeData(withNote, withoutNote, side)).toMatchObject(withNote);
  });

  test('selects one of two different notes', () => {
    const diary = upsertEntries({}, [createEntry('2027-03-01', 'spotting', 'Tired')]);
    const sides = { phone: withNote, backup: { diary } };

    expect(mergeData(sides.phone, sides.backup, side)).toMatchObject(sides[side]);
  });

  test('selects one version of an edited reminder', () => {
    const sides = {
      phone: { reminders: [REMINDER] },
      backup: { reminders: [{ ...REMINDER, time: '14:00' }] },
    };

    expect(mergeData(sides.phone, sides.backup, side)).toMatchObject(sides[side]);
  });

  test('does not duplicate a reminder that was entered again', () => {
    const phone = { reminders: [{ ...REMINDER, id: 'entered-again' }] };

    expect(mergeData(phone, { reminders: [REMINDER] }, side)).toMatchObject(phone);
  });

  test('adds a placement that the phone lacks', () => {
    expect(mergeData(notPlaced, {}, side).profile).toEqual(createProfile());
  });

  test('keeps a placement that the backup lacks', () => {
    expect(mergeData({}, notPlaced, side).profile).toEqual(createProfile());
  });

  test('selects the prediction together with its placement', () => {
    const placement = { placementDate: '2026-12-01' };
    const sides = {
      phone: { profile: createProfile(), prediction: createPrediction() },
      backup: { profile: createProfile(placement), prediction: createPrediction(placement) },
    };

    expect(mergeData(sides.phone, sides.backup, side)).toMatchObject(sides[side]);
  });
});

describe('settings', () => {
  const backup = { settings: { ...DEFAULT_SETTINGS, showsNotificationDetails: true } };

  test('replace the defaults of a phone whose diary began after the export', () => {
    const phone = { diary: createDiary({ '2027-03-10': 'none' }) };

    expect(mergeData(phone, backup, 'phone')).toMatchObject(backup);
  });

  test.each([true, false])(
    'conflict over the time only if the daily reminder is on (%s)',
    (isDailyReminderEnabled) => {
      const settings = { ...backup.settings, isDailyReminderEnabled };
      const data = createUserData({ settings: { ...settings, dailyReminderTime: '07:00' } });

      expect(hasConflicts(compareBackup(data, createTestBackup({ settings })))).toBe(
        isDailyReminderEnabled,
      );
    },
  );

  test('stay switched off on a phone that was in use at the export', () => {
    const phone = { diary: createDiary({ '2027-03-01': 'none' }) };

    expect(mergeData(phone, backup, 'phone').settings).toEqual(DEFAULT_SETTINGS);
  });
});

describe('the default side', () => {
  test('is the backup right after onboarding', () => {
    expect(getDefaultSide(createUserData())).toBe('backup');
  });

  test('is the phone once it has an entry', () => {
    expect(getDefaultSide(createUserData({ diary: createMonthlyDiary(1) }))).toBe('phone');
  });
});

describe('storage limits', () => {
  // JSON takes 6 bytes for a control character, which is the most for any code point.
  const largestData = {
    diary: createMonthlyDiary(MAX_MONTH_COUNT),
    reminders: Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => ({
      ...REMINDER,
      id: String(index).padEnd(64, '\u0001'),
      title: '\u0001'.repeat(80),
    })),
  };

  async function restoreLargestBackup(storage) {
    const changes = mergeBackup(
      EMPTY_USER_DATA,
      parseBackup(createBackupText(largestData)),
      'backup',
    );
    const userStorage = new UserStorage(storage, 'user');
    await userStorage.writeChanges(EMPTY_USER_DATA, { ...EMPTY_USER_DATA, ...changes });
    return userStorage;
  }

  test('the largest backup can be written and read again', async () => {
    const userStorage = await restoreLargestBackup(new FakeStorage());

    expect(await userStorage.readData()).toMatchObject(largestData);
  });

  test('the largest backup stores no value of 1 MB', async () => {
    const storage = new FakeStorage();

    await restoreLargestBackup(storage);

    const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test.each([
    ['tooManyMonths', { diary: createDiary({ '2027-03-01': 'none' }) }],
    ['tooManyReminders', { reminders: [REMINDER] }],
  ])('%s counts the data on the phone too', (reason, phone) => {
    expect(() => mergeData(phone, largestData, 'phone')).toThrow(reason);
  });
});
