import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const ICON_COLORS = {
  accent: { color: 'onAccent', background: 'accent' },
  warning: { color: 'warning', background: 'controlBackground' },
} as const;

interface EmptyStateProps {
  /** Left out where space is short. */
  icon?: IconComponent;
  /** `warning` is for a failure, which must not look like a success. */
  tone?: keyof typeof ICON_COLORS;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Further actions, below the first. */
  children?: ReactNode;
}

/** Also the layout of the error, offline and guest states. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const isSmallPhone = useIsSmallPhone();
  // In a small phone's half-open sheet, the message would push the action under the tab bar.
  const isCondensed = isSmallPhone && !icon && Boolean(action ?? children);

  return (
    <View style={[styles.container, icon && styles.spacious, isCondensed && styles.condensed]}>
      {icon && (
        <View style={[styles.ring, styles.outerRing, { borderColor: colors.highlight }]}>
          <View style={[styles.ring, { borderColor: colors.track }]}>
            <IconCircle icon={icon} size={64} {...ICON_COLORS[tone]} />
          </View>
        </View>
      )}
      <Text variant={isCondensed ? 'name' : 'heading'} role="heading" align="center">
        {title}
      </Text>
      {!isCondensed && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          size="small"
          variant="secondary"
          style={[styles.action, !isCondensed && styles.belowMessage]}
          {...action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  spacious: { paddingVertical: spacing.xxl },
  condensed: { padding: 0, paddingTop: spacing.xxs },
  ring: { padding: 10, borderWidth: 1, borderRadius: radii.capsule },
  outerRing: { marginBottom: spacing.md },
  message: { maxWidth: 340 },
  action: { paddingHorizontal: spacing.xl },
  belowMessage: { marginTop: spacing.md },
});
