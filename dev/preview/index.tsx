import '@expo/metro-runtime';
import './columnViewport';

import { registerRootComponent } from 'expo';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createStandInServices } from '@dev/stand-ins/createStandInServices';

import { previewOptions } from './previewOptions';

const services = createStandInServices(previewOptions);

const insets = previewOptions.hasSafeAreas
  ? { top: 47, right: 0, bottom: 34, left: 0 }
  : { top: 0, right: 0, bottom: 0, left: 0 };

function PreviewRoot() {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

registerRootComponent(PreviewRoot);
