import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { IconButton } from '@/components/ui/IconButton';
import { SHEET_APPEARANCE } from '@/components/ui/SheetChrome';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useBackPress } from '@/lib/hooks/useBackPress';
import { playHaptic } from '@/lib/utils/haptics';

import { LegendButton } from './Legend';
import type { useMapLayout } from './useMapLayout';

const [COLLAPSED_INDEX, HALF_INDEX, FULL_INDEX] = [0, 1, 2];
const LEGAL_LABEL_CLEARANCE = 24;

interface MapWithListProps {
  layout: ReturnType<typeof useMapLayout>;
  map: ReactNode;
  mapButtons: ReactNode;
  topBar: ReactNode;
  listHeader: ReactNode;
  quickFilters: ReactNode;
  list: ReactNode;
}

/** Stacks the map, its top bar and the list, which can be dragged to three heights. */
export function MapWithList({
  layout,
  map,
  mapButtons,
  topBar,
  listHeader,
  quickFilters,
  list,
}: MapWithListProps) {
  const { listHeights, slideDistance, frame } = layout;
  const { chosenCity } = useDiscovery();
  const { t } = useTranslation('map');
  const isFocused = useIsFocused();
  const paddingBottom = useBottomClearance();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(HALF_INDEX);
  const animatedIndex = useSharedValue(HALF_INDEX);
  const isFull = snapIndex === FULL_INDEX;

  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(
          animatedIndex.get(),
          [COLLAPSED_INDEX, HALF_INDEX],
          [0, -slideDistance],
          'clamp',
        ),
      },
    ],
  }));
  // The collapsed list would otherwise show around the floating tab bar.
  const revealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [COLLAPSED_INDEX, HALF_INDEX / 3], [0, 1], 'clamp'),
  }));

  useEffect(() => {
    if (chosenCity) {
      sheetRef.current?.snapToIndex(HALF_INDEX);
    }
  }, [chosenCity]);

  useBackPress(() => sheetRef.current?.snapToIndex(HALF_INDEX), isFocused && isFull);

  return (
    <>
      <Animated.View style={[styles.map, { height: frame.height }, slideStyle]}>
        {map}
        <View style={[styles.mapButtons, { bottom: frame.coveredBottom + LEGAL_LABEL_CLEARANCE }]}>
          {mapButtons}
        </View>
      </Animated.View>
      {topBar}
      <BottomSheet
        ref={sheetRef}
        {...SHEET_APPEARANCE}
        index={HALF_INDEX}
        snapPoints={[listHeights.collapsed, listHeights.half, listHeights.full]}
        enableDynamicSizing={false}
        animateOnMount={false}
        // Leaves horizontal drags to the row of chips.
        activeOffsetY={[-6, 6]}
        animatedIndex={animatedIndex}
        onChange={setSnapIndex}
        onAnimate={playSnapHaptic}
      >
        <View style={styles.header}>
          {listHeader}
          <LegendButton />
          <IconButton
            variant="plain"
            color="textMuted"
            icon={isFull ? ChevronDownIcon : ChevronUpIcon}
            accessibilityLabel={t(isFull ? 'list.collapse' : 'list.expand')}
            onPress={() => sheetRef.current?.snapToIndex(isFull ? COLLAPSED_INDEX : snapIndex + 1)}
          />
        </View>
        <Animated.View style={[styles.margins, revealStyle]}>{quickFilters}</Animated.View>
        <BottomSheetScrollView>
          <Animated.View style={[styles.margins, { paddingBottom }, revealStyle]}>
            {list}
          </Animated.View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

/** `fromIndex` is -1 when the list takes its first position. */
function playSnapHaptic(fromIndex: number) {
  if (fromIndex >= COLLAPSED_INDEX) {
    playHaptic('press');
  }
}

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  mapButtons: { position: 'absolute', right: SCREEN_MARGIN, gap: spacing.sm },
  header: {
    marginBottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
  },
  margins: { paddingHorizontal: SCREEN_MARGIN },
});
