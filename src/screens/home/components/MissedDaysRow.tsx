import { mdiCalendarEditOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { countDays } from '@/domain/diary';
import type { LocalDate } from '@/domain/localDate';
import { getBackfillRange } from '@/domain/missedDays';
import { useToday } from '@/hooks/useDeviceState';
import { useDiary } from '@/hooks/useUserData';

export function MissedDaysRow({ placementDate }: { placementDate: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notRecorded } = countDays(
    useDiary(),
    getBackfillRange('recent', placementDate, useToday()),
  );
  if (notRecorded === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={mdiCalendarEditOutline}
        title={t('home.missedDays', { count: notRecorded })}
        caption={t('diary.backfill.title')}
        onPress={() => navigation.navigate('Backfill', { scope: 'recent' })}
      />
    </RowGroup>
  );
}
