import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { upsertEntries } from '@/domain/diary';
import { EMPTY_USER_DATA } from '@/storage/userData';
import { createBackupText, createTestBackup, userDataArbitrary } from '@test/backups';
import { createEntry, createPrediction } from '@test/factories';

import { mergeBackup } from './mergeBackup';
import { parseBackup } from './parseBackup';

function restoreOnNewInstall(text: string) {
  return { ...EMPTY_USER_DATA, ...mergeBackup(EMPTY_USER_DATA, parseBackup(text), 'phone') };
}

test('a restore on a new install gives back the exported data', () => {
  fc.assert(
    fc.property(userDataArbitrary, (data) => {
      expect(restoreOnNewInstall(createBackupText(data))).toEqual(data);
    }),
  );
});

test('a backup holds no participation, upload or prediction request', () => {
  const text = createBackupText({
    study: { placementDate: '2027-01-01', deviceType: 'supported_a', syncedLevels: {} },
    uploads: [{ kind: 'feedback', text: 'Unsent feedback' }],
    predictionRequestId: 'request',
  });

  expect(text).toBe(createBackupText());
});

test('a backup omits a dismissed prompt that concerns one phone', () => {
  const backup = createTestBackup({ dismissedPrompts: ['androidHibernation', 'studyInvitation'] });

  expect(backup.dismissedPrompts).toEqual(['studyInvitation']);
});

test('notes survive a program that reads the backup as Latin-1', () => {
  const entry = createEntry('2027-01-01', 'none', 'Übelkeit 🌸');
  const text = createBackupText({ diary: upsertEntries({}, [entry]) });

  expect(parseBackup(Buffer.from(text).toString('latin1')).entries).toEqual([entry]);
});

test('the version 1 sample restores completely', () => {
  const text = readFileSync(require.resolve('@test/samples/backup-v1.json'), 'utf8');

  expect(restoreOnNewInstall(text)).toEqual({
    ...EMPTY_USER_DATA,
    profile: { nickname: 'Zoë', placementDate: '2027-01-01', deviceType: 'supported_a' },
    settings: {
      showsNotificationDetails: true,
      areGemNotificationsEnabled: true,
      isDailyReminderEnabled: true,
      dailyReminderTime: '21:15',
    },
    dismissedPrompts: ['dailyReminder', 'studyInvitation'],
    prediction: createPrediction({ algorithmVersion: 'sample-1' }),
    reminders: [
      {
        id: '0b6c1f0e-5d53-4c0a-9a55-3f1d2a7e8c41',
        title: 'Yearly check-up',
        firstDueDate: '2028-01-03',
        time: '09:00',
        repeat: 'm12',
        suggestion: 'yearlyCheckUp',
      },
      {
        id: '7e2d9a34-81bf-4f6e-b0c7-5a9c4d1e2f63',
        title: 'Call the practice',
        firstDueDate: '2027-04-12',
        time: '14:30',
        repeat: 'none',
      },
    ],
    diary: {
      '2027-01': [
        {
          date: '2027-01-01',
          level: 'bleeding',
          note: 'tired, said "ow"',
          updatedAt: '2027-01-01T19:02:11.000Z',
        },
        {
          date: '2027-01-02',
          level: 'spotting',
          note: 'Übelkeit 🌸\nbetter by noon',
          updatedAt: '2027-01-03T07:45:00.250Z',
        },
      ],
      '2027-02': [
        { date: '2027-02-28', level: 'none', note: '', updatedAt: '2027-02-28T20:10:30.000Z' },
      ],
    },
  });
});
