import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import type { Report } from '@/domain/report';
import { saveReportAsFile, shareReport } from '@/services/report/reportPdf';
import { deleteSavedReport, getReportStorage, saveReport } from '@/services/report/savedReports';

import { useUserSession } from './useServices';

/** These queries read the phone's storage, so they must not pause offline. */
const STORAGE_QUERY_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function useSavedReports() {
  const session = useUserSession();
  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: queryKeys.savedReports,
    queryFn: () => getReportStorage(session).listReports(),
  });
}

export function useSavedReport(reportId: string) {
  const session = useUserSession();
  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    staleTime: Infinity,
    queryKey: queryKeys.getSavedReportKey(reportId),
    queryFn: () => getReportStorage(session).readReport(reportId),
  });
}

export function useSaveReport() {
  const session = useUserSession();
  return useMutation({
    mutationFn: (report: Report) => saveReport(session, report),
    onSuccess: () => session.queryClient.invalidateQueries({ queryKey: queryKeys.savedReports }),
  });
}

export function useDeleteSavedReport() {
  const session = useUserSession();
  return useMutation({
    mutationFn: (reportId: string) => deleteSavedReport(session, reportId),
    onSuccess: () => session.queryClient.invalidateQueries({ queryKey: queryKeys.savedReports }),
  });
}

export function useShareReport() {
  const session = useUserSession();
  return useMutation({ mutationFn: (report: Report) => shareReport(session, report) });
}

export function useSaveReportAsFile() {
  const session = useUserSession();
  return useMutation({ mutationFn: (report: Report) => saveReportAsFile(session, report) });
}
