import * as v from '@badrap/valita';
import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { readDocument, writeDocument } from './document';

const RESERVATION_ID_KEY = 'installation/reservationId';

/**
 * Returns the id under which this installation reserves a use of an access code. It is stored, so
 * that the user's own reservation does not block her after a restart or a lost response.
 */
export async function getOrCreateReservationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await readDocument(storage, RESERVATION_ID_KEY, v.string());
  if (storedId !== null) {
    return storedId;
  }
  const reservationId = createUuid();
  await writeDocument(storage, RESERVATION_ID_KEY, reservationId);
  return reservationId;
}

export function deleteReservationId(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([RESERVATION_ID_KEY]);
}
