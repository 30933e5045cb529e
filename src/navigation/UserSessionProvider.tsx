import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useMemo } from 'react';

import { UserSessionContext } from '@/hooks/useServices';
import { createPersistOptions } from '@/services/queryCache';
import type { UserSession } from '@/services/userSession';

interface UserSessionProviderProps {
  userSession: UserSession;
  children: ReactNode;
}

export function UserSessionProvider({ userSession, children }: UserSessionProviderProps) {
  const persistOptions = useMemo(() => createPersistOptions(userSession), [userSession]);
  return (
    <UserSessionContext value={userSession}>
      <PersistQueryClientProvider client={userSession.queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </UserSessionContext>
  );
}
