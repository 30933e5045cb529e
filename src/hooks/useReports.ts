import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import type { Report } from '@/domain/report';
import type { TemporaryFile } from '@/platform/files';
import { renderReportPdf } from '@/services/report/reportPdf';
import { deleteSavedReport, getReportStorage, saveReport } from '@/services/report/savedReports';

import { useUserSession } from './useServices';

/** These queries read the phone's storage, so they must not pause offline. */
const STORAGE_QUERY_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;
const PROGRESS_RENDER_DELAY_MS = 20;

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

/** Renders `report` and passes the PDF to `deliverFile`, unless the screen has closed meanwhile. */
export function usePdfExport(report: Report, deliverFile: (file: TemporaryFile) => Promise<void>) {
  const session = useUserSession();
  const rendering = useMutation({
    mutationFn: async (exportedReport: Report) => {
      // Building the HTML blocks the JavaScript thread, so the progress indicator renders first.
      await new Promise<void>((resolve) => setTimeout(resolve, PROGRESS_RENDER_DELAY_MS));
      return renderReportPdf(session, exportedReport);
    },
  });
  const delivery = useMutation({ mutationFn: (task: () => Promise<void>) => task() });

  function reset(): void {
    rendering.reset();
    delivery.reset();
  }

  function exportPdf(): void {
    reset();
    rendering.mutate(report, { onSuccess: (file) => delivery.mutate(() => deliverFile(file)) });
  }

  return {
    exportPdf,
    reset,
    isRendering: rendering.isPending,
    isPending: rendering.isPending || delivery.isPending,
    error: rendering.error ?? delivery.error,
  };
}
