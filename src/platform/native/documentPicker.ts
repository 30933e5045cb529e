import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

import type { DocumentPicker, PickResult, TemporaryFile } from '../files';
import { deletePath, prepareExportPath } from './exportDirectory';

/** The library rejects when the user closes one of its dialogs. */
async function catchCancellation<Result>(
  operation: Promise<Result>,
): Promise<Result | 'cancelled'> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return 'cancelled';
    }
    throw error;
  }
}

async function saveCopy({ uri, fileName, mimeType }: TemporaryFile): Promise<'saved'> {
  // Without `copy`, iOS moves the source file.
  const [{ error }] = await saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true });
  if (error) {
    throw new Error(`saveDocuments did not write ${fileName}: ${error}`);
  }
  return 'saved';
}

async function readLocalFile(path: string, maxByteCount: number): Promise<PickResult> {
  const { size } = await FileSystem.stat(path);
  if (size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  try {
    return { status: 'picked', text: await FileSystem.readFile(path) };
  } catch {
    // iOS rejects bytes that it cannot decode, where Android substitutes U+FFFD.
    return { status: 'undecodable' };
  }
}

async function pickAndReadFile(maxByteCount: number): Promise<PickResult> {
  // No type filter: mail and cloud apps label one file with different media types.
  const [{ uri, size }] = await pick({ mode: 'import' });
  // Unlike a file from `keepLocalCopy`, this copy is removed at the next launch after a crash.
  const localPath = await prepareExportPath('picked-file');
  try {
    if (Platform.OS === 'ios') {
      // In import mode `uri` is already a copy, which the app has to delete.
      await FileSystem.mv(uri, localPath);
    } else if (size !== null && size > maxByteCount) {
      return { status: 'tooLarge' };
    } else {
      await FileSystem.cp(uri, localPath);
    }
    return await readLocalFile(localPath, maxByteCount);
  } finally {
    await deletePath(localPath);
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  saveFile: (file) => catchCancellation(saveCopy(file)),

  async pickTextFile(maxByteCount) {
    const result = await catchCancellation(pickAndReadFile(maxByteCount));
    return result === 'cancelled' ? { status: 'cancelled' } : result;
  },
};
