import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { LocationProvider } from '@/contexts/LocationContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAppStartup } from '@/lib/hooks/useAppStartup';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services/types';
import { RootNavigator } from '@/navigation/RootNavigator';

/** An entry point renders it inside a `SafeAreaProvider`, with its own `services`. */
export function App({ services }: { services: Services }) {
  const startup = useAppStartup(services);
  if (!startup) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <QueryClientProvider client={startup.queryClient}>
            <SessionProvider isInitiallySignedIn={startup.isSignedIn}>
              <LocationProvider>
                <ThemeProvider>
                  <ErrorBoundary onError={services.crashReporter.reportError}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </LocationProvider>
            </SessionProvider>
          </QueryClientProvider>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
