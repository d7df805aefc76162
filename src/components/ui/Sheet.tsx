import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useBackPress } from '@/lib/hooks/useBackPress';

import { IconButton } from './IconButton';
import { SHEET_APPEARANCE } from './SheetChrome';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  title: string;
  /** Stop rendering the sheet in response; it then slides out. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet as high as its content, which is open while it is rendered. Its children render in
 * a portal outside the screen, so they get the screen's values through props.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useBackPress(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  // The sheet would otherwise cover the next screen, such as Sign-in or a pressed reminder's club.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  // The library also reports the end of the slide-out, when the parent may show another sheet.
  function handleDismiss() {
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...SHEET_APPEARANCE}
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          accessibilityLabel={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={XMarkIcon}
              accessibilityLabel={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('actions.dismiss')}
      accessibilityHint={t('actions.close')}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
