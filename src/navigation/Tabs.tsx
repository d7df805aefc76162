import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { DockedTabBar } from '@/components/navigation/DockedTabBar';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { listTabItems } from '@/components/navigation/tabItems';
import { ShrinkTabBarContext } from '@/components/navigation/useTabScroll';
import { IS_MATERIAL } from '@/constants/platform';
import { DiscoveryProvider } from '@/contexts/DiscoveryContext';
import { FeedScreen } from '@/screens/tabs/FeedScreen';
import { MapScreen } from '@/screens/tabs/MapScreen';
import { ProfileScreen } from '@/screens/tabs/ProfileScreen';
import { RecommendedScreen } from '@/screens/tabs/RecommendedScreen';
import { SearchScreen } from '@/screens/tabs/SearchScreen';

import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const [isTabBarShrunk, setIsTabBarShrunk] = useState(false);

  function renderTabBar(props: BottomTabBarProps) {
    const items = listTabItems(props);
    return IS_MATERIAL ? (
      <DockedTabBar items={items} />
    ) : (
      <FloatingTabBar items={items} shouldShrink={isTabBarShrunk} />
    );
  }

  return (
    <DiscoveryProvider>
      <ShrinkTabBarContext value={setIsTabBarShrunk}>
        <Tab.Navigator
          tabBar={renderTabBar}
          screenListeners={{ focus: () => setIsTabBarShrunk(false) }}
          screenOptions={{ headerShown: false, animation: IS_MATERIAL ? 'fade' : 'none' }}
        >
          <Tab.Screen name="Map" component={MapScreen} />
          <Tab.Screen name="Search" component={SearchScreen} />
          <Tab.Screen name="Recommended" component={RecommendedScreen} />
          <Tab.Screen name="Feed" component={FeedScreen} />
          <Tab.Screen name="Profile" component={ProfileScreen} />
        </Tab.Navigator>
      </ShrinkTabBarContext>
    </DiscoveryProvider>
  );
}
