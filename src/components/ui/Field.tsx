import { useEffect, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface FieldProps {
  ref?: Ref<View>;
  label?: string;
  /** The current value in words, opposite the label. */
  valueLabel?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above any input, and its hint or error below. */
export function Field({ ref, label, valueLabel, hint, error, children }: FieldProps) {
  const message = error ?? hint;
  useErrorAnnouncement(error);

  return (
    <View ref={ref} style={styles.field}>
      {label !== undefined && (
        <View style={styles.labels}>
          <Text variant="overline" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {valueLabel !== undefined && <Text variant="bodyStrong">{valueLabel}</Text>}
        </View>
      )}
      {children}
      {message !== undefined && (
        <Text
          variant="detail"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
      )}
    </View>
  );
}

/** iOS has no live regions, so an error that appears has to be announced. */
export function useErrorAnnouncement(error: string | undefined): void {
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
