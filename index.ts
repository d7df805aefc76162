// A background launch mounts no view, so the task is defined when this module loads.
import '@/lib/services/native/backgroundLocationTask';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { SENTRY_DSN } from '@/config/environment';
import { startCrashReporting } from '@/lib/services/native/crashReporter';
import { createNativeServices } from '@/lib/services/native/createNativeServices';

startCrashReporting(SENTRY_DSN);
// `App` hides the splash screen once it has something to show.
void preventAutoHideAsync();

const services = createNativeServices();

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(Root);
