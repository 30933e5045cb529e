import { isUtf8 } from 'node:buffer';
import { basename, dirname } from 'node:path/posix';

import { Platform } from 'react-native';

// Replaces react-native-file-access, and rejects what its Kotlin and Swift modules reject.

export const Dirs = { CacheDir: '/app data/cache' };

/** Content by path, or by URI for a file of an Android content provider. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function toPath(location: string) {
  return location.startsWith('file://') ? decodeURIComponent(location.slice(7)) : location;
}

function readBytes(location: string) {
  const bytes = files.get(toPath(location));
  if (bytes === undefined) {
    throw new Error(`ENOENT: ${location}`);
  }
  return bytes;
}

function writeBytes(path: string, bytes: Buffer) {
  if (!directories.has(dirname(path))) {
    throw new Error(`ENOENT: ${dirname(path)}`);
  }
  files.set(path, bytes);
}

export const FileSystem = {
  exists: async (path: string) => files.has(path) || directories.has(path),

  ls: async (path: string) =>
    [...files.keys()]
      .filter((filePath) => dirname(filePath) === path)
      .map((filePath) => basename(filePath)),

  stat: async (path: string) => ({ size: readBytes(path).length }),

  writeFile: async (path: string, text: string) => writeBytes(path, Buffer.from(text)),

  cp: async (source: string, target: string) => writeBytes(target, readBytes(source)),

  async mv(source: string, target: string) {
    writeBytes(target, readBytes(source));
    files.delete(toPath(source));
  },

  async readFile(path: string) {
    if (Platform.OS === 'ios' && !isUtf8(readBytes(path))) {
      throw new Error(`Failed to read '${path}'`);
    }
    return readBytes(path).toString();
  },

  async mkdir(path: string) {
    if (Platform.OS === 'android' && directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    directories.add(path);
  },

  async unlink(path: string) {
    if (!files.delete(path) && !directories.delete(path)) {
      throw new Error(`Failed to unlink '${path}'`);
    }
    [...files.keys()]
      .filter((filePath) => dirname(filePath) === path)
      .forEach((filePath) => files.delete(filePath));
  },
};
