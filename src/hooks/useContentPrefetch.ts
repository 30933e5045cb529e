export function useContentPrefetch(): void {}
