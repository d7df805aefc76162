import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Tag } from '@/components/ui/Tag';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { OwnPhoto } from '@/lib/api/schema';
import { joinDetails } from '@/lib/utils/text';

/** A square as wide as its parent, which opens the photo viewer. */
export function OwnPhotoTile({ photo }: { photo: OwnPhoto }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation('profile');

  return (
    <PressableSurface
      accessibilityLabel={joinDetails(
        [t('photos.open', { name: photo.club.name }), photo.hidden && t('photos.hidden')],
        ', ',
      )}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      style={[
        styles.tile,
        photo.hidden && styles.tagged,
        { backgroundColor: colors.controlBackground },
      ]}
    >
      {!photo.hidden && <Icon icon={PhotoIcon} color="textMuted" />}
      <PhotoImage photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
      {photo.hidden && <Tag icon={EyeSlashIcon} iconColor="warning" label={t('photos.hidden')} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
  },
  tagged: { justifyContent: 'flex-start', paddingTop: spacing.sm },
});
