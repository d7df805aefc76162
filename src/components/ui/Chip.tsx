import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { FloatingBackground } from './FloatingBackground';
import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` toggles by itself, `radio` is one of a set, `button` has no state. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** For a chip over the map or a photo. */
  isFloating?: boolean;
  icon?: IconComponent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  isFloating = false,
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const isGlass = isFloating && !isSelected;
  const fill = { ...getChipFill(colors, isSelected), borderWidth: 1 };

  return (
    <PressableSurface
      shape="chip"
      haptic="selection"
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, !isGlass && fill]}>
        {isGlass && <FloatingBackground />}
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
        <Text variant="detailStrong" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </PressableSurface>
  );
}

export function getChipFill(colors: ThemeColors, isSelected: boolean) {
  return isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accentText }
    : { backgroundColor: colors.controlBackground, borderColor: colors.border };
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
});
