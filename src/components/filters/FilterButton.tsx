import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import AdjustmentsHorizontalIcon from 'react-native-heroicons/outline/AdjustmentsHorizontalIcon';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ToastHost } from '@/components/ui/ToastHost';
import { radii, spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useTheme } from '@/contexts/ThemeContext';
import { countActiveFilters } from '@/lib/utils/filters';

import { FilterForm } from './FilterForm';

const BUTTON_SIZE = 48;

interface FilterButtonProps {
  variant: 'filled' | 'floating';
  /** The search that the sheet counts results for. */
  searchText?: string;
}

/** Shows how many filters are active, and opens the filter sheet. */
export function FilterButton({ variant, searchText = '' }: FilterButtonProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation('filters');
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const activeCount = countActiveFilters(useDiscovery().filters);
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);

  useEffect(() => navigation.addListener('blur', () => sheetRef.current?.close()), [navigation]);

  return (
    <>
      <IconButton
        variant={variant}
        size={BUTTON_SIZE}
        icon={AdjustmentsHorizontalIcon}
        badgeCount={activeCount}
        accessibilityLabel={
          activeCount > 0 ? t('buttonWithCount', { count: activeCount }) : t('title')
        }
        onPress={() => sheetRef.current?.open()}
      />
      <RawBottomSheet
        ref={sheetRef}
        draggable
        closeOnPressBack
        height={windowHeight - insets.top - spacing.md}
        onOpen={Keyboard.dismiss}
        customModalProps={{
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
          'aria-label': t('title'),
        }}
        customAvoidingViewProps={{ enabled: false }}
        customStyles={{
          wrapper: { backgroundColor: colors.backdrop },
          container: [styles.sheet, { backgroundColor: colors.sheetBackground }],
          draggableIcon: { backgroundColor: colors.track },
        }}
      >
        <FilterForm searchText={searchText} onClose={() => sheetRef.current?.close()} />
        <ToastHost />
      </RawBottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
