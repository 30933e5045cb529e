import { Dirs, FileSystem } from 'react-native-file-access';

import { SerialQueue } from '@/storage/serialQueue';

/** On Android, react-native-share can attach private files only from the cache directory. */
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;

// `mkdir` rejects an existing path on Android and `unlink` rejects a missing one, so an existence
// check and the change that depends on it must not interleave with another.
const directoryQueue = new SerialQueue();

/** Creates the export directory if it is absent, and returns the path of `fileName` in it. */
export async function prepareExportPath(fileName: string): Promise<string> {
  await directoryQueue.runTask(async () => {
    if (!(await FileSystem.exists(EXPORT_DIRECTORY))) {
      await FileSystem.mkdir(EXPORT_DIRECTORY);
    }
  });
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

/** Deletes the file or directory at `path`, if there is one. */
export function deletePath(path: string): Promise<void> {
  return directoryQueue.runTask(async () => {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  });
}

export function deleteExportDirectory(): Promise<void> {
  return deletePath(EXPORT_DIRECTORY);
}

/** Converts the absolute `path` to a percent-encoded `file://` URI. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
