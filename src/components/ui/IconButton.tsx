import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CountBadge } from './CountBadge';
import { FloatingBackground } from './FloatingBackground';
import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` lies over a map or a photo. */
  variant?: 'filled' | 'floating' | 'plain';
  color?: ColorName;
  size?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  variant = 'filled',
  color,
  size = MIN_TOUCH_TARGET,
  badgeCount = 0,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = variant === 'filled' ? colors.controlBackground : undefined;

  return (
    <View>
      <PressableSurface
        shape="circle"
        style={[styles.button, { width: size, height: size, backgroundColor }]}
        {...props}
      >
        {variant === 'floating' && <FloatingBackground />}
        <Icon icon={icon} size={size > MIN_TOUCH_TARGET ? 24 : 21} color={color} />
      </PressableSurface>
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
  badge: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' },
});
