import type { Report } from '@/domain/report';
import type { TemporaryFile } from '@/platform/files';

import type { AppContext } from '../context';
import { buildReportHtml } from './html/document';

export function renderReportPdf(
  { dependencies, localization }: AppContext,
  report: Report,
): Promise<TemporaryFile> {
  const fileName = localization.t('report.fileName', { ...report.range });
  return dependencies.pdfRenderer.renderPdf(buildReportHtml(report, localization), fileName);
}
