import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { CellLabel, Text } from '@/components/ui/Text';
import { identityGradients } from '@/constants/palettes';
import { radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Hotspot } from '@/lib/api/schema';
import { useHotspots } from '@/lib/hooks/discovery/useHotspots';
import {
  getChoiceKey,
  useRecentSearchesStore,
  type SearchChoice,
} from '@/lib/stores/recentSearchesStore';

import { ChoiceRow } from './ChoiceRow';

const TILE_HEIGHT = 104;
const TILE_WIDTH = '48.5%';
const SKELETON_TILE_COUNT = 8;

interface ChoiceProps {
  onChoose: (choice: SearchChoice) => void;
}

/** What Search shows before the user types: recent searches and the hotspots. */
export function SearchSuggestions({ onChoose }: ChoiceProps) {
  const { t } = useTranslation('search');
  const recentChoices = useRecentSearchesStore((state) => state.choices);
  const hotspotsQuery = useHotspots();

  return (
    <>
      {recentChoices.length > 0 && (
        <View>
          <SectionHeader
            title={t('recent')}
            detail={t('clearRecent')}
            onPress={() => useRecentSearchesStore.setState({ choices: [] })}
          />
          {recentChoices.map((choice) => (
            <ChoiceRow
              key={getChoiceKey(choice)}
              choice={choice}
              icon={ClockIcon}
              onChoose={onChoose}
            />
          ))}
        </View>
      )}
      <View>
        <SectionHeader title={t('hotspots')} />
        {hotspotsQuery.data ? (
          <View style={styles.grid}>
            {moveEmptyHotspotsLast(hotspotsQuery.data).map((hotspot, index) => (
              <HotspotTile key={hotspot.id} hotspot={hotspot} index={index} onChoose={onChoose} />
            ))}
          </View>
        ) : (
          <QueryFallback query={hotspotsQuery} skeleton={<TilesSkeleton />} />
        )}
      </View>
    </>
  );
}

function moveEmptyHotspotsLast(hotspots: Hotspot[]): Hotspot[] {
  return [
    ...hotspots.filter(({ clubCount }) => clubCount > 0),
    ...hotspots.filter(({ clubCount }) => clubCount === 0),
  ];
}

interface HotspotTileProps extends ChoiceProps {
  hotspot: Hotspot;
  /** Selects the gradient, so that adjacent tiles never share one. */
  index: number;
}

function HotspotTile({ hotspot, index, onChoose }: HotspotTileProps) {
  const { city, countryName, clubCount, lat, lng } = hotspot;
  const { t } = useTranslation('map');
  const isSmallPhone = useIsSmallPhone();
  const detail = clubCount > 0 ? t('clubCount', { count: clubCount }) : countryName;

  return (
    <PressableSurface
      accessibilityLabel={`${city}, ${detail}`}
      onPress={() => onChoose({ name: city, description: countryName, lat, lng })}
      style={styles.tile}
    >
      <RingArtwork
        seed={city}
        ringWidth={0.6}
        gradient={identityGradients[index % identityGradients.length]}
      />
      <ThemeProvider scheme="dark">
        <CellLabel variant={isSmallPhone ? 'name' : 'heading'}>{city}</CellLabel>
        <Text variant="detail">{detail}</Text>
      </ThemeProvider>
    </PressableSurface>
  );
}

function TilesSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width={TILE_WIDTH} height={TILE_HEIGHT} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 10,
    marginTop: spacing.xs,
  },
  tile: {
    width: TILE_WIDTH,
    minHeight: TILE_HEIGHT,
    justifyContent: 'flex-end',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
