import {
  mdiAccountOutline,
  mdiCalendarOutline,
  mdiCardAccountDetailsOutline,
  mdiTrayArrowDown,
  mdiWaterOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/components/ui/Toast';
import { useRecordsDownload } from '@/hooks/useAccount';
import { useFormatTimestamp } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';

import { CONSENT_ICONS } from './consentIcons';

function RecordsDownload() {
  const { t } = useTranslation();
  const download = useRecordsDownload();

  function downloadRecords(): void {
    download.mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'saved') {
          showToast(t('privacy.shared.downloaded'));
        }
      },
    });
  }

  return (
    <>
      <ErrorBanner error={download.error} />
      <Button
        variant="tonal"
        icon={mdiTrayArrowDown}
        label={t('privacy.shared.download')}
        isBusy={download.isPending}
        onPress={downloadRecords}
      />
      <Caption align="center">{t('privacy.shared.downloadHint')}</Caption>
    </>
  );
}

export function ServerRecords({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatTimestamp = useFormatTimestamp();
  return (
    <>
      <RowGroup label={t('privacy.records.label')}>
        <ListRow
          icon={mdiAccountOutline}
          title={account.email}
          caption={t('privacy.records.accountCaption', {
            date: formatTimestamp(account.created_at),
          })}
        />
        {account.placement_date !== null && (
          <ListRow
            icon={mdiCalendarOutline}
            title={t('privacy.placementDate')}
            caption={formatDate(account.placement_date, 'long')}
          />
        )}
        {account.device_type !== null && (
          <ListRow
            icon={mdiCardAccountDetailsOutline}
            title={t('privacy.deviceType')}
            caption={t(`common.deviceTypes.${account.device_type}`)}
          />
        )}
        {account.diary_entry_count > 0 && (
          <ListRow
            icon={mdiWaterOutline}
            title={t('privacy.records.entries', { count: account.diary_entry_count })}
            caption={t('privacy.records.entriesCaption')}
          />
        )}
        {account.has_prediction && (
          <ListRow icon={CONSENT_ICONS.prediction} title={t('privacy.records.prediction')} />
        )}
        {account.feedback_count > 0 && (
          <ListRow
            icon={CONSENT_ICONS.feedback}
            title={t('privacy.records.feedback', { count: account.feedback_count })}
          />
        )}
      </RowGroup>
      <RecordsDownload />
    </>
  );
}
