import { mdiHistory } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSavedReports } from '@/hooks/useReports';

export function SavedReportsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: reports = [], error, refetch } = useSavedReports();
  if (reports.length === 0) {
    return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={mdiHistory}
        title={t('report.saved.listTitle')}
        caption={t('report.saved.count', { count: reports.length })}
        onPress={() => navigation.navigate('SavedReportList')}
      />
    </RowGroup>
  );
}
