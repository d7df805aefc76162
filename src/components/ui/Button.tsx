import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

export const BUTTON_HEIGHT = 54;

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { fill?: ColorName; content: ColorName }> =
  {
    primary: { fill: 'accent', content: 'onAccent' },
    secondary: { fill: 'controlBackground', content: 'text' },
    destructive: { fill: 'controlBackground', content: 'danger' },
    plain: { content: 'accentText' },
    disabled: { fill: 'controlBackground', content: 'textMuted' },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  const backgroundColor = fill && variant !== 'plain' ? colors[fill] : undefined;

  return (
    <PressableSurface
      shape="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} size={size === 'large' ? 20 : 18} color={content} />}
        <Text
          variant={size === 'large' ? 'button' : 'bodyStrong'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.capsule },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
