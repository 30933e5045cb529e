import * as v from '@badrap/valita';

import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { readDocument, writeDocument } from './document';

const SESSION_RECORD_KEY = 'installation/session';

const sessionRecordSchema = v.object({ userId: v.string().nullable() });

/** Names the user whose diary opens at launch. It is absent only on a new installation. */
export type SessionRecord = v.Infer<typeof sessionRecordSchema>;

export function readSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | null> {
  return readDocument(storage, SESSION_RECORD_KEY, sessionRecordSchema);
}

export function writeSessionRecord(storage: KeyValueStorage, record: SessionRecord): Promise<void> {
  return writeDocument(storage, SESSION_RECORD_KEY, record);
}
