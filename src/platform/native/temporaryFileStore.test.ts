import { files, resetFileSystem } from '@test/fakes/fileAccess';

import { nativeTemporaryFileStore } from './temporaryFileStore';

jest.mock('react-native-file-access', () => jest.requireActual('@test/fakes/fileAccess'));

function writeFile(fileName = 'ebba.csv') {
  return nativeTemporaryFileStore.writeTextFile({ fileName, mimeType: 'text/csv', text: 'Übel' });
}

beforeEach(resetFileSystem);

test('writes the text to the export directory in the cache', async () => {
  await writeFile();

  expect(files.get('/app data/cache/exports/ebba.csv').toString()).toBe('Übel');
});

test('returns a percent-encoded file URI', async () => {
  expect(await writeFile()).toEqual({
    uri: 'file:///app%20data/cache/exports/ebba.csv',
    fileName: 'ebba.csv',
    mimeType: 'text/csv',
  });
});

test('writes two files concurrently while the directory is absent', async () => {
  await Promise.all([writeFile('first.csv'), writeFile('second.csv')]);

  expect(files.size).toBe(2);
});

test('deletes the exported files and no others', async () => {
  files.set('/app data/cache/other', Buffer.from('other'));
  await writeFile();

  await nativeTemporaryFileStore.deleteAllFiles();

  expect([...files.keys()]).toEqual(['/app data/cache/other']);
});

test('deletes the PDF of a conversion that did not finish', async () => {
  files.set('/app data/cache/PDF_1234.pdf', Buffer.from('%PDF'));

  await nativeTemporaryFileStore.deleteAllFiles();

  expect(files.size).toBe(0);
});

test('accepts two concurrent deletions', async () => {
  await writeFile();

  await Promise.all([
    nativeTemporaryFileStore.deleteAllFiles(),
    nativeTemporaryFileStore.deleteAllFiles(),
  ]);

  expect(files.size).toBe(0);
});

test('writes again after the system has purged the cache', async () => {
  await writeFile();
  resetFileSystem();

  await writeFile();

  expect(files.size).toBe(1);
});
