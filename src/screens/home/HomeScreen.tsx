import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/Screen';
import { isPlaced } from '@/domain/profile';
import { useToday } from '@/hooks/useDeviceState';
import { useDateFormatter } from '@/hooks/useServices';
import { useProfile } from '@/hooks/useUserData';
import { LatestGemCard } from '@/screens/learn/components/LatestGemCard';
import { StudyInvitation } from '@/screens/privacy/components/StudyInvitation';
import { DailyReminderOffer } from '@/screens/reminders/components/DailyReminderOffer';
import { NextReminderCard } from '@/screens/reminders/components/NextReminderCard';

import { MissedDaysRow } from './components/MissedDaysRow';
import { PreparationGuide } from './components/PreparationGuide';
import { ProgressCard } from './components/ProgressCard';
import { QuickLogCard } from './components/QuickLogCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const profile = useProfile();
  const today = useToday();
  return (
    <TabScreen
      title={t('home.greeting', { nickname: profile.nickname })}
      subtitle={formatDate(today, 'weekdayDayMonth')}
    >
      {/* Travelling west on the placement day can put today before it. */}
      {isPlaced(profile) && profile.placementDate <= today ? (
        <>
          <ProgressCard profile={profile} />
          <QuickLogCard />
          <MissedDaysRow placementDate={profile.placementDate} />
          <DailyReminderOffer />
          <LatestGemCard />
          <StudyInvitation />
        </>
      ) : (
        <PreparationGuide />
      )}
      <NextReminderCard />
    </TabScreen>
  );
}
