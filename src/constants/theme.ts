export interface ThemeColors {
  background: string;
  sheetBackground: string;
  cardBackground: string;
  controlBackground: string;
  border: string;
  text: string;
  textMuted: string;
  /** A fill. Content on it always uses `onAccent`. */
  accent: string;
  onAccent: string;
  /** The accent for text and icons on a surface. */
  accentText: string;
  success: string;
  favourite: string;
  danger: string;
}

export type ColorName = keyof ThemeColors;
export type ColorScheme = 'dark' | 'light';

export const themeColors: Record<ColorScheme, ThemeColors> = {
  dark: {
    background: '#0A0A0F',
    sheetBackground: '#121118',
    cardBackground: '#17161E',
    controlBackground: '#24232E',
    border: 'rgba(255, 255, 255, 0.1)',
    text: '#F5F4F8',
    textMuted: '#A3A1B0',
    accent: '#D4FF3F',
    onAccent: '#0A0A0F',
    accentText: '#D4FF3F',
    success: '#4FE3B5',
    favourite: '#FF5C9A',
    danger: '#FF7A66',
  },
  light: {
    background: '#F6F5F2',
    sheetBackground: '#FFFFFF',
    cardBackground: '#FFFFFF',
    controlBackground: '#EAE9E5',
    border: 'rgba(0, 0, 0, 0.1)',
    text: '#121118',
    textMuted: '#5F5D6B',
    accent: '#D4FF3F',
    onAccent: '#0A0A0F',
    accentText: '#486000',
    success: '#08705A',
    favourite: '#C2185B',
    danger: '#B93420',
  },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 8, md: 12, lg: 16, card: 20, sheet: 30, capsule: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_TARGET = 44;
