import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { springs } from '@/constants/motion';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...rowProps }: SwitchRowProps) {
  const { colors, scheme } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.sheet) }],
  }));
  const offThumbColor = scheme === 'dark' ? colors.text : colors.textMuted;
  const thumbColor = isOn ? colors.onAccent : offThumbColor;

  return (
    <PressableSurface
      shape="row"
      haptic="selection"
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            style={[
              styles.track,
              { backgroundColor: isOn ? colors.accent : colors.track },
              isDisabled && styles.disabled,
            ]}
          >
            <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
          </View>
        }
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.capsule },
  disabled: { opacity: 0.5 },
});
