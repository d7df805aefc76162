import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { IS_MATERIAL } from '@/constants/platform';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

export const SCREEN_HEADER_HEIGHT = 60;

const DISMISS_ICONS = { back: IS_MATERIAL ? ArrowLeftIcon : ChevronLeftIcon, close: XMarkIcon };

export interface ScreenHeaderProps {
  title?: string;
  dismissKind?: keyof typeof DISMISS_ICONS;
  /** For a header over a photo or a map. */
  isFloating?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissKind = 'back',
  isFloating = false,
  trailing,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        variant={isFloating ? 'floating' : 'filled'}
        icon={DISMISS_ICONS[dismissKind]}
        accessibilityLabel={t(`actions.${dismissKind}`)}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Text
          variant="name"
          role="heading"
          align={IS_MATERIAL ? undefined : 'center'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** A `ScreenHeader` over a photo or a map that fills the screen. `children` follow below it. */
export function OverlayHeader({ children, ...props }: PropsWithChildren<ScreenHeaderProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <ScreenHeader isFloating {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  title: { flex: 1 },
  trailing: {
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
