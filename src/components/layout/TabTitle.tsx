import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface TabTitleProps {
  title: string;
  subtitle: string;
}

export function TabTitle({ title, subtitle }: TabTitleProps) {
  return (
    <View style={styles.container}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      <Text variant="detail" color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
