import { Dirs, FileSystem } from 'react-native-file-access';

import type { TemporaryFileStore } from '../files';
import { deleteExportDirectory, deletePath, prepareExportPath, toFileUri } from './exportDirectory';

/** On Android, a conversion that fails or is interrupted leaves its PDF in the cache directory. */
async function deleteAbandonedPdfs(): Promise<void> {
  const fileNames = await FileSystem.ls(Dirs.CacheDir);
  for (const fileName of fileNames.filter((name) => name.endsWith('.pdf'))) {
    await deletePath(`${Dirs.CacheDir}/${fileName}`);
  }
}

export const nativeTemporaryFileStore: TemporaryFileStore = {
  async writeTextFile({ fileName, mimeType, text }) {
    const path = await prepareExportPath(fileName);
    await FileSystem.writeFile(path, text);
    return { uri: toFileUri(path), fileName, mimeType };
  },

  async deleteAllFiles() {
    await deleteExportDirectory();
    await deleteAbandonedPdfs();
  },
};
