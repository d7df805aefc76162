import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppEffects } from './AppEffects';
import { renderAuthScreens } from './groups/authScreens';
import { renderCatalogueScreens } from './groups/catalogueScreens';
import { renderClubScreens } from './groups/clubScreens';
import { renderProfileScreens } from './groups/profileScreens';
import { linking } from './linking';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const { isSignedIn } = useSession();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {renderClubScreens()}
          {renderAuthScreens()}
          {renderProfileScreens(isSignedIn)}
          {renderCatalogueScreens()}
        </Stack.Navigator>
        <AppEffects />
      </SheetProvider>
    </NavigationContainer>
  );
}
