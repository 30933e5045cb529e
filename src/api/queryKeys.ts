export const queryKeys = {
  account: ['account'],
  savedReports: ['savedReports'],
  getSavedReportKey: (reportId: string) => ['savedReport', reportId],
  getContentKey: (resource: string) => ['content', resource],
  getPredictionKey: (requestId: string | null) => ['prediction', requestId],
};
