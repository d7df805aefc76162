import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  maxHeadingScales,
  textVariants,
  type TextVariant,
} from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxHeadingScales[variant] ?? MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** The label of a grid cell. It stays on one line, and shrinks where that line would not fit. */
export function CellLabel(props: TextProps) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
