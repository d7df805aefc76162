import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import type { User } from '@/lib/api/schema';
import { formatNumber } from '@/lib/utils/text';

import { LEVEL_ICONS } from './LevelList';

interface LevelProgressProps {
  user: User;
  link: { label: string; onPress: () => void };
}

/** The points, the level and the distance to the next one. Put it in a `Card`. */
export function LevelProgress({ user, link }: LevelProgressProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { points, level, levelProgress, nextLevel } = user;
  const remainingLabel = nextLevel
    ? t('points.toNextLevel', {
        count: nextLevel.minPoints - points,
        level: t(`common:levels.${nextLevel.level}`),
      })
    : t('points.topLevel');

  return (
    <View>
      <View style={styles.total}>
        <Text variant="screenTitle">
          {formatNumber(points)}{' '}
          <Text variant="detail" color="textMuted" style={styles.unit}>
            {t('points.unit', { count: points })}
          </Text>
        </Text>
        <Tag variant="accent" icon={LEVEL_ICONS[level]} label={t(`common:levels.${level}`)} />
      </View>
      <ProgressBar fraction={levelProgress} accessibilityLabel={t('points.progress')} />
      <View style={styles.footer}>
        <Text variant="detail" color="textMuted" style={styles.remaining}>
          {remainingLabel}
        </Text>
        <PressableSurface
          shape="chip"
          accessibilityLabel={link.label}
          onPress={link.onPress}
          style={styles.link}
        >
          <Text variant="detailStrong" color="textMuted">
            {link.label}
          </Text>
          <Icon icon={ChevronRightIcon} size={14} color="textMuted" />
        </PressableSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  // Nested text inherits the letter spacing, and its own line height would apply to the whole line.
  unit: { letterSpacing: 0, lineHeight: textVariants.screenTitle.lineHeight },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  remaining: { maxWidth: '100%', paddingVertical: spacing.sm },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    borderRadius: radii.sm,
  },
});
