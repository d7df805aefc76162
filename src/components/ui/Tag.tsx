import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorName } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import { FloatingBackground } from './FloatingBackground';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  /** `floating` lies over a photo. */
  variant?: 'filled' | 'floating' | 'accent';
  color?: ColorName;
  icon?: IconComponent;
  iconColor?: ColorName;
}

/** A capsule that states something. For one that can be tapped, use `Chip`. */
export function Tag({
  label,
  variant = 'filled',
  color = variant === 'accent' ? 'onAccent' : 'text',
  icon,
  iconColor,
}: TagProps) {
  const { colors } = useTheme();
  const fills = { filled: colors.controlBackground, accent: colors.accent, floating: undefined };

  return (
    <View style={[styles.tag, { backgroundColor: fills[variant] }]}>
      {variant === 'floating' && <FloatingBackground />}
      {icon && <Icon icon={icon} size={14} color={iconColor ?? color} />}
      <Text
        variant="detailStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 32,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
