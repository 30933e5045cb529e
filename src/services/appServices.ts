import { createPublicClient } from '@/api/client';
import { createLocalization } from '@/i18n/localization';
import type { Dependencies } from '@/platform/dependencies';
import { createDeviceStore } from '@/store/deviceStore';

import type { AppContext } from './context';
import { AccountDeletion } from './deletion/accountDeletion';
import { SessionManager } from './sessionManager';

export interface AppServices extends AppContext {
  accountDeletion: AccountDeletion;
  sessionManager: SessionManager;
}

export function createAppServices(dependencies: Dependencies): AppServices {
  const localization = createLocalization(dependencies.deviceLocale);
  const context: AppContext = {
    dependencies,
    deviceStore: createDeviceStore(dependencies.clock),
    localization,
    publicClient: createPublicClient(dependencies.apiTransport, localization.language),
  };
  const accountDeletion = new AccountDeletion(context);
  return {
    ...context,
    accountDeletion,
    sessionManager: new SessionManager(context, accountDeletion),
  };
}
