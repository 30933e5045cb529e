import type { PdfRenderer } from '@/platform/files';

export const browserPdfRenderer = {} as PdfRenderer;
