import { mdiCheckCircleOutline, mdiClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDeletionStatus } from '@/hooks/useDeletion';

export function DeletionStatusBanner() {
  const { t } = useTranslation();
  const { status, retryWipe, retryRequest, dismissOutcome } = useDeletionStatus();
  if (status === 'none') {
    return null;
  }
  const retryLabel = t('common.actions.retry');
  const closeAction = { label: t('common.actions.close'), onPress: dismissOutcome };
  const propsByStatus = {
    wipeFailed: { tone: 'error', action: { label: retryLabel, onPress: retryWipe } },
    waiting: {
      tone: 'warning',
      icon: mdiClockOutline,
      action: { label: retryLabel, onPress: retryRequest },
    },
    confirmed: { tone: 'primary', icon: mdiCheckCircleOutline, action: closeAction },
    refused: { tone: 'error', action: closeAction },
  } as const;
  return (
    <Banner
      title={t(`privacy.deletion.${status}.title`)}
      message={t(`privacy.deletion.${status}.message`)}
      {...propsByStatus[status]}
    />
  );
}
