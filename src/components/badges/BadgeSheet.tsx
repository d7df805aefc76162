import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Badge } from '@/lib/api/schema';
import { getBadgeFraction } from '@/lib/utils/badges';

import { BadgeArtwork } from './BadgeArtwork';

const ARTWORK_SIZE = 140;

interface BadgeSheetProps {
  badge: Badge;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps) {
  const { t } = useTranslation('badges');
  const { id, progress, target, isEarned } = badge;
  const fraction = getBadgeFraction(badge);

  return (
    <Sheet title={t(`names.${id}`)} onClose={onClose}>
      <View style={styles.summary}>
        <BadgeArtwork badgeId={id} size={ARTWORK_SIZE} fraction={fraction} />
        <Text variant="name" align="center">
          {t(`goals.${id}`, { target })}
        </Text>
        {isEarned && <Tag variant="accent" icon={CheckIcon} label={t('earned')} />}
      </View>
      {!isEarned && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} accessibilityLabel={t(`names.${id}`)} />
          <View style={styles.figures}>
            <Text variant="detailStrong">{t('progress', { progress, target })}</Text>
            <Text variant="detail" color="textMuted">
              {t('remaining', { count: target - progress })}
            </Text>
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  progress: { gap: spacing.sm, paddingTop: spacing.sm },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
