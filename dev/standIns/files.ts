import type {
  DocumentPicker,
  FileSharer,
  TemporaryFile,
  TemporaryFileStore,
} from '@/platform/files';

import { createDialogButton, showDialog } from './dialog';

const temporaryUris: string[] = [];

export function createTemporaryFile(content: Blob, fileName: string): TemporaryFile {
  const uri = URL.createObjectURL(content);
  temporaryUris.push(uri);
  return { uri, fileName, mimeType: content.type };
}

function createDownloadLink({ uri, fileName }: TemporaryFile): HTMLAnchorElement {
  return Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
    textContent: fileName,
  });
}

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserTemporaryFileStore: TemporaryFileStore = {
  writeTextFile: async ({ fileName, mimeType, text }) =>
    createTemporaryFile(new Blob([text], { type: mimeType }), fileName),
  deleteAllFiles: async () => temporaryUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};

/** Shows a dialog with the subject and the attachment in place of the system's share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile: (file, subject) =>
    showDialog('Share sheet', [subject, createDownloadLink(file), createDialogButton('Close')]),
};

export const browserDocumentPicker: DocumentPicker = {
  async saveFile(file) {
    createDownloadLink(file).click();
    return 'saved';
  },

  async pickTextFile(maxByteCount) {
    const file = await selectFile();
    if (file === undefined) {
      return { status: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await file.text() };
  },
};
