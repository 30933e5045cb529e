import type { FileSharer } from '../files';

export const nativeFileSharer = {} as FileSharer;
