import { mdiCalendarHeartOutline, mdiFileDocumentOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { TabScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { hasEntries } from '@/domain/diary';
import { isPlaced, type PlacedProfile } from '@/domain/profile';
import { useDiary, useProfile } from '@/hooks/useUserData';
import { PredictionRow } from '@/screens/prediction/components/PredictionRow';
import { PlacementButton } from '@/screens/profile/components/PlacementButton';

import { CalendarView } from './components/CalendarView';
import { TimelineView } from './components/TimelineView';

const VIEWS = ['calendar', 'table', 'graph'] as const;

function DiaryViews({ profile }: { profile: PlacedProfile }) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  return (
    <>
      <SegmentedControl
        segments={VIEWS.map((value) => ({ value, label: t(`diary.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'calendar' ? (
        <CalendarView />
      ) : (
        <TimelineView view={view} placementDate={profile.placementDate} />
      )}
      <PredictionRow profile={profile} />
    </>
  );
}

function DiaryBeforePlacement() {
  const { t } = useTranslation();
  const diary = useDiary();
  return (
    <>
      <Card>
        <MessageState
          icon={mdiCalendarHeartOutline}
          title={t('diary.notPlaced.title')}
          message={t('diary.notPlaced.message')}
        />
        <PlacementButton />
      </Card>
      {hasEntries(diary) && <CalendarView />}
    </>
  );
}

export function DiaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <TabScreen
      title={t('common.tabs.Diary')}
      action={{
        icon: mdiFileDocumentOutline,
        label: t('diary.report'),
        onPress: () => navigation.navigate('Report'),
      }}
    >
      {isPlaced(profile) ? <DiaryViews profile={profile} /> : <DiaryBeforePlacement />}
    </TabScreen>
  );
}
