import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';

export type Choice = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isLoading' | 'onPress'
>;

interface DecisionCardProps {
  accessibilityLabel: string;
  choices: Choice[];
  children: ReactNode;
}

/** An item of the moderation queue. While one choice is being sent, the others are disabled. */
export function DecisionCard({ accessibilityLabel, choices, children }: DecisionCardProps) {
  const isSending = choices.some((choice) => choice.isLoading);

  return (
    <Card role="group" accessibilityLabel={accessibilityLabel} style={styles.card}>
      {children}
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            size="small"
            isDisabled={isSending && !choice.isLoading}
            style={styles.choice}
            {...choice}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  choice: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
