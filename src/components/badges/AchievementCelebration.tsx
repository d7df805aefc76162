import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { TOAST_CLEARANCE } from '@/components/ui/ToastHost';
import { springs } from '@/constants/motion';
import { radii, SCREEN_MARGIN, shadows, spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { markAchievementSeen, useNewAchievement } from '@/lib/hooks/account/useNewAchievement';
import { useIsInForeground } from '@/lib/hooks/useConnectivity';
import type { Achievement } from '@/lib/utils/achievements';
import { playHaptic } from '@/lib/utils/haptics';

import { BadgeArtwork } from './BadgeArtwork';
import { Confetti } from './Confetti';

const ARTWORK_SIZE = 52;
const INITIAL_SCALE = 0.6;
const VISIBLE_DURATION_MS = 4000;
/** An announcement interrupts the previous one, which is the points toast's. */
const ANNOUNCEMENT_DELAY_MS = 1500;

/** Celebrates each new level and badge once, one after another. Mount it once, above the screens. */
export function AchievementCelebration() {
  return useSession().isSignedIn ? <MemberCelebration /> : null;
}

function MemberCelebration() {
  const achievement = useNewAchievement();
  const isInForeground = useIsInForeground();

  return achievement && isInForeground ? (
    <AchievementBanner key={achievement.id} {...achievement} />
  ) : null;
}

/** Lies below the toast and the header's controls. It can cover others, so a tap dismisses it. */
function AchievementBanner({ kind, id }: Achievement) {
  const { t } = useTranslation(['badges', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const title = t(`celebration.${kind}`);
  const name = kind === 'level' ? t(`common:levels.${id}`) : t(`names.${id}`);

  useEffect(() => {
    playHaptic('success');
    scale.set(withSpring(1, springs.movement));
    const timers = [
      setTimeout(
        () => AccessibilityInfo.announceForAccessibility(`${title}: ${name}`),
        ANNOUNCEMENT_DELAY_MS,
      ),
      setTimeout(() => markAchievementSeen(id), VISIBLE_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [id, name, scale, title]);

  return (
    <View style={[styles.overlay, { top: insets.top + TOAST_CLEARANCE }]}>
      <Confetti />
      <Animated.View style={scaleStyle}>
        <PressableSurface
          accessibilityLabel={`${title}: ${name}`}
          accessibilityHint={t('common:actions.dismiss')}
          onPress={() => markAchievementSeen(id)}
          style={styles.target}
        >
          <Card style={[styles.banner, { borderColor: colors.accentGraphic }]}>
            {kind === 'level' ? (
              <IconCircle
                icon={BoltIcon}
                size={ARTWORK_SIZE}
                color="onAccent"
                background="accent"
              />
            ) : (
              <BadgeArtwork badgeId={id} size={ARTWORK_SIZE} />
            )}
            <View style={styles.labels}>
              <Text variant="overline" color="accentText">
                {title}
              </Text>
              <Text variant="heading">{name}</Text>
            </View>
            <Icon icon={XMarkIcon} size={18} color="textMuted" />
          </Card>
        </PressableSurface>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  target: { borderRadius: radii.sheet, boxShadow: shadows.floating },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  labels: { flexShrink: 1 },
});
