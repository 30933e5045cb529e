import type { PickResult, TemporaryFile, TextFileContent } from '@/platform/files';

export function createFakeFileDependencies() {
  /** Text of each temporary file by URI. A PDF holds the HTML that it was rendered from. */
  const temporaryFiles = new Map<string, string>();

  async function writeTextFile({ fileName, mimeType, text }: TextFileContent) {
    const uri = `file:///cache/exports/${fileName}`;
    temporaryFiles.set(uri, text);
    return { uri, fileName, mimeType };
  }

  return {
    temporaryFiles,
    temporaryFileStore: {
      writeTextFile: jest.fn(writeTextFile),
      deleteAllFiles: jest.fn(async () => temporaryFiles.clear()),
    },
    pdfRenderer: {
      renderPdf: jest.fn((text: string, fileName: string) =>
        writeTextFile({ fileName, mimeType: 'application/pdf', text }),
      ),
    },
    fileSharer: {
      shareFile: jest.fn<Promise<void>, [TemporaryFile, string]>().mockResolvedValue(),
    },
    documentPicker: {
      saveFile: jest
        .fn<Promise<'saved' | 'cancelled'>, [TemporaryFile]>()
        .mockResolvedValue('saved'),
      pickTextFile: jest
        .fn<Promise<PickResult>, [number]>()
        .mockResolvedValue({ status: 'cancelled' }),
    },
  };
}
