import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const ICON_COLORS = {
  accent: { color: 'accentText', background: 'accentBackground' },
  warning: { color: 'warning', background: 'controlBackground' },
} as const;

/** The space above and below a state that is alone on its screen, as a share of the window. */
const SCREEN_PADDING_SHARE = 0.13;

interface EmptyStateProps {
  /** Left out where space is short. */
  icon?: IconComponent;
  /** `warning` is for a failure, which must not look like a success. */
  tone?: keyof typeof ICON_COLORS;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** For a state above other content or the keyboard. One without an icon always is a section. */
  isSection?: boolean;
  /** Leaves the message out, which would push the action out of a small phone's half-open sheet. */
  isCondensed?: boolean;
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
  isSection = !icon,
  isCondensed = false,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const isSmallPhone = useIsSmallPhone();
  const { height: windowHeight } = useWindowDimensions();
  const paddingVertical =
    isSection || isSmallPhone ? spacing.xxl : windowHeight * SCREEN_PADDING_SHARE;

  return (
    <View style={[styles.container, icon && { paddingVertical }, isCondensed && styles.condensed]}>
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
          variant={isSection ? 'secondary' : 'primary'}
          style={styles.action}
          {...action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  condensed: { padding: 0, paddingTop: spacing.xxs },
  ring: { padding: 10, borderWidth: 1, borderRadius: radii.capsule },
  outerRing: { marginBottom: spacing.md },
  message: { maxWidth: 330 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
