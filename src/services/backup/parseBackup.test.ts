import fc from 'fast-check';

import { createTestBackup, REMINDER } from '@test/backups';
import { createDiary, createEntry, createPrediction, createProfile } from '@test/factories';

import { BackupError } from './backupError';
import { serializeBackup } from './backupFormat';
import { parseBackup } from './parseBackup';

const BACKUP = createTestBackup({
  diary: createDiary({ '2027-03-01': 'bleeding', '2027-03-02': 'none' }),
  reminders: [REMINDER],
});
const TEXT = serializeBackup(BACKUP);
const ENTRY = createEntry('2027-03-01');

function replaceProperties(properties: object) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...properties });
}

function expectRefusal(text: string, reason: string, location = {}) {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ reason, location }));
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['surrounding blank lines', `\n\n${TEXT}\n \n`],
  ['no indentation', replaceProperties({})],
  ['its entries reversed', replaceProperties({ entries: BACKUP.entries.toReversed() })],
])('reads a backup with %s like the original', (_description, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

test.each(['2027-04-02T09:00:00.123456Z', '2027-04-02T09:00:00Z', '2027-04-02T11:00:00+02:00'])(
  'accepts a prediction with the server timestamp %s',
  (requestedAt) => {
    const prediction = createPrediction({ requestedAt });

    expect(parseBackup(replaceProperties({ prediction })).prediction).toEqual(prediction);
  },
);

test('drops unknown properties at every depth', () => {
  const text = replaceProperties({
    study: { placementDate: '2027-01-01', deviceType: 'supported_a', syncedLevels: {} },
    profile: createProfile({ hasConsented: true }),
    entries: BACKUP.entries.map((entry, id) => ({ ...entry, id })),
  });

  expect(parseBackup(text)).toEqual(BACKUP);
});

test.each([
  ['an empty file', 'empty', ''],
  ['white space', 'empty', '\uFEFF \r\n'],
  ['a truncated backup', 'malformed', TEXT.slice(0, 200)],
  ['JSON of another app', 'notBackup', '{"days":[]}'],
  ['a JSON null', 'notBackup', 'null'],
  ['a CSV export', 'notBackup', 'Date,Day,Level,Note\r\n2027-03-01,60,None,'],
  ['a PDF', 'notText', '%PDF-1.4\n%\uFFFD\uFFFD\n1 0 obj'],
  ['a backup in UTF-16', 'notText', Buffer.from(TEXT, 'utf16le').toString()],
  ['a backup with an undecodable byte', 'notText', TEXT.replace('Rosa', 'R\uFFFDsa')],
  ['a newer version', 'newerVersion', replaceProperties({ version: 2, entries: {} })],
  ['9,301 entries', 'tooManyMonths', replaceProperties({ entries: Array(9301).fill(0) })],
  ['501 reminders', 'tooManyReminders', replaceProperties({ reminders: Array(501).fill(0) })],
])('refuses %s as %s', (_description, reason, text) => {
  expectRefusal(text, reason);
});

test('refuses a backup that is truncated at any position', () => {
  fc.assert(
    fc.property(fc.nat(TEXT.lastIndexOf('}')), (length) => {
      expect(() => parseBackup(TEXT.slice(0, length))).toThrow(BackupError);
    }),
  );
});

test.each([
  ['version', { version: 0 }],
  ['version', { version: '1' }],
  ['exportedAt', { exportedAt: '9 March 2027' }],
  ['entries', { entries: undefined }],
  ['entries.1', { entries: [ENTRY, null] }],
  ['profile.nickname', { profile: createProfile({ nickname: ' ' }) }],
  ['profile.placementDate', { profile: createProfile({ placementDate: '0027-01-01' }) }],
  ['reminders.id', { reminders: [REMINDER, REMINDER] }],
  ['reminders.0.id', { reminders: [{ ...REMINDER, id: 'x'.repeat(65) }] }],
  ['reminders.0.title', { reminders: [{ ...REMINDER, title: '' }] }],
  ['reminders.0.time', { reminders: [{ ...REMINDER, time: '25:00' }] }],
  ['prediction.requestedAt', { prediction: createPrediction({ requestedAt: '2 April 2027' }) }],
  [
    'prediction.algorithmVersion',
    { prediction: createPrediction({ algorithmVersion: 'x'.repeat(65) }) },
  ],
])('names the invalid value %s', (path, properties) => {
  expectRefusal(replaceProperties(properties), 'invalidValue', { path });
});

test.each([
  ['date', createEntry('2027-02-30', 'none')],
  ['date', createEntry('9999-01-01', 'none')],
  ['level', createEntry('2027-03-02', 'heavy')],
  ['note', createEntry('2027-03-02', 'none', 'x'.repeat(201))],
  ['updatedAt', { ...createEntry('2027-03-02'), updatedAt: '2 March 2027' }],
])('names the date of an entry with an invalid %s', (path, entry) => {
  const text = replaceProperties({ entries: [ENTRY, entry] });

  expectRefusal(text, 'invalidEntry', { path, date: entry.date });
});

test('names a date that has two entries', () => {
  const text = replaceProperties({ entries: [...BACKUP.entries, ENTRY] });

  expectRefusal(text, 'duplicateEntry', { date: '2027-03-01' });
});
