import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  /** Left out where space is short. */
  icon?: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Further actions, below the first. */
  children?: ReactNode;
}

/** Also the layout of the error, offline and guest states. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, icon && styles.spacious]}>
      {icon && (
        <View style={[styles.ring, styles.outerRing, { borderColor: colors.highlight }]}>
          <View style={[styles.ring, { borderColor: colors.track }]}>
            <IconCircle icon={icon} size={64} color="onAccent" background="accent" />
          </View>
        </View>
      )}
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button size="small" variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  spacious: { paddingVertical: spacing.xxl },
  ring: { padding: 10, borderWidth: 1, borderRadius: radii.capsule },
  outerRing: { marginBottom: spacing.md },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
