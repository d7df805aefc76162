import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { FloatingBackground } from './FloatingBackground';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  icon: IconComponent;
  iconColor?: ColorName;
  message: string;
  action?: { label: string; onPress: () => void };
  isFloating?: boolean;
}

/** A banner of one or two lines, with an optional action. */
export function Notice({
  icon,
  iconColor = 'textMuted',
  message,
  action,
  isFloating = false,
}: NoticeProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, !isFloating && { backgroundColor: colors.controlBackground }]}>
      {isFloating && <FloatingBackground radius={radii.lg} />}
      <Icon icon={icon} size={18} color={iconColor} />
      <Text variant="detail" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
