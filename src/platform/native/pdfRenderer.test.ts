import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { files, FileSystem, resetFileSystem } from '@test/fakes/fileAccess';

import { nativePdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-file-access', () => jest.requireActual('@test/fakes/fileAccess'));

const HTML = '<html><head></head><body>Report</body></html>';
const CONVERTER_PATH = '/tmp/PDF_1234.pdf';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetFileSystem();
  let isConverting = false;
  jest.mocked(generatePDF).mockImplementation(async () => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await new Promise((resolve) => setTimeout(resolve, 100));
    isConverting = false;
    files.set(CONVERTER_PATH, Buffer.from('%PDF-'));
    return { filePath: CONVERTER_PATH };
  });
});

async function renderPdfs(...fileNames: string[]) {
  const results = Promise.all(fileNames.map((name) => nativePdfRenderer.renderPdf(HTML, name)));
  await Promise.allSettled([results, jest.runAllTimersAsync()]);
  return results;
}

test('returns a file URI in the export directory', async () => {
  expect(await renderPdfs('report.pdf')).toEqual([
    {
      uri: 'file:///app%20data/cache/exports/report.pdf',
      fileName: 'report.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('leaves no copy outside the export directory', async () => {
  await renderPdfs('report.pdf');

  expect([...files.keys()]).toEqual(['/app data/cache/exports/report.pdf']);
});

test('prints white A4 pages with the margin setting that the platform reads', async () => {
  await renderPdfs('report.pdf');

  expect(generatePDF).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
    ...Platform.select({
      ios: { html: HTML, padding: 45 },
      android: { html: expect.stringContaining('@page { margin: 45pt }') },
    }),
  });
});

test('converts concurrent requests one after the other', async () => {
  expect(await renderPdfs('first.pdf', 'second.pdf')).toHaveLength(2);
});

test('rejects if the converter resolves without writing a file', async () => {
  jest.mocked(generatePDF).mockResolvedValueOnce({ filePath: CONVERTER_PATH });

  await expect(renderPdfs('report.pdf')).rejects.toThrow(CONVERTER_PATH);
});

test('deletes the converted file if it cannot be moved', async () => {
  jest.spyOn(FileSystem, 'mv').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(renderPdfs('report.pdf')).rejects.toThrow('ENOSPC');
  expect([...files.keys()]).toEqual([]);
});

test('accepts a new request after a conversion has timed out', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => undefined));
  await expect(renderPdfs('report.pdf')).rejects.toThrow('timed out');

  expect(await renderPdfs('report.pdf')).toHaveLength(1);
});
