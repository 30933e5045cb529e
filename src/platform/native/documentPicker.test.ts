import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { files, FileSystem, resetFileSystem } from '@test/fakes/fileAccess';

import { nativeDocumentPicker } from './documentPicker';

jest.mock('react-native-file-access', () => jest.requireActual('@test/fakes/fileAccess'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const MAX_BYTE_COUNT = 10;
const FILE = { uri: 'file:///cache/exports/ebba.csv', fileName: 'ebba.csv', mimeType: 'text/csv' };
const ANDROID_ORIGINAL_URI = 'content://downloads/document/7';
const IOS_COPY_PATH = '/tmp/Inbox/my backup.json';

/** Android returns the user's own file, and iOS a copy of it. */
function selectFile(content: string | Buffer, size: number | null = Buffer.byteLength(content)) {
  const isIos = Platform.OS === 'ios';
  files.set(isIos ? IOS_COPY_PATH : ANDROID_ORIGINAL_URI, Buffer.from(content));
  const uri = isIos ? `file://${encodeURI(IOS_COPY_PATH)}` : ANDROID_ORIGINAL_URI;
  pick.mockResolvedValueOnce([{ uri, size }]);
  return nativeDocumentPicker.pickTextFile(MAX_BYTE_COUNT);
}

beforeEach(resetFileSystem);

describe('saveFile', () => {
  test('saves a copy with the name and media type of the file', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await nativeDocumentPicker.saveFile(FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE.uri],
      fileName: 'ebba.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('reports a closed dialog as cancelled', async () => {
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.saveFile(FILE)).toBe('cancelled');
  });

  test('rejects when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);

    await expect(nativeDocumentPicker.saveFile(FILE)).rejects.toThrow('No data was copied');
  });

  test('rejects while another dialog is open', async () => {
    const error = { code: 'ASYNC_OP_IN_PROGRESS' };
    saveDocuments.mockRejectedValueOnce(error);

    await expect(nativeDocumentPicker.saveFile(FILE)).rejects.toBe(error);
  });
});

describe('pickTextFile', () => {
  test('reads a file of exactly the size limit as UTF-8', async () => {
    expect(await selectFile('Übelkeit!')).toEqual({ status: 'picked', text: 'Übelkeit!' });
  });

  test('reads an empty file as empty text', async () => {
    expect(await selectFile('')).toEqual({ status: 'picked', text: '' });
  });

  test('reports a closed dialog as cancelled', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.pickTextFile(MAX_BYTE_COUNT)).toEqual({
      status: 'cancelled',
    });
  });

  test.each([11, null])('refuses a large file unread if its reported size is %s', async (size) => {
    const readFile = jest.spyOn(FileSystem, 'readFile').mockClear();

    expect(await selectFile('x'.repeat(11), size)).toEqual({ status: 'tooLarge' });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('resolves for bytes that are not UTF-8', async () => {
    expect(await selectFile(Buffer.from([0xff]))).toEqual(
      Platform.select({
        ios: { status: 'undecodable' },
        android: { status: 'picked', text: '\uFFFD' },
      }),
    );
  });

  test.each(['accepted', 'above the limit'])(
    'deletes each copy, but not the original, of a file that is %s',
    async (content) => {
      await selectFile(content);

      expect([...files.keys()]).toEqual(
        Platform.select({ ios: [], android: [ANDROID_ORIGINAL_URI] }),
      );
    },
  );

  test('rejects when the provider cannot deliver the file', async () => {
    pick.mockResolvedValueOnce([{ uri: 'file:///missing', size: 1 }]);

    await expect(nativeDocumentPicker.pickTextFile(MAX_BYTE_COUNT)).rejects.toThrow('ENOENT');
  });
});
