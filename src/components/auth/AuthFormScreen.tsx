import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import type { IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** Below this window height the icon is left out, to leave room for the keyboard. */
const TALL_WINDOW_HEIGHT = 700;

interface AuthFormScreenProps extends Pick<ScreenHeaderProps, 'dismissKind'> {
  icon: IconComponent;
  title: string;
  message: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout of each step after Sign-in. */
export function AuthFormScreen({
  icon,
  title,
  message,
  dismissKind = 'back',
  footer,
  children,
}: AuthFormScreenProps) {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <FormScreen header={{ dismissKind }} footer={footer}>
      <View style={styles.introduction}>
        {isTall && (
          <View style={styles.icon}>
            <IconCircle icon={icon} size={64} color="onAccent" background="accent" />
          </View>
        )}
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.fields}>{children}</View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.sm },
  fields: { gap: spacing.lg },
});
