import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { spacing } from '@/constants/theme';
import { joinDetails } from '@/lib/utils/text';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

/** Keeps a long value from breaking a one-word label. */
const MIN_LABEL_WIDTH = 72;

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Replaces the chevron of a row with `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const color = isDestructive ? 'danger' : 'text';
  const hasChevron = trailing === undefined && onPress !== undefined && !isDestructive;
  const content = (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.labels}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="detail" color="textMuted">
            {description}
          </Text>
        )}
        {value !== undefined && isTextLarge && (
          <Text variant="detail" color="textMuted">
            {value}
          </Text>
        )}
      </View>
      {value !== undefined && !isTextLarge && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={ChevronRightIcon} size={16} color="textMuted" /> : trailing}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={accessibilityLabel ?? joinDetails([label, value], ', ')}
      accessibilityHint={description}
      onPress={onPress}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, minWidth: MIN_LABEL_WIDTH },
  value: { flexShrink: 1, maxWidth: '50%' },
});
