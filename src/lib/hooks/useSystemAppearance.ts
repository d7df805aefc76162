import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Keeps the system's dialogs and pickers in the app's theme. */
export function useSystemAppearance(): void {
  const { appearance } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);
}
