import { createAuthenticatedClient } from '@/api/client';
import { UserStorage } from '@/storage/userStorage';
import { UserDataStore } from '@/store/userDataStore';

import type { AppContext, UserContext } from './context';
import { NotificationScheduler } from './notifications/notificationScheduler';
import { createQueryClient } from './queryCache';
import { TokenManager } from './tokenManager';
import { UploadQueue } from './uploads/uploadQueue';

export interface UserSession extends UserContext {
  notificationScheduler: NotificationScheduler;
  uploadQueue: UploadQueue;
}

/** Loads the data of `userId`. The caller loads or saves the tokens. */
export async function openUserSession(
  appContext: AppContext,
  userId: string,
): Promise<UserSession> {
  const { dependencies, localization, publicClient } = appContext;
  const userStorage = new UserStorage(dependencies.storage, userId);
  const dataStore = new UserDataStore(userStorage, await userStorage.readData());
  const tokenManager = new TokenManager(userId, dependencies.tokenStore, publicClient);
  const context: UserContext = {
    ...appContext,
    userId,
    userStorage,
    dataStore,
    tokenManager,
    httpClient: createAuthenticatedClient(
      dependencies.apiTransport,
      localization.language,
      tokenManager,
    ),
    queryClient: createQueryClient(),
  };
  return {
    ...context,
    notificationScheduler: new NotificationScheduler(context),
    uploadQueue: new UploadQueue(context),
  };
}

/** Ends the work of `session`, and removes its notifications and temporary files. */
export async function stopUserSession(session: UserSession): Promise<void> {
  session.uploadQueue.close();
  // One failed step must not prevent the others.
  await Promise.allSettled([
    session.dataStore.close(),
    session.queryClient.cancelQueries(),
    session.notificationScheduler.close(),
    session.dependencies.temporaryFileStore.deleteAllFiles(),
  ]);
}

/** Stops `session` and removes its tokens. Its stored data remains. */
export async function closeUserSession(session: UserSession): Promise<void> {
  await Promise.allSettled([stopUserSession(session), session.tokenManager.close()]);
}
