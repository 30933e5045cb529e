import * as v from '@badrap/valita';

import type { DiaryEntry } from '@/domain/diary';
import { createTextSchema } from '@/storage/schemas/primitives';

import { BackupError } from './backupError';
import {
  type Backup,
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  MAX_MONTH_COUNT,
  MAX_REMINDER_COUNT,
} from './backupFormat';
import { backupSchema } from './backupSchema';

const MAX_ENTRY_COUNT = MAX_MONTH_COUNT * 31;
const MAX_QUOTED_DATE_LENGTH = 30;

/** Unknown properties are dropped, so nothing outside the schema reaches storage. */
const PARSE_OPTIONS = { mode: 'strip' } as const;

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  version: v.unknown().optional(),
});
const listsSchema = v.object({ entries: v.array(), reminders: v.array() });
const datedEntrySchema = v.object({ date: createTextSchema(MAX_QUOTED_DATE_LENGTH) });

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty');
  }
  // U+FFFD replaces bytes that are not UTF-8, and would otherwise corrupt a note unnoticed.
  if (json.includes('\uFFFD') || json.includes('\0')) {
    throw new BackupError('notText');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.includes(BACKUP_FORMAT_NAME) ? 'malformed' : 'notBackup');
  }
}

function validateHeader(document: unknown): void {
  const header = headerSchema.try(document, PARSE_OPTIONS);
  if (!header.ok) {
    throw new BackupError('notBackup');
  }
  const { version } = header.value;
  if (typeof version === 'number' && version > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (version !== BACKUP_FORMAT_VERSION) {
    throw new BackupError('invalidValue', { path: 'version' });
  }
}

/** Locates the first issue of `result`, by date if it concerns one of `entries`. */
function createValueError(result: v.Err, entries: unknown[] = []): BackupError {
  const path = result.issues[0]?.path ?? [];
  const [property, index, field] = path;
  const entry = datedEntrySchema.try(entries[Number(index)], PARSE_OPTIONS);
  return property === 'entries' && entry.ok
    ? new BackupError('invalidEntry', { path: String(field), date: entry.value.date })
    : new BackupError('invalidValue', { path: path.join('.') });
}

function parseContent(document: unknown): Backup {
  // The lengths come first, so that an oversized list is refused without validating its items.
  const lists = listsSchema.try(document, PARSE_OPTIONS);
  if (!lists.ok) {
    throw createValueError(lists);
  }
  if (lists.value.entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError('tooManyMonths');
  }
  if (lists.value.reminders.length > MAX_REMINDER_COUNT) {
    throw new BackupError('tooManyReminders');
  }
  const backup = backupSchema.try(document, PARSE_OPTIONS);
  if (!backup.ok) {
    throw createValueError(backup, lists.value.entries);
  }
  return backup.value;
}

function sortUniqueEntries(entries: readonly DiaryEntry[]): DiaryEntry[] {
  const sortedEntries = [...entries].sort((first, second) => (first.date < second.date ? -1 : 1));
  const duplicate = sortedEntries.find(
    ({ date }, index) => date === sortedEntries[index + 1]?.date,
  );
  if (duplicate) {
    throw new BackupError('duplicateEntry', { date: duplicate.date });
  }
  return sortedEntries;
}

/** Throws `BackupError` unless all of `text` is a valid backup. */
export function parseBackup(text: string): Backup {
  const document = parseJson(text);
  validateHeader(document);
  const backup = parseContent(document);
  return { ...backup, entries: sortUniqueEntries(backup.entries) };
}
