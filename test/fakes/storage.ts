import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { TokenEntryName, TokenStore } from '@/platform/tokenStore';

/** Android's SQLite binds at most 999 variables, and `setMany` binds two per key. */
const MAX_KEY_COUNT = 500;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`Expected at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}

/** Use `jest.spyOn` on a method to delay it or make it fail. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    assertKeyCount(keys);
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    assertKeyCount(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    assertKeyCount(keys);
    keys.forEach((key) => this.values.delete(key));
  }
}

export class FakeTokenStore implements TokenStore {
  readonly values = new Map<TokenEntryName, string>();

  async readToken(name: TokenEntryName) {
    return this.values.get(name) ?? null;
  }

  async writeToken(name: TokenEntryName, value: string) {
    this.values.set(name, value);
  }

  async deleteToken(name: TokenEntryName) {
    this.values.delete(name);
  }
}
