import { splitIntoChunks } from '@/domain/chunks';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { decodeDocument, encodeDocument, NewerFormatError } from './document';
import { EMPTY_USER_DATA, type UserData, userDataSchema } from './userData';

type Documents = Record<string, unknown>;

/** Each key of a call is a bound SQL variable, and Android's SQLite limits their number. */
const MAX_KEY_COUNT_PER_CALL = 500;

const changesSchema = userDataSchema.partial();

export class StorageReadError extends Error {
  /** Whether a later version of the app wrote the data. */
  readonly isAppOutdated: boolean;

  constructor(cause: unknown) {
    super(`The stored data is unreadable: ${String(cause)}`);
    this.isAppOutdated = cause instanceof NewerFormatError;
  }
}

/** Returns the properties of `next` that differ from `previous` by identity. */
function getChangedDocuments(previous: Documents, next: Documents): Documents {
  return Object.fromEntries(Object.entries(next).filter(([name, data]) => data !== previous[name]));
}

function encodeDocuments(prefix: string, documents: Documents): Record<string, string> {
  return Object.fromEntries(
    Object.entries(documents).map(([name, data]) => [prefix + name, encodeDocument(data)]),
  );
}

function decodeDocuments(prefix: string, storedValues: Record<string, string | null>): Documents {
  const documents: Documents = {};
  for (const [key, storedValue] of Object.entries(storedValues)) {
    if (key.startsWith(prefix) && storedValue !== null) {
      documents[key.slice(prefix.length)] = decodeDocument(storedValue);
    }
  }
  return documents;
}

/** Maps the data of one user to storage keys: one per property and one per diary month. */
export class UserStorage {
  /** `deleteAllData` removes every key with this prefix. */
  readonly userPrefix: string;
  private readonly dataPrefix: string;
  private readonly diaryPrefix: string;
  private readonly cachePrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.userPrefix = `user/${userId}/`;
    this.dataPrefix = `${this.userPrefix}data/`;
    this.diaryPrefix = `${this.userPrefix}diary/`;
    this.cachePrefix = `${this.userPrefix}cache/`;
  }

  /** Rejects if any document is unreadable, so that incomplete data is never shown or rewritten. */
  async readData(): Promise<UserData> {
    const storedValues: Record<string, string | null> = {};
    for (const keys of await this.listKeyChunks([this.dataPrefix, this.diaryPrefix])) {
      Object.assign(storedValues, await this.storage.getMany(keys));
    }
    return userDataSchema.parse({
      ...EMPTY_USER_DATA,
      ...decodeDocuments(this.dataPrefix, storedValues),
      diary: decodeDocuments(this.diaryPrefix, storedValues),
    });
  }

  /** Writes the documents in which `next` differs from `previous`, in one transaction. */
  async writeChanges(previous: UserData, next: UserData): Promise<void> {
    const { diary, ...properties } = next;
    const changedProperties = getChangedDocuments(previous, properties);
    const changedMonths = getChangedDocuments(previous.diary, diary);
    for (const monthKey of Object.keys(previous.diary).filter((key) => !(key in diary))) {
      changedMonths[monthKey] = [];
    }
    // A value that `readData` would reject must never reach storage.
    changesSchema.parse({ ...changedProperties, diary: changedMonths });
    const entries = {
      ...encodeDocuments(this.dataPrefix, changedProperties),
      ...encodeDocuments(this.diaryPrefix, changedMonths),
    };
    if (Object.keys(entries).length > 0) {
      await this.storage.setMany(entries);
    }
  }

  async readCacheEntry(name: string): Promise<string | null> {
    const key = this.cachePrefix + name;
    return (await this.storage.getMany([key]))[key] ?? null;
  }

  writeCacheEntry(name: string, value: string): Promise<void> {
    return this.storage.setMany({ [this.cachePrefix + name]: value });
  }

  deleteCacheEntry(name: string): Promise<void> {
    return this.storage.removeMany([this.cachePrefix + name]);
  }

  /** Can take several transactions, so the caller has to repeat it after a failure. */
  async deleteAllData(): Promise<void> {
    for (const keys of await this.listKeyChunks([this.userPrefix])) {
      await this.storage.removeMany(keys);
    }
  }

  private async listKeyChunks(prefixes: string[]): Promise<string[][]> {
    const allKeys = await this.storage.getAllKeys();
    const keys = allKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
    return splitIntoChunks(keys, MAX_KEY_COUNT_PER_CALL);
  }
}
