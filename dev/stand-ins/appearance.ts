import type { AppearanceService } from '@/lib/services/types';

export const appearance: AppearanceService = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
