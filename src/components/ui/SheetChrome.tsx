import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { springs } from '@/constants/motion';
import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The props that every bottom sheet shares. */
export const SHEET_APPEARANCE = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  animationConfigs: springs.sheet,
  // By default the sheet is one slider, which hides its content from a screen reader.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.sheetBackground, borderColor: colors.border },
      ]}
    />
  );
}

function SheetHandle() {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    left: -1,
    right: -1,
    borderWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
});
