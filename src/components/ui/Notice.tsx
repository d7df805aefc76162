import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { MIN_TOUCH_TARGET, radii, spacing, type ColorName } from '@/constants/theme';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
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
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.notice, !isFloating && { backgroundColor: colors.controlBackground }]}>
      {isFloating && <FloatingBackground radius={radii.lg} />}
      <Icon icon={icon} size={18} color={iconColor} />
      <View style={[styles.content, !isTextLarge && styles.sideBySide]}>
        <Text
          variant="detail"
          aria-live="polite"
          maxFontSizeMultiplier={isFloating ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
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
  content: { flex: 1, alignItems: 'flex-start' },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
