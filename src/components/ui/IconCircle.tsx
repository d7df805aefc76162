import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconComponent } from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

/** A decorative icon on a disc. For a control, use `IconButton`. */
export function IconCircle({
  icon,
  size = 44,
  color,
  background = 'controlBackground',
}: IconCircleProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
