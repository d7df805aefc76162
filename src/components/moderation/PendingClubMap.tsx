import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSITION_MAP_HEIGHT, PositionMap } from '@/components/clubs/PositionMap';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { PendingClub } from '@/lib/api/schema';

const MOUNT_DELAY_MS = 250;

/** A native map is costly, so a card that is only scrolled past never creates one. */
export function PendingClubMap({ club }: { club: PendingClub }) {
  const { colors } = useTheme();
  const [isMapMounted, setIsMapMounted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsMapMounted(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.frame, { backgroundColor: colors.controlBackground }]}>
      {isMapMounted && <PositionMap position={club} neighbours={club.duplicates} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: POSITION_MAP_HEIGHT, overflow: 'hidden', borderRadius: radii.lg },
});
