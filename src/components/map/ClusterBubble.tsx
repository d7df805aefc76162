import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export const CLUSTER_SIZE = { width: 44, height: 44 };

const MAX_SHOWN_COUNT = 999;

export function ClusterBubble({ clubCount }: { clubCount: number }) {
  const { colors } = useTheme();

  return (
    <View style={styles.cluster}>
      <View style={[styles.disc, styles.halo, { backgroundColor: colors.text }]} />
      <View style={[styles.disc, styles.core, { backgroundColor: colors.text }]} />
      <Text variant="detailStrong" color="background" allowFontScaling={false}>
        {clubCount > MAX_SHOWN_COUNT ? `${Math.floor(clubCount / 1000)}k+` : clubCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { ...CLUSTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radii.capsule },
  halo: { inset: 0, opacity: 0.2 },
  core: { inset: 4 },
});
