import { mdiCalendarOutline, mdiCardAccountDetailsOutline, mdiWaterOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import type { Placement } from '@/domain/profile';
import { useDateFormatter } from '@/hooks/useServices';

import { DetailRow } from './ui/DetailRow';
import { Column } from './ui/Stack';

interface SharedItemListProps {
  placement: Placement;
  days: { title: string; caption: string };
}

/** Lists what a consent to the prediction or the study sends. */
export function SharedItemList({ placement, days }: SharedItemListProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <Column gap="md">
      <DetailRow
        icon={mdiCalendarOutline}
        title={t('privacy.placementDate')}
        caption={formatDate(placement.placementDate, 'long')}
      />
      <DetailRow
        icon={mdiCardAccountDetailsOutline}
        title={t('privacy.deviceType')}
        caption={t(`common.deviceTypes.${placement.deviceType}`)}
      />
      <DetailRow icon={mdiWaterOutline} {...days} />
    </Column>
  );
}
