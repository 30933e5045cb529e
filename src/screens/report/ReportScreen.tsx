import { mdiFileDocumentOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { isPlaced } from '@/domain/profile';
import { getFirstReportDate } from '@/domain/reportRange';
import { useToday } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';

import { ReportEditor } from './components/ReportEditor';
import { SavedReportsLink } from './components/SavedReportsLink';

/** Reports saved before a change of the placement date stay reachable. */
function LockedReport({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('report.title')}>
      <MessageState icon={mdiFileDocumentOutline} title={title} message={message} />
      <SavedReportsLink />
    </Screen>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const profile = useProfile();
  const today = useToday();
  if (!isPlaced(profile)) {
    return (
      <LockedReport
        title={t('report.locked.unplacedTitle')}
        message={t('report.locked.unplacedMessage')}
      />
    );
  }
  const firstReportDate = getFirstReportDate(profile.placementDate);
  if (today < firstReportDate) {
    return (
      <LockedReport
        title={t('report.locked.title', { date: formatDate(firstReportDate, 'long') })}
        message={t('report.locked.message')}
      />
    );
  }
  return <ReportEditor profile={profile} />;
}
