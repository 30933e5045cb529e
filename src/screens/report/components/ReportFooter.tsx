import { mdiShareVariantOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { type Action, Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Caption } from '@/components/ui/Caption';
import type { Report } from '@/domain/report';
import { usePdfExport } from '@/hooks/useReports';
import { useDateFormatter, useDependencies } from '@/hooks/useServices';

interface ReportFooterProps {
  report: Report;
  saveAction: Action & { isDisabled?: boolean };
  saveMutation: { isPending: boolean; error: Error | null; reset: () => void };
}

/** Share beside a save action, with the progress or the error of whichever ran last. */
export function ReportFooter({ report, saveAction, saveMutation }: ReportFooterProps) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { formatDateRange } = useDateFormatter();
  const shareMutation = usePdfExport(report, (file) => {
    const subject = t('report.emailSubject', { range: formatDateRange(report.range) });
    return dependencies.fileSharer.shareFile(file, subject);
  });
  return (
    <>
      <ErrorBanner error={shareMutation.error ?? saveMutation.error} />
      {shareMutation.isRendering && <Caption align="center">{t('report.creatingPdf')}</Caption>}
      <ButtonRow>
        <Button
          variant="tonal"
          label={saveAction.label}
          isBusy={saveMutation.isPending}
          isDisabled={shareMutation.isPending || saveAction.isDisabled}
          onPress={() => {
            shareMutation.reset();
            saveAction.onPress();
          }}
        />
        <Button
          icon={mdiShareVariantOutline}
          label={t('common.actions.share')}
          isBusy={shareMutation.isPending}
          isDisabled={saveMutation.isPending}
          onPress={() => {
            if (saveMutation.error) {
              saveMutation.reset();
            }
            shareMutation.exportPdf();
          }}
        />
      </ButtonRow>
    </>
  );
}
