import { useHasProfile } from '@/hooks/useUserData';
import { signInScreens } from '@/screens/auth/routes';
import { backupScreens } from '@/screens/backup/routes';
import { diaryScreens } from '@/screens/diary/routes';
import { learnScreens } from '@/screens/learn/routes';
import { onboardingScreens } from '@/screens/onboarding/routes';
import { predictionScreens } from '@/screens/prediction/routes';
import { privacyScreens } from '@/screens/privacy/routes';
import { profileScreens } from '@/screens/profile/routes';
import { reminderScreens } from '@/screens/reminders/routes';
import { reportScreens } from '@/screens/report/routes';

import { BackgroundTasks } from './BackgroundTasks';
import { NotificationRedirect } from './NotificationRedirect';
import { SignInRedirect } from './SignInRedirect';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const screensWithoutProfile = { ...onboardingScreens, ...backupScreens };

const screensWithProfile = {
  Tabs: () => TabNavigator,
  ...backupScreens,
  ...diaryScreens,
  ...learnScreens,
  ...predictionScreens,
  ...privacyScreens,
  ...profileScreens,
  ...reminderScreens,
  ...reportScreens,
  ...signInScreens,
};

export function SignedInNavigator() {
  const hasProfile = useHasProfile();
  return (
    <>
      {hasProfile ? (
        <StackNavigator key="main" screens={screensWithProfile}>
          <SignInRedirect />
          <NotificationRedirect />
        </StackNavigator>
      ) : (
        <StackNavigator key="onboarding" screens={screensWithoutProfile} />
      )}
      <BackgroundTasks />
    </>
  );
}
