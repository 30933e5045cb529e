import * as v from '@badrap/valita';

import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { readDocument, writeDocument } from './document';

const SESSION_RECORD_KEY = 'installation/session';

const sessionRecordSchema = v.object({
  userId: v.string().nullable(),
  /** Present from the user's confirmation of a deletion until her data has left the phone. */
  deletedUserId: v.string().optional(),
});

/** Names the user whose diary opens at launch. It is absent only on a new installation. */
export type SessionRecord = v.Infer<typeof sessionRecordSchema>;

export function readSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | null> {
  return readDocument(storage, SESSION_RECORD_KEY, sessionRecordSchema);
}

export function writeSessionRecord(storage: KeyValueStorage, record: SessionRecord): Promise<void> {
  return writeDocument(storage, SESSION_RECORD_KEY, record);
}
