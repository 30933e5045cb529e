import { mdiAlertCircleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { Report } from '@/domain/report';
import { useDeleteSavedReport, usePdfExport, useSavedReport } from '@/hooks/useReports';
import { useDependencies } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { ReportFooter } from './components/ReportFooter';
import { PreviewSkeleton, ReportPreview } from './components/ReportPreview';

function SavedReportFooter({ report }: { report: Report }) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const saveMutation = usePdfExport(report, async (file) => {
    if ((await dependencies.documentPicker.saveFile(file)) === 'saved') {
      showToast(t('report.saved.fileConfirmation'));
    }
  });
  return (
    <ReportFooter
      report={report}
      saveMutation={saveMutation}
      saveAction={{ label: t('report.saved.saveAsFile'), onPress: saveMutation.exportPdf }}
    />
  );
}

function DeleteReportButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteSavedReport();

  function deleteReport(): void {
    deleteMutation.mutate(reportId, {
      onSuccess: () => {
        showToast(t('report.saved.deleteConfirmation'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ErrorBanner error={deleteMutation.error} />
      <DeleteButton
        label={t('report.saved.delete')}
        question={t('report.saved.deleteTitle')}
        message={t('report.saved.deleteMessage')}
        onConfirm={deleteReport}
      />
    </>
  );
}

export function SavedReportScreen({ route }: ScreenProps<'SavedReport'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { data: report, isPending, isError, refetch } = useSavedReport(reportId);
  return (
    <Screen
      title={t('report.saved.title')}
      footer={report && <SavedReportFooter report={report} />}
    >
      {isPending && <PreviewSkeleton />}
      {isError && (
        <MessageState
          icon={mdiAlertCircleOutline}
          tone="error"
          title={t('report.saved.unreadableTitle')}
          message={t('report.saved.unreadableMessage')}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {report && <ReportPreview report={report} />}
      <DeleteReportButton reportId={reportId} />
    </Screen>
  );
}
