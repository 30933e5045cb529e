import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashPage } from '@/components/CrashPage';
import { ToastHost } from '@/components/ui/Toast';
import { AppServicesContext } from '@/hooks/useServices';
import { SessionGate } from '@/navigation/SessionGate';
import type { Dependencies } from '@/platform/dependencies';
import { createAppServices } from '@/services/appServices';
import { connectQueryManagers } from '@/services/queryCache';
import { trackDeviceState } from '@/store/deviceStore';
import { createAppTheme } from '@/theme/theme';

export function App({ dependencies }: { dependencies: Dependencies }) {
  // The services are created above the error boundary, so a crash interrupts no write.
  const [services] = useState(() => createAppServices(dependencies));
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createAppTheme(isDark), [isDark]);

  useEffect(() => {
    connectQueryManagers(services.dependencies.connectivity);
    return trackDeviceState(services.deviceStore, services.dependencies);
  }, [services]);

  useEffect(() => {
    void services.sessionManager.restoreSession();
    return () => void services.sessionManager.releaseSession();
  }, [services]);

  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.localization.i18n}>
        <SafeAreaProvider initialMetrics={dependencies.initialWindowMetrics}>
          <PaperProvider theme={theme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={CrashPage}>
              <SessionGate />
            </ErrorBoundary>
            <ToastHost />
          </PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </AppServicesContext>
  );
}
