import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useDeviceState';

import { ConsentList } from './components/ConsentList';
import { ServerRecords } from './components/ServerRecords';
import { UploadList } from './components/UploadList';

export function SharedDataScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: account, error, isPending, refetch } = useAccount();
  return (
    <Screen title={t('privacy.shared.title')}>
      <Text color="onSurfaceVariant">{t('privacy.shared.introduction')}</Text>
      {isOnline && <ErrorBanner error={error} onRetry={() => void refetch()} />}
      {!isOnline && account && (
        <Banner tone="neutral" icon={mdiCloudOffOutline} message={t('privacy.shared.offline')} />
      )}
      <UploadList />
      {account && <ConsentList account={account} />}
      {account && <ServerRecords account={account} />}
      {!isOnline && !account && (
        <MessageState
          icon={mdiCloudOffOutline}
          tone="neutral"
          title={t('common.needsConnection')}
          message={t('privacy.shared.offlineEmpty')}
        />
      )}
      {isOnline && isPending && (
        <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton height={196} />
          <Skeleton height={84} />
        </Column>
      )}
    </Screen>
  );
}
