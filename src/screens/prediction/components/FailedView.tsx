import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { useIsOnline } from '@/hooks/useDeviceState';
import { usePredictionRetry } from '@/hooks/usePrediction';

import { OfflineBanner } from './OfflineBanner';

export function FailedView() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = usePredictionRetry();
  return (
    <Card>
      <MessageState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('prediction.failed.title')}
        message={t('prediction.failed.message')}
        action={{
          label: t('common.actions.retry'),
          isBusy: retry.isPending,
          onPress: retry.mutate,
        }}
      />
      {isOnline ? (
        <ErrorBanner error={retry.error} />
      ) : (
        <OfflineBanner message={t('prediction.consent.offline')} />
      )}
    </Card>
  );
}
