export const queryKeys = {
  account: ['account'],
  getContentKey: (resource: 'faq' | 'gems' | 'videos', language: string) => [
    'content',
    resource,
    language,
  ],
  getPredictionKey: (requestId: string | null) => ['prediction', requestId],
};
