import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatNumber } from '@/lib/utils/text';

import { Text } from './Text';

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.capsule,
  },
});
