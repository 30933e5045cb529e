import type { Report } from '@/domain/report';
import type { TemporaryFile } from '@/platform/files';

import type { AppContext } from '../context';
import { buildReportHtml } from './html/document';

function renderReportPdf(
  { dependencies, localization }: AppContext,
  report: Report,
): Promise<TemporaryFile> {
  const fileName = localization.t('report.fileName', { ...report.range });
  return dependencies.pdfRenderer.renderPdf(buildReportHtml(report, localization), fileName);
}

export async function shareReport(context: AppContext, report: Report): Promise<void> {
  const { t, dateFormatter } = context.localization;
  const subject = t('report.emailSubject', { range: dateFormatter.formatDateRange(report.range) });
  await context.dependencies.fileSharer.shareFile(await renderReportPdf(context, report), subject);
}

export async function saveReportAsFile(
  context: AppContext,
  report: Report,
): Promise<'saved' | 'cancelled'> {
  return context.dependencies.documentPicker.saveFile(await renderReportPdf(context, report));
}
