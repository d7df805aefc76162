import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StarOutlineIcon from 'react-native-heroicons/outline/StarIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import StarRating, { StarRatingDisplay, type StarIconProps } from 'react-native-star-rating-widget';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/utils/haptics';

const MAX_STARS = 5;

function StarGlyph({ size, color }: StarIconProps) {
  return <StarIcon size={size} color={color} />;
}

/** An empty star is outlined, because a control needs more contrast than the `track` fill has. */
function InputStarGlyph({ type, size, color }: StarIconProps) {
  return type === 'empty' ? (
    <StarOutlineIcon size={size} color={color} strokeWidth={1} />
  ) : (
    <StarIcon size={size} color={color} />
  );
}

interface StarsProps {
  /** Rounded to whole stars. */
  value: number;
  size?: number;
}

export function Stars({ value, size = 16 }: StarsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="img" accessibilityLabel={t('stars', { count: value })}>
      <View aria-hidden>
        <StarRatingDisplay
          rating={Math.round(value)}
          starSize={size}
          starStyle={styles.displayStar}
          color={colors.accentGraphic}
          emptyColor={colors.track}
          StarIconComponent={StarGlyph}
        />
      </View>
    </View>
  );
}

interface StarInputProps {
  /** 0 until the user has chosen. */
  value: number;
  accessibilityLabel: string;
  onChange: (stars: number) => void;
}

export function StarInput({ value, accessibilityLabel, onChange }: StarInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // A swipe past either end reports a value outside the scale.
  function selectStars(requestedStars: number) {
    const stars = Math.min(Math.max(requestedStars, 1), MAX_STARS);
    if (stars !== value) {
      playHaptic('selection');
      onChange(stars);
    }
  }

  // The widget's own accessibility actions stage a value without applying it, so they are replaced.
  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait.
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={MAX_STARS}
      aria-valuenow={value}
      aria-valuetext={t('stars', { count: value })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectStars(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View aria-hidden>
        <StarRating
          rating={value}
          step="full"
          starSize={MIN_TOUCH_TARGET}
          starStyle={styles.inputStar}
          onChange={selectStars}
          color={colors.accentGraphic}
          emptyColor={colors.textMuted}
          StarIconComponent={InputStarGlyph}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  displayStar: { marginHorizontal: 0.5 },
  inputStar: { marginHorizontal: 2 },
});
