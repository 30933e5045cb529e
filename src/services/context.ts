import type { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/api/client';
import type { Localization } from '@/i18n/localization';
import type { Dependencies } from '@/platform/dependencies';
import type { UserStorage } from '@/storage/userStorage';
import type { DeviceStore } from '@/store/deviceStore';
import type { UserDataStore } from '@/store/userDataStore';

import type { TokenManager } from './tokenManager';

/** What a service can use without a signed-in user. */
export interface AppContext {
  dependencies: Dependencies;
  deviceStore: DeviceStore;
  localization: Localization;
  /** Sends no token. */
  publicClient: HttpClient;
}

/** What a service can use on behalf of one user. Nothing in it is shared with another user. */
export interface UserContext extends AppContext {
  userId: string;
  userStorage: UserStorage;
  dataStore: UserDataStore;
  tokenManager: TokenManager;
  /** Sends the token of `userId`. */
  httpClient: HttpClient;
  queryClient: QueryClient;
}
