import * as v from '@badrap/valita';

import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** Increase this with any change to a stored shape, and migrate in `decodeDocument`. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = v.object({ version: v.number(), data: v.unknown() });

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version ${version} is newer than ${STORAGE_FORMAT_VERSION}`);
  }
}

export function encodeDocument(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Returns the data of a stored value in the current format, without validating its shape. */
export function decodeDocument(storedValue: string): unknown {
  const { version, data } = envelopeSchema.parse(JSON.parse(storedValue));
  if (version > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(version);
  }
  return data;
}

/** Returns `null` if `key` is absent, and rejects if its value does not match `schema`. */
export async function readDocument<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: v.Type<Data>,
): Promise<Data | null> {
  const storedValue = (await storage.getMany([key]))[key] ?? null;
  return storedValue === null ? null : schema.parse(decodeDocument(storedValue));
}

export function writeDocument(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setMany({ [key]: encodeDocument(data) });
}
