import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';

import { SerialQueue } from '@/storage/serialQueue';

import type { PdfRenderer, TemporaryFile } from '../files';
import { addPageMargins, PDF_PAGE } from '../pdfPage';
import { deletePath, prepareExportPath, toFileUri } from './exportDirectory';

/** iOS never settles a conversion whose page fails to load. */
const CONVERSION_TIMEOUT_MS = 60_000;

// A concurrent conversion is rejected on Android and replaces the first one's promise on iOS.
const conversionQueue = new SerialQueue();

async function convertHtml(html: string, fileName: string): Promise<TemporaryFile> {
  const exportPath = await prepareExportPath(fileName);
  // Without `directory`, the library writes to private temporary storage.
  const { filePath } = await generatePDF({
    ...(Platform.OS === 'ios'
      ? { html, padding: PDF_PAGE.margin }
      : { html: addPageMargins(html) }),
    width: PDF_PAGE.width,
    height: PDF_PAGE.height,
    bgColor: '#FFFFFF',
  });
  try {
    // This also rejects when iOS has resolved without writing the file.
    await FileSystem.mv(filePath, exportPath);
  } catch (error) {
    // Sign-out and data deletion do not empty the temporary directory of iOS.
    await deletePath(filePath);
    throw error;
  }
  return { uri: toFileUri(exportPath), fileName, mimeType: 'application/pdf' };
}

function convertHtmlWithTimeout(html: string, fileName: string): Promise<TemporaryFile> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF conversion timed out after ${CONVERSION_TIMEOUT_MS} ms`)),
      CONVERSION_TIMEOUT_MS,
    );
    convertHtml(html, fileName)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const nativePdfRenderer: PdfRenderer = {
  renderPdf: (html, fileName) =>
    conversionQueue.runTask(() => convertHtmlWithTimeout(html, fileName)),
};
