export const queryKeys = {
  account: ['account'],
  savedReports: ['savedReports'],
  getSavedReportKey: (reportId: string) => ['savedReport', reportId],
  getContentKey: (resource: 'faq' | 'gems' | 'videos', language: string) => [
    'content',
    resource,
    language,
  ],
  getPredictionKey: (requestId: string | null) => ['prediction', requestId],
};
