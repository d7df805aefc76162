import { Pressable, StyleSheet } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import SignalSlashIcon from 'react-native-heroicons/solid/SignalSlashIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import { radii, SCREEN_MARGIN, shadows, spacing, themeColors } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastKind } from '@/lib/utils/toast';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** The distance from the safe area's top to below a toast of two lines. */
export const TOAST_CLEARANCE = SCREEN_HEADER_HEIGHT + 70;

const TOAST_ICONS: Record<ToastKind, IconComponent> = {
  success: CheckCircleIcon,
  error: ExclamationCircleIcon,
  offline: SignalSlashIcon,
  points: BoltIcon,
};

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
function renderToast({ type, text1, isVisible, hide }: ToastConfigParams<unknown>) {
  return isVisible ? (
    <ToastMessage kind={type as ToastKind} message={text1} onDismiss={() => hide()} />
  ) : null;
}

const toastConfig: ToastConfig = Object.fromEntries(
  Object.keys(TOAST_ICONS).map((kind) => [kind, renderToast]),
);

/** Draws what `showToast` is given, below the header. A native `Modal` needs a host of its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + SCREEN_HEADER_HEIGHT} />;
}

interface ToastMessageProps {
  kind: ToastKind;
  message?: string;
  onDismiss: () => void;
}

function ToastMessage({ kind, message, onDismiss }: ToastMessageProps) {
  const { colors } = useTheme();
  const backgroundColor = kind === 'points' ? colors.accent : colors.text;
  const contentColor = kind === 'points' ? 'onAccent' : 'background';

  return (
    <Pressable
      role="alert"
      onPress={onDismiss}
      // The library takes the responder once a finger moves by 2 points, which cancels the press.
      onTouchEnd={onDismiss}
      style={[styles.toast, { backgroundColor }]}
    >
      <Icon icon={TOAST_ICONS[kind]} size={20} color={contentColor} />
      <Text
        variant="bodyStrong"
        color={contentColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_MARGIN - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    // The light theme's toast is dark, like the photo viewer behind it.
    borderWidth: 1,
    borderColor: themeColors.dark.border,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
