import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themeColors, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { useSettingsStore } from '@/lib/stores/settingsStore';

const ThemeContext = createContext<ColorScheme>('dark');

interface ThemeProviderProps {
  /** Overrides the user's setting, for content that lies on a photo. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preferredScheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={scheme ?? preferredScheme}>{children}</ThemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(ThemeContext);
  return { scheme, colors: themeColors[scheme] };
}
