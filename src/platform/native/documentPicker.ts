import type { DocumentPicker } from '../files';

export const nativeDocumentPicker = {} as DocumentPicker;
