import { mdiCalendarEditOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Legend } from '@/components/diary/Legend';
import { WindowGraph } from '@/components/diary/WindowGraph';
import { WindowTable } from '@/components/diary/WindowTable';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { hasEntries } from '@/domain/diary';
import type { LocalDate } from '@/domain/localDate';
import { buildTimeline } from '@/domain/timeline';
import { countWindows } from '@/domain/windows';
import { useToday } from '@/hooks/useDeviceState';
import { useActivePrediction, useDiary } from '@/hooks/useUserData';

interface TimelineViewProps {
  view: 'table' | 'graph';
  placementDate: LocalDate;
}

export function TimelineView({ view, placementDate }: TimelineViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const prediction = useActivePrediction();
  const today = useToday();
  const timeline = useMemo(
    () =>
      buildTimeline(
        countWindows(diary, placementDate, { startDate: placementDate, endDate: today }),
        prediction,
      ),
    [diary, placementDate, prediction, today],
  );

  if (!hasEntries(diary) && prediction === null) {
    return (
      <Card>
        <MessageState
          icon={mdiCalendarEditOutline}
          title={t('diary.empty')}
          action={{
            label: t('diary.openHome'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      </Card>
    );
  }
  if (view === 'table') {
    return (
      <Card>
        <WindowTable timeline={timeline} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <WindowGraph timeline={timeline} />
      </Card>
      <Legend
        items={prediction ? ['bleeding', 'spotting', 'forecast'] : ['bleeding', 'spotting']}
      />
    </>
  );
}
