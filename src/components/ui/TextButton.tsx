import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, radii, type ColorName } from '@/constants/theme';

import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'detailStrong' | 'bodyStrong';
  /** Of a label that is narrower than the touch target. */
  align?: 'center' | 'flex-end';
  accessibilityLabel?: string;
}

/** An action without padding, whose text lines up with the content around it. */
export function TextButton({
  label,
  onPress,
  color = 'accentText',
  variant = 'detailStrong',
  align = 'center',
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <PressableSurface
      shape="chip"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.target, { alignItems: align }]}
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
