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
  /** The accent for stars, bars and rings, which need a contrast of 3 where text needs 4.5. */
  accentGraphic: string;
  success: string;
  favourite: string;
  danger: string;
  warning: string;
  /** The faint fill behind `accentText`. */
  accentBackground: string;
  /** Tints the blur of floating controls, so that their text is legible over any photo. */
  glassTint: string;
  /** A pressed or selected area, and Android's ripple. */
  highlight: string;
  /** Empty stars, tracks and sheet handles. */
  track: string;
  backdrop: string;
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
    accentGraphic: '#D4FF3F',
    success: '#4FE3B5',
    favourite: '#FF5C9A',
    danger: '#FF7A66',
    warning: '#FFC247',
    accentBackground: '#1A1E12',
    glassTint: 'rgba(32, 31, 42, 0.82)',
    highlight: 'rgba(255, 255, 255, 0.1)',
    track: '#3B3A48',
    backdrop: 'rgba(0, 0, 0, 0.65)',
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
    accentGraphic: '#6E9400',
    success: '#08705A',
    favourite: '#C2185B',
    danger: '#B93420',
    warning: '#855600',
    accentBackground: '#F1FBCF',
    glassTint: 'rgba(255, 255, 255, 0.86)',
    highlight: 'rgba(0, 0, 0, 0.07)',
    track: '#CFCDC7',
    backdrop: 'rgba(10, 10, 15, 0.45)',
  },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 8, md: 12, lg: 16, card: 20, sheet: 30, capsule: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_TARGET = 44;

export const shadows = {
  floating: '0 6px 20px rgba(0, 0, 0, 0.22)',
  control: '0 1px 4px rgba(0, 0, 0, 0.12)',
} as const;
