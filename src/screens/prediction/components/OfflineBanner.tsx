import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export function OfflineBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={mdiCloudOffOutline}
      title={t('common.needsConnection')}
      message={message}
    />
  );
}
