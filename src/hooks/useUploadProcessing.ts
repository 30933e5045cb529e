export function useUploadProcessing(): void {}
