import { FileSystem } from 'react-native-file-access';

import type { TemporaryFileStore } from '../files';
import { deleteExportDirectory, prepareExportPath, toFileUri } from './exportDirectory';

export const nativeTemporaryFileStore: TemporaryFileStore = {
  async writeTextFile({ fileName, mimeType, text }) {
    const path = await prepareExportPath(fileName);
    await FileSystem.writeFile(path, text);
    return { uri: toFileUri(path), fileName, mimeType };
  },

  deleteAllFiles: deleteExportDirectory,
};
