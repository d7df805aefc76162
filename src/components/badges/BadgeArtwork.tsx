import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import BookOpenIcon from 'react-native-heroicons/solid/BookOpenIcon';
import BuildingOffice2Icon from 'react-native-heroicons/solid/BuildingOffice2Icon';
import CameraIcon from 'react-native-heroicons/solid/CameraIcon';
import GlobeEuropeAfricaIcon from 'react-native-heroicons/solid/GlobeEuropeAfricaIcon';
import HandThumbUpIcon from 'react-native-heroicons/solid/HandThumbUpIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import MapPinIcon from 'react-native-heroicons/solid/MapPinIcon';
import MegaphoneIcon from 'react-native-heroicons/solid/MegaphoneIcon';
import MusicalNoteIcon from 'react-native-heroicons/solid/MusicalNoteIcon';
import PhotoIcon from 'react-native-heroicons/solid/PhotoIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { badgeGradients } from '@/constants/profilePalettes';
import { useTheme } from '@/contexts/ThemeContext';
import type { BadgeId } from '@/lib/api/schema';

// Regular hexagons in a view box of 100, clockwise from the top. The outer one has sides of 46.
const OUTER_HEXAGON = '50,4 89.8,27 89.8,73 50,96 10.2,73 10.2,27';
const INNER_HEXAGON = '50,11 83.8,30.5 83.8,69.5 50,89 16.2,69.5 16.2,30.5';
const OUTER_PERIMETER = 6 * 46;
const OUTLINE = { points: OUTER_HEXAGON, strokeWidth: 5, strokeLinejoin: 'round' } as const;

// Fractions of the artwork's size.
const ICON_SCALE = 0.38;
const LOCK_SCALE = 0.3;

const BADGE_ICONS: Record<BadgeId, IconComponent> = {
  first_verdict: HandThumbUpIcon,
  critic: StarIcon,
  authority: TrophyIcon,
  storyteller: BookOpenIcon,
  snapshot: PhotoIcon,
  paparazzo: CameraIcon,
  city_hopper: BuildingOffice2Icon,
  globetrotter: GlobeEuropeAfricaIcon,
  open_ears: MusicalNoteIcon,
  collector: HeartIcon,
  promoter: MegaphoneIcon,
  scout: MapPinIcon,
};

interface BadgeArtworkProps {
  badgeId: BadgeId;
  size: number;
  /** Below 1 the badge is locked, and this much of its outline is filled. */
  fraction?: number;
}

export function BadgeArtwork({ badgeId, size, fraction = 1 }: BadgeArtworkProps) {
  const isEarned = fraction >= 1;

  return (
    <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {isEarned ? <EarnedHexagon badgeId={badgeId} /> : <LockedHexagon fraction={fraction} />}
      </Svg>
      <Icon
        icon={BADGE_ICONS[badgeId]}
        size={Math.round(size * ICON_SCALE)}
        color={isEarned ? 'onAccent' : 'textMuted'}
      />
      {!isEarned && (
        <View style={styles.lock}>
          <IconCircle
            icon={LockClosedIcon}
            size={Math.round(size * LOCK_SCALE)}
            background="track"
          />
        </View>
      )}
    </View>
  );
}

function EarnedHexagon({ badgeId }: { badgeId: BadgeId }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = badgeGradients[badgeId];

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Polygon {...OUTLINE} fill={`url(#${gradientId})`} stroke={`url(#${gradientId})`} />
      <Polygon
        points={INNER_HEXAGON}
        fill="none"
        stroke={colors.onAccent}
        strokeOpacity={0.14}
        strokeWidth={1.5}
      />
    </>
  );
}

function LockedHexagon({ fraction }: { fraction: number }) {
  const { colors } = useTheme();

  return (
    <>
      <Polygon {...OUTLINE} fill={colors.controlBackground} stroke={colors.track} />
      {fraction > 0 && (
        <Polygon
          {...OUTLINE}
          fill="none"
          stroke={colors.accentGraphic}
          strokeLinecap="round"
          strokeDasharray={[fraction * OUTER_PERIMETER, OUTER_PERIMETER]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  lock: { position: 'absolute', right: '4%', bottom: '4%' },
});
