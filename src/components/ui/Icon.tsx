import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** A Heroicon. Import each from its own path: the package's index adds every icon to the bundle. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.7} />
    </View>
  );
}
