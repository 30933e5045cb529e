import { useTranslation } from 'react-i18next';

import { SignInRequiredBanner } from '@/components/ErrorBanner';
import { Caption } from '@/components/ui/Caption';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabScreen } from '@/components/ui/Screen';
import { useIsSignInRequired } from '@/hooks/useServices';
import { DataSection } from '@/screens/backup/components/DataSection';
import { DeleteDataRow } from '@/screens/privacy/components/DeleteDataRow';
import { StudySection } from '@/screens/privacy/components/StudySection';
import { NotificationSection } from '@/screens/reminders/components/NotificationSection';

import { version } from '../../../app.json';
import { AboutSection } from './components/AboutSection';
import { ProfileCard } from './components/ProfileCard';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const isSignInRequired = useIsSignInRequired();
  return (
    <TabScreen title={t('common.tabs.Profile')}>
      {isSignInRequired && <SignInRequiredBanner />}
      <ProfileCard />
      <NotificationSection />
      <StudySection />
      <DataSection />
      <AboutSection />
      <RowGroup>
        <SignOutRow />
        <DeleteDataRow />
      </RowGroup>
      <Caption align="center">{`${t('common.appName')} ${version}`}</Caption>
    </TabScreen>
  );
}
