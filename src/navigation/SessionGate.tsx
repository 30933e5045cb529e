import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorPage } from '@/components/ErrorPage';
import { useDeletionDelivery } from '@/hooks/useDeletionDelivery';
import { useAppServices } from '@/hooks/useServices';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { UserSessionProvider } from './UserSessionProvider';

export function SessionGate() {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const session = useStore(sessionManager.state);
  useDeletionDelivery();

  switch (session.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'unreadable':
      return (
        <ErrorPage
          title={t('common.unreadableStorage.title')}
          message={t(
            `common.unreadableStorage.${session.isAppOutdated ? 'outdatedMessage' : 'message'}`,
          )}
          onRetry={() => void sessionManager.restoreSession()}
        />
      );
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return (
        <UserSessionProvider key={session.userSession.userId} userSession={session.userSession}>
          <SignedInNavigator />
        </UserSessionProvider>
      );
  }
}
