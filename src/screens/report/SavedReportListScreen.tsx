import { mdiAlertCircleOutline, mdiFileDocumentOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { toLocalDateTime } from '@/domain/timeZone';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useSavedReports } from '@/hooks/useReports';
import { useDateFormatter } from '@/hooks/useServices';
import type { SavedReportItem } from '@/storage/reportStorage';

function SavedReportRow({ id, header }: SavedReportItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange, formatTime } = useDateFormatter();
  const timeZone = useDeviceState((state) => state.timeZone);
  const openReport = () => navigation.navigate('SavedReport', { reportId: id });
  if (header === null) {
    return (
      <ListRow
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('report.saved.unreadableTitle')}
        onPress={openReport}
      />
    );
  }
  const { range, prediction, includesNotes } = header.metadata;
  const { date, time } = toLocalDateTime(Date.parse(header.savedAt), timeZone);
  const saveTime = t('report.saved.savedAt', {
    date: formatDate(date, 'medium'),
    time: formatTime(time),
  });
  const options = [
    prediction && t('report.saved.withPrediction'),
    includesNotes && t('report.saved.withNotes'),
  ].filter(Boolean);
  return (
    <ListRow
      icon={mdiFileDocumentOutline}
      title={formatDateRange(range)}
      caption={options.length > 0 ? `${saveTime}\n${options.join(' · ')}` : saveTime}
      onPress={openReport}
    />
  );
}

export function SavedReportListScreen() {
  const { t } = useTranslation();
  const { data: reports, error, refetch } = useSavedReports();
  return (
    <Screen title={t('report.saved.listTitle')}>
      <ErrorBanner error={error} onRetry={() => void refetch()} />
      {reports?.length === 0 && (
        <MessageState
          icon={mdiFileDocumentOutline}
          title={t('report.saved.emptyTitle')}
          message={t('report.saved.emptyMessage')}
        />
      )}
      {reports && reports.length > 0 && (
        <>
          <RowGroup>
            {reports.map((item) => (
              <SavedReportRow key={item.id} {...item} />
            ))}
          </RowGroup>
          <Caption>{t('report.saved.listCaption')}</Caption>
        </>
      )}
    </Screen>
  );
}
