import { useNavigation } from '@react-navigation/native';

import type { TabRoutes } from '@/navigation/types';

/** Returns a function that shows a tab, closing any screens above the tabs. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
