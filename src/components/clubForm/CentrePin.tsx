import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PIN_SIZE = 56;
const RING_SIZE = 28;
const DOT_SIZE = 5;

/** Lies over a map, with its tip on the map's centre. */
export function CentrePin() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.overlay}>
      <View
        style={[styles.ring, { borderColor: colors.accentText, backgroundColor: colors.highlight }]}
      >
        <View style={[styles.dot, { backgroundColor: colors.text }]} />
        <View style={styles.pin}>
          <Icon icon={Logo} size={PIN_SIZE} color="accentText" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.capsule,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.capsule },
  pin: { position: 'absolute', bottom: RING_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE },
});
