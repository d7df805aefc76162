import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { UserRow } from '@/components/profile/UserRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { photoScrim } from '@/constants/palettes';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { OwnPhoto, Photo } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

/** Enough for 200 characters of prose. A caption of many short lines would cover the photo. */
const MAX_CAPTION_LINES = 8;

/** The author, age and caption, over the lower edge of the viewer. */
export function PhotoDetails({ photo }: { photo: Photo | OwnPhoto }) {
  const { t } = useTranslation(['photos', 'common']);
  const paddingBottom = useBottomClearance();
  const nowMs = useNow();
  const context = 'club' in photo ? photo.club.name : t(`common:levels.${photo.author.level}`);

  return (
    <LinearGradient colors={photoScrim} style={[styles.container, { paddingBottom }]}>
      {photo.hidden && (
        <Notice icon={EyeSlashIcon} iconColor="warning" message={t('viewer.hidden')} />
      )}
      <UserRow
        user={photo.author}
        detail={joinDetails([context, formatTimeAgo(photo.createdAt, nowMs)])}
      />
      {photo.caption !== '' && <Text numberOfLines={MAX_CAPTION_LINES}>{photo.caption}</Text>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.xxxl,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
});
