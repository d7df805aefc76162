import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  /** A remark opposite the title, or the label of the action if `onPress` is set. */
  detail?: string;
  onPress?: () => void;
}

export function SectionHeader({ title, detail, onPress }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined &&
        (onPress ? (
          <TextButton
            label={detail}
            accessibilityLabel={`${title}: ${detail}`}
            color="textMuted"
            align="flex-end"
            onPress={onPress}
          />
        ) : (
          <Text variant="detailStrong" color="textMuted">
            {detail}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
