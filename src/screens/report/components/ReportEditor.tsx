import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { PlacedProfile } from '@/domain/profile';
import type { Report } from '@/domain/report';
import { useSaveReport } from '@/hooks/useReports';

import { useReportDraft } from '../useReportDraft';
import { ReportFooter } from './ReportFooter';
import { ReportOptionsForm } from './ReportOptionsForm';
import { PreviewSkeleton, ReportPreview } from './ReportPreview';
import { SavedReportsLink } from './SavedReportsLink';

function DraftFooter({ report }: { report: Report }) {
  const { t } = useTranslation();
  const saveMutation = useSaveReport();
  const isSaved = saveMutation.isSuccess && saveMutation.variables === report;
  return (
    <ReportFooter
      report={report}
      saveMutation={saveMutation}
      saveAction={{
        label: t(isSaved ? 'report.saved.button' : 'common.actions.save'),
        isDisabled: isSaved,
        onPress: () =>
          saveMutation.mutate(report, {
            onSuccess: () => showToast(t('report.saved.confirmation')),
          }),
      }}
    />
  );
}

export function ReportEditor({ profile }: { profile: PlacedProfile }) {
  const { t } = useTranslation();
  const draft = useReportDraft(profile);
  // The screen and its controls respond before the preview of a long diary has rendered.
  const previewedReport = useDeferredValue(draft.report, null);
  return (
    <Screen
      title={t('report.title')}
      footer={draft.report ? <DraftFooter report={draft.report} /> : undefined}
    >
      <SavedReportsLink />
      <ReportOptionsForm draft={draft} />
      {draft.report && (
        <>
          <SectionLabel label={t('report.preview.title')} />
          {previewedReport ? <ReportPreview report={previewedReport} /> : <PreviewSkeleton />}
        </>
      )}
    </Screen>
  );
}
