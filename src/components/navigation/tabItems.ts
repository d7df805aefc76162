import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';
import SolidCalendarDaysIcon from 'react-native-heroicons/solid/CalendarDaysIcon';
import SolidMapIcon from 'react-native-heroicons/solid/MapIcon';
import SolidSparklesIcon from 'react-native-heroicons/solid/SparklesIcon';
import SolidUserCircleIcon from 'react-native-heroicons/solid/UserCircleIcon';

import type { IconComponent } from '@/components/ui/Icon';
import { i18n } from '@/lib/i18n';
import type { TabRoutes } from '@/navigation/types';

const TAB_ICONS: Record<keyof TabRoutes, { idle: IconComponent; selected: IconComponent }> = {
  Map: { idle: MapIcon, selected: SolidMapIcon },
  Search: { idle: MagnifyingGlassIcon, selected: MagnifyingGlassIcon },
  Recommended: { idle: SparklesIcon, selected: SolidSparklesIcon },
  Feed: { idle: CalendarDaysIcon, selected: SolidCalendarDaysIcon },
  Profile: { idle: UserCircleIcon, selected: SolidUserCircleIcon },
};

export interface TabItem {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
}

export function listTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const isSelected = index === state.index;
    return {
      label: i18n.t(`tabs.${name}`),
      icon: isSelected ? TAB_ICONS[name].selected : TAB_ICONS[name].idle,
      isSelected,
      onPress: () => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
  });
}
