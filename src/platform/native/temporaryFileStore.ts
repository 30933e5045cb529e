import type { TemporaryFileStore } from '../files';

export const nativeTemporaryFileStore = {} as TemporaryFileStore;
