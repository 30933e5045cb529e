import type { PdfRenderer } from '../files';

export const nativePdfRenderer = {} as PdfRenderer;
