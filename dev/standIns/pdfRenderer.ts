import type { PdfRenderer } from '@/platform/files';
import { addPageMargins } from '@/platform/pdfPage';

import { createTemporaryFile } from './files';

/** A page cannot print itself to a file, so the preview's Vite server does (`pdfPlugin.mts`). */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const response = await fetch('/__pdf', { method: 'PUT', body: addPageMargins(html) });
    if (!response.ok) {
      throw new Error(`PUT /__pdf returned status ${response.status}`);
    }
    return createTemporaryFile(await response.blob(), fileName);
  },
};
