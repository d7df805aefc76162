import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import type { Coordinates, Hotspot } from '@/lib/api/schema';
import { useHotspots } from '@/lib/hooks/discovery/useHotspots';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { computeDistanceKm } from '@/lib/utils/distance';

/** A hotspot's chip is selected while the area's centre is this close to it. */
const HOTSPOT_RADIUS_KM = 25;

export function HotspotChips({ centre }: { centre: Coordinates | undefined }) {
  const { chooseCity } = useDiscovery();
  const { data: hotspots = [], isLoading } = useHotspots();
  const isOnline = useIsOnline();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  function centreChip({ x, width }: LayoutRectangle) {
    scrollRef.current?.scrollTo({
      x: Math.max(x - (windowWidth - width) / 2, 0),
      animated: !isMotionReduced,
    });
  }

  function renderChip(hotspot: Hotspot) {
    const isSelected =
      centre !== undefined && computeDistanceKm(centre, hotspot) < HOTSPOT_RADIUS_KM;
    return (
      // Selection adds an icon to the chip, so it always changes the layout.
      <View
        key={hotspot.id}
        onLayout={({ nativeEvent }) => isSelected && centreChip(nativeEvent.layout)}
      >
        <Chip
          role="radio"
          isFloating
          label={hotspot.city}
          icon={isSelected ? FireIcon : undefined}
          isSelected={isSelected}
          onPress={() => chooseCity({ ...hotspot, name: hotspot.city })}
        />
      </View>
    );
  }

  return (
    <View style={isLoading && isOnline && styles.loadingRow}>
      <ChipGroup layout="scroll" scrollRef={scrollRef}>
        {hotspots.map(renderChip)}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  loadingRow: { minHeight: MIN_TOUCH_TARGET },
});
