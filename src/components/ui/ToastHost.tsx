import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/solid/ExclamationCircleIcon';
import SignalSlashIcon from 'react-native-heroicons/solid/SignalSlashIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import { radii, SCREEN_MARGIN, shadows, spacing, themeColors } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastKind } from '@/lib/utils/toast';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** Covers the offline notice, which has the same position. */
const MIN_WIDTH = 260;

const TOAST_ICONS: Record<ToastKind, IconComponent> = {
  success: CheckCircleIcon,
  error: ExclamationCircleIcon,
  offline: SignalSlashIcon,
  points: BoltIcon,
};

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  return isVisible ? <ToastMessage kind={type as ToastKind} message={text1} /> : null;
}

const toastConfig: ToastConfig = Object.fromEntries(
  Object.keys(TOAST_ICONS).map((kind) => [kind, renderToast]),
);

/** Draws what `showToast` is given, clear of the header's buttons. A native `Modal` needs a host of its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + SCREEN_HEADER_HEIGHT} />;
}

function ToastMessage({ kind, message }: { kind: ToastKind; message?: string }) {
  const { colors } = useTheme();
  const backgroundColor = kind === 'points' ? colors.accent : colors.text;
  const contentColor = kind === 'points' ? 'onAccent' : 'background';

  return (
    <View accessible role="alert" style={[styles.toast, { backgroundColor }]}>
      <Icon icon={TOAST_ICONS[kind]} size={20} color={contentColor} />
      <Text variant="bodyStrong" color={contentColor} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minWidth: MIN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The light theme's toast is dark, like the photo viewer behind it.
    borderWidth: 1,
    borderColor: themeColors.dark.border,
    borderRadius: radii.card + 2,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
