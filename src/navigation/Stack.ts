import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Forms rise like a modal but stay in the stack: iOS would cover toasts and sheets with a modal. */
export const formScreenOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
