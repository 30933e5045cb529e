import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { TokenStore } from '@/platform/tokenStore';

export const TOKEN_KEY_PREFIX = 'keychain/';

function writeItems(entries: Record<string, string | null>): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value === null) {
      localStorage.removeItem(key);
    } else {
      localStorage.setItem(key, value);
    }
  }
}

function readItems(keys: string[]): Record<string, string | null> {
  return Object.fromEntries(keys.map((key) => [key, localStorage.getItem(key)]));
}

export const browserStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async (keys) => readItems(keys),
  removeMany: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  async setMany(entries) {
    const previousEntries = readItems(Object.keys(entries));
    try {
      writeItems(entries);
    } catch (error) {
      writeItems(previousEntries);
      throw error;
    }
  },
};

export const browserTokenStore: TokenStore = {
  readToken: async (name) => localStorage.getItem(TOKEN_KEY_PREFIX + name),
  writeToken: async (name, value) => localStorage.setItem(TOKEN_KEY_PREFIX + name, value),
  deleteToken: async (name) => localStorage.removeItem(TOKEN_KEY_PREFIX + name),
};
